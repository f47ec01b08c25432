import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import Card from "../common/Card.js";
import Text from "../common/Text.js";
import Icon from "../icons/Icon.js";
import BannerToast from "./BannerToast.js";

const ToastCard = ({ icon, color, text1 }) =>
  Boolean(text1) && (
    <Card
      role="status"
      aria-live="polite"
      style={[layout.tightRow, styles.frame, styles.card, { borderColor: color }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="strong" style={layout.shrink}>
        {text1}
      </Text>
    </Card>
  );

const TOAST_CONFIG = {
  banner: (props) => <BannerToast {...props} style={styles.frame} />,
  success: (props) => <ToastCard icon="checkmark-circle" color={colors.teal} {...props} />,
  error: (props) => <ToastCard icon="alert-circle" color={colors.red} {...props} />,
};

const ToastHost = () => (
  <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + sizes.header} />
);

const styles = StyleSheet.create({
  frame: { maxWidth: sizes.sheet, marginHorizontal: spacing.xl },
  // A status toast covers content, so presses go through it.
  card: { paddingVertical: spacing.md, pointerEvents: "none" },
});

export default ToastHost;
