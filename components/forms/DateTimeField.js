import { View } from "react-native";
import { useDevice } from "../../context/DeviceContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";
import Field from "../common/Field.js";
import IconButton from "../common/IconButton.js";

/** `mode` is "date" (YYYY-MM-DD) or "time" (HH:mm). An `isOptional` value can be cleared to null. */
const DateTimeField = ({ mode = "date", value, onChange, isOptional, ...fieldProps }) => {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <DateTimeInput
            mode={mode}
            label={label}
            value={value}
            onChange={onChange}
            isInvalid={Boolean(error)}
          />
        </View>
        {isOptional && Boolean(value) && (
          <IconButton
            icon="close-circle-outline"
            label={t("common.clearField", { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
};

export default DateTimeField;
