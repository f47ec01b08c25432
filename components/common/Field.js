import { useContext, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { colors, fonts, layout, radii, sizes, spacing } from "../../styles/index.js";
import { InvalidFieldsContext } from "./InvalidFieldsContext.js";
import Text from "./Text.js";

/** A control with its label above and its error or hint below. */
const Field = ({ label, error, hint, style, children }) => {
  const viewRef = useRef(null);
  const invalidFields = useContext(InvalidFieldsContext);

  useEffect(() => {
    if (!error || !invalidFields) return undefined;
    const view = viewRef.current;
    invalidFields.add(view);
    return () => invalidFields.delete(view);
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} style={[layout.tightStack, style]}>
      <Text variant="strong">{label}</Text>
      {children}
      {Boolean(error) && (
        <Text variant="metaStrong" color={colors.red} role="alert">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && <Text variant="meta">{hint}</Text>}
    </View>
  );
};

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.red },
  // No lineHeight: on iOS it misaligns the text of a single-line input.
  text: { fontFamily: fonts.medium, fontSize: 16, color: colors.ink },
});

export default Field;
