import { Pressable, StyleSheet } from "react-native";

/** A Pressable with the app's pressed and disabled appearance. Its role defaults to button. */
const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });

export default Touchable;
