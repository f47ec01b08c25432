import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, spacing } from "../../styles/index.js";
import Touchable from "./Touchable.js";

/** `variant` is "raised", or "flat" for finished things. With `onPress` the card is a button. */
const Card = ({ variant = "raised", isSelected, style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, styles[variant], isSelected && styles.selected, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg - 1,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  raised: { borderColor: colors.card, boxShadow: shadows.card },
  flat: { borderColor: colors.line, paddingVertical: spacing.md },
  selected: { borderColor: colors.teal },
});

export default Card;
