import { StyleSheet, Text as NativeText } from "react-native";
import { colors, typography } from "../../styles/index.js";

/** `variant` is a key of `typography`. */
const Text = ({ variant = "body", color, style, ...props }) => (
  <NativeText style={[styles.text, typography[variant], color && { color }, style]} {...props} />
);

const styles = StyleSheet.create({ text: { color: colors.ink } });

export default Text;
