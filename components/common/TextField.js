import { useContext } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors, spacing } from "../../styles/index.js";
import Field, { inputStyles } from "./Field.js";
import { SubmitContext } from "./SubmitContext.js";

/** Props other than those named go to the TextInput. */
const TextField = ({ label, value, onChange, error, hint, style, ...inputProps }) => {
  const submitForm = useContext(SubmitContext);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        value={String(value ?? "")}
        onChangeText={onChange}
        onSubmitEditing={inputProps.multiline ? undefined : submitForm}
        placeholderTextColor={colors.muted}
        style={[
          inputStyles.box,
          inputStyles.text,
          inputProps.multiline && styles.multiline,
          error && inputStyles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: "top" },
});

export default TextField;
