import { StyleSheet } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../styles/index.js";
import Icon from "../icons/Icon.js";
import { inputStyles } from "./Field.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** Looks like an input and opens a picker. `text` is the current value. */
const InputButton = ({ label, text, placeholder, icon = "chevron-down", isInvalid, ...props }) => {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={text ? `${label}: ${text}` : label}
      style={[layout.tightRow, inputStyles.box, isInvalid && inputStyles.invalid]}
      {...props}
    >
      <Text
        variant="large"
        color={text ? colors.ink : colors.muted}
        numberOfLines={3}
        style={styles.text}
      >
        {text || placeholder || t("common.choose")}
      </Text>
      <Icon name={icon} size={18} color={colors.muted} />
    </Touchable>
  );
};

const styles = StyleSheet.create({ text: { flex: 1, marginVertical: spacing.sm } });

export default InputButton;
