import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../styles/index.js";
import Text from "./Text.js";

/** A tinted message, with its actions as children. A "danger" banner is announced as an alert. */
const Banner = ({ tone = "warning", title, message, children }) => (
  <View style={[styles.banner, { backgroundColor: tones[tone].background }]}>
    <View role={tone === "danger" ? "alert" : undefined} aria-live="polite">
      {Boolean(title) && <Text variant="strong">{title}</Text>}
      {Boolean(message) && <Text color={tones[tone].text}>{message}</Text>}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
});

export default Banner;
