import { Pressable, StyleSheet } from "react-native";

const SPACE_ACTIVATED_ROLES = ["checkbox", "radio", "switch", "tab"];

// In a browser, Pressable responds to Space only when its role is button.
const createSpaceHandler = (onPress) => (event) => {
  if (event.key !== " " || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) onPress(event);
};

/** A Pressable with the app's pressed and disabled appearance. Its role defaults to button. */
const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    onKeyDown={
      !disabled && SPACE_ACTIVATED_ROLES.includes(props.role)
        ? createSpaceHandler(props.onPress)
        : undefined
    }
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });

export default Touchable;
