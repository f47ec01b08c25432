import { StyleSheet, View } from "react-native";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import Icon from "../icons/Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const ICONS = {
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
};

/** A labelled "checkbox" or "radio". */
const CheckRow = ({ role = "checkbox", label, detail, value, onChange, disabled }) => (
  <Touchable
    role={role}
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={[layout.row, styles.row]}
  >
    <Icon
      name={value ? ICONS[role].checked : ICONS[role].unchecked}
      color={value ? colors.teal : colors.inputBorder}
    />
    <View style={layout.fill}>
      <Text variant="large">{label}</Text>
      {Boolean(detail) && <Text variant="meta">{detail}</Text>}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
});

export default CheckRow;
