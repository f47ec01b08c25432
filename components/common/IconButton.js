import { StyleSheet } from "react-native";
import { layout, radii, sizes } from "../../styles/index.js";
import Icon from "../icons/Icon.js";
import Badge, { useBadgeLabel } from "./Badge.js";
import Touchable from "./Touchable.js";

const IconButton = ({ icon, label, color, size = 24, badgeCount, style, ...props }) => (
  <Touchable
    aria-label={useBadgeLabel(label, badgeCount)}
    style={[layout.center, styles.button, style]}
    {...props}
  >
    <Icon name={icon} size={size} color={color} />
    <Badge count={badgeCount} style={styles.badge} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  badge: { position: "absolute", top: 4, left: 24 },
});

export default IconButton;
