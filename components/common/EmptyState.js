import { StyleSheet, View } from "react-native";
import { colors, layout, radii, spacing } from "../../styles/index.js";
import Icon from "../icons/Icon.js";
import { CompactButtonsContext } from "./CompactButtonsContext.js";
import Text from "./Text.js";

/** Says why there is nothing to show. Its children are the actions that lead on. */
const EmptyState = ({ icon, title, message, children }) => (
  <View style={styles.container}>
    <View style={[layout.center, styles.disc]}>
      <Icon name={icon} size={30} />
    </View>
    <Text variant="cardTitle" style={layout.centerText}>
      {title}
    </Text>
    {Boolean(message) && (
      <Text color={colors.muted} style={styles.message}>
        {message}
      </Text>
    )}
    {/* A compact button would align itself to the left. */}
    <CompactButtonsContext value={false}>{children}</CompactButtonsContext>
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  disc: {
    width: 64,
    height: 64,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tealTint,
  },
  message: { maxWidth: 340, marginBottom: spacing.sm, textAlign: "center" },
});

export default EmptyState;
