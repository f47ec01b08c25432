import { StyleSheet, Switch, View } from "react-native";
import { colors, layout, sizes } from "../../styles/index.js";
import Touchable from "./Touchable.js";

const TRACK_COLORS = { false: colors.inputBorder, true: colors.teal };

/** The platform's switch in the app's colours, inside a full-size touch target. */
const Toggle = ({ label, value, onChange }) => (
  <View style={[layout.center, styles.target]}>
    <Touchable
      role="presentation"
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPress={() => onChange(!value)}
    />
    <Switch
      aria-label={label}
      value={value}
      trackColor={TRACK_COLORS}
      thumbColor={colors.card}
      activeThumbColor={colors.card}
      onValueChange={onChange}
    />
  </View>
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});

export default Toggle;
