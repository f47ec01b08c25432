import { useContext } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, layout, radii, sizes, spacing } from "../../styles/index.js";
import Icon from "../icons/Icon.js";
import { CompactButtonsContext } from "./CompactButtonsContext.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const TITLE_COLORS = {
  primary: colors.onInk,
  secondary: colors.teal,
  danger: colors.red,
  plain: colors.teal,
};

/** A pill button. `variant` is "primary", "secondary", "danger" or "plain". */
const Button = ({
  title,
  icon,
  variant = "primary",
  loading = false,
  disabled,
  style,
  ...props
}) => {
  const isCompact = useContext(CompactButtonsContext);
  const color = TITLE_COLORS[variant];
  return (
    <Touchable
      aria-label={title}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[layout.tightRow, styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {loading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={18} color={color} />}
      <Text variant="strong" color={color} style={[layout.shrink, layout.centerText]}>
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.teal, borderColor: colors.teal },
  secondary: { backgroundColor: colors.card, borderColor: colors.teal },
  danger: { backgroundColor: colors.card, borderColor: colors.red },
  plain: { borderColor: colors.transparent, paddingHorizontal: spacing.sm },
  compact: { alignSelf: "flex-start" },
});

export default Button;
