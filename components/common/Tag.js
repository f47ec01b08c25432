import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../styles/index.js";
import Text from "./Text.js";

/** A status label. `tone` is a key of `tones`. */
const Tag = ({ label, tone = "neutral" }) => (
  <View style={[styles.tag, { backgroundColor: tones[tone].background }]}>
    <Text variant="metaStrong" color={tones[tone].text}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    paddingVertical: 3,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.tag,
  },
});

export default Tag;
