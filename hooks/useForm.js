import { useFormik } from "formik";
import { useRef } from "react";
import { translateFieldErrors, validateInput } from "../rules/validation.js";
import { getErrorMessage } from "../utils/errors.js";
import { useTranslation } from "./useTranslation.js";

/**
 * Formik over a schema from rules/, with the server's field errors shown like the schema's own.
 *
 * @param options.buildInput maps the form's values to the schema's input, if they differ
 * @param options.onSubmit `(castInput, values)`; its result becomes `savedState.result`
 */
export const useForm = ({ schema, initialValues, buildInput = (values) => values, onSubmit }) => {
  const { t } = useTranslation();
  const isSubmitInFlight = useRef(false);

  const formik = useFormik({
    initialValues,
    validate: (values) =>
      translateFieldErrors(validateInput(schema, buildInput(values)).errors ?? {}, t),
    onSubmit: async (values, { setErrors, setStatus }) => {
      try {
        const result = await onSubmit(validateInput(schema, buildInput(values)).value, values);
        setStatus({ savedState: { result } });
      } catch (error) {
        if (error.fields) setErrors(error.fields);
        else setStatus({ errorMessage: getErrorMessage(error, t) });
      }
    },
  });
  const visibleErrors = formik.submitCount > 0 ? formik.errors : {};
  const hasFieldErrors = Object.keys(visibleErrors).length > 0;

  const submit = async () => {
    // Two presses in one frame both see isSubmitting as false.
    if (isSubmitInFlight.current) return;
    isSubmitInFlight.current = true;
    formik.setStatus(undefined);
    await formik.submitForm();
    isSubmitInFlight.current = false;
  };

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitCount: formik.submitCount,
    savedState: formik.status?.savedState,
    errorMessage: hasFieldErrors ? t("errors.invalid") : formik.status?.errorMessage,
    setValue: formik.setFieldValue,
    setValues: formik.setValues,
    submit,

    /** The `{value, onChange, error}` of a field. `inputName` is its name in the schema. */
    getField: (name, inputName = name) => ({
      value: formik.values[name],
      onChange: (value) => formik.setFieldValue(name, value),
      error: visibleErrors[inputName],
    }),
  };
};
