import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { array, boolean, number, object, string, ValidationError } from "yup";

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** Builds a field error that the caller translates: `validation.<name>` in locales/. */
export const createMessage = (name, values) => ({ key: `validation.${name}`, values });

export const REQUIRED = createMessage("required");
export const INVALID = createMessage("invalid");
export const END_BEFORE_START = createMessage("endBeforeStart");

// yup's own coercion calls toString() on objects and accepts [5] as 5. It reads `coerce` from the
// schema that the factory returned, so setting it on a copy has no effect.
// Its transforms read the option from the schema that was constructed, so that one is mutated.
const disableCoercion = (schema) =>
  schema.withMutation(() => schema.clone({ coerce: false })).typeError(INVALID);

/** Trimmed text. Blank text becomes null, which is valid only after `.nullable()`. */
const createStringField = () =>
  disableCoercion(string())
    .transform((value) => (typeof value === "string" ? value.trim() || null : value))
    .nonNullable(REQUIRED);

export const createTextField = (maxLength) =>
  createStringField().max(maxLength, createMessage("tooLong", { max: maxLength }));

export const createIdField = () => createStringField().matches(UUID_PATTERN, { message: INVALID });

export const createEnumField = (values) => createStringField().oneOf(values, INVALID);

export const createEmailField = () =>
  createTextField(254)
    .transform((value) => (typeof value === "string" ? value.toLowerCase() : value))
    .email(createMessage("email"));

export const isCalendarDate = (text) => DATE_PATTERN.test(text) && isValid(parseISO(text));

/** A calendar date as YYYY-MM-DD. */
export const createDateField = () =>
  createStringField().test(
    "date",
    createMessage("date"),
    (value) => !value || isCalendarDate(value),
  );

/** A wall-clock time as HH:mm. */
export const createTimeField = () =>
  createStringField().matches(TIME_PATTERN, { message: createMessage("time") });

const parseNumber = (text) => (text.trim() === "" ? null : Number(text));

/** Accepts digits as text too, because form inputs and query strings carry text. */
export const createIntegerField = (min, max) => {
  const message = createMessage("integerRange", { min, max });
  return disableCoercion(number())
    .transform((value) => (typeof value === "string" ? parseNumber(value) : value))
    .nonNullable(REQUIRED)
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
};

export const createBooleanField = () =>
  disableCoercion(boolean())
    .transform((value) => (value === "true" || value === "false" ? value === "true" : value))
    .nonNullable(REQUIRED);

/** A list without duplicate primitives. */
export const createListField = (
  itemField,
  maxLength,
  message = createMessage("tooMany", { max: maxLength }),
) =>
  disableCoercion(array(itemField.required(REQUIRED)))
    // One excess item fails `max`. Validating the rest of a huge list would block the thread.
    .transform((value) =>
      Array.isArray(value) ? [...new Set(value)].slice(0, maxLength + 1) : value,
    )
    .nonNullable(REQUIRED)
    .max(maxLength, message);

const pickKeys = (source, keys) =>
  Object.fromEntries(keys.filter((key) => key in source).map((key) => [key, source[key]]));

/** An object schema that drops every key not declared in `shape`. */
export const createSchema = (shape) =>
  disableCoercion(object(shape))
    .transform((value, _original, schema) =>
      value && schema.isType(value) ? pickKeys(value, Object.keys(schema.fields)) : value,
    )
    .nonNullable(INVALID);

/** A list route's query: `shape` plus `cursor` and `limit`. */
export const createPageSchema = (shape = {}) =>
  createSchema({
    ...shape,
    cursor: createTextField(2000),
    limit: createIntegerField(1, MAX_PAGE_SIZE),
  });

/** Returns `{value}` with the cast input, or `{errors}` with one message per field path. */
export const validateInput = (schema, input) => {
  try {
    return { value: schema.validateSync(input, { abortEarly: false, disableStackTrace: true }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const errors = {};
    for (const fieldError of error.inner) {
      errors[fieldError.path || "body"] ??= fieldError.errors[0];
    }
    return { errors };
  }
};

export const translateFieldErrors = (errors, t) =>
  Object.fromEntries(
    Object.entries(errors).map(([path, message]) => [path, t(message.key, message.values)]),
  );
