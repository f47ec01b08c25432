import { StyleSheet, View } from "react-native";
import Text from "../../components/common/Text.js";
import Icon from "../../components/icons/Icon.js";
import { colors, radii, shadows, spacing } from "../../styles/index.js";

/** The frame of a message: its attachment as children, then `text`, then `caption` and `icon`. */
const Bubble = ({ isOwn, text, caption, icon, iconColor = colors.muted, children }) => (
  <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
    {children}
    {Boolean(text) && (
      <Text variant="large" selectable style={styles.text}>
        {text}
      </Text>
    )}
    <View style={[styles.caption, isOwn && styles.ownCaption]}>
      <Text variant="meta">{caption}</Text>
      {icon && <Icon name={icon} size={15} color={iconColor} />}
    </View>
  </View>
);

export const bubbleStyles = StyleSheet.create({
  document: { paddingRight: spacing.sm },
  photo: { width: 280, maxWidth: "100%", aspectRatio: 4 / 3 },
});

const styles = StyleSheet.create({
  bubble: { maxWidth: "85%", gap: 2, padding: spacing.sm, borderRadius: radii.card },
  own: {
    alignSelf: "flex-end",
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.tealTint,
  },
  received: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  text: { paddingHorizontal: spacing.xs },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  ownCaption: { justifyContent: "flex-end" },
});

export default Bubble;
