/** A refusal that the client receives as `{error, message, fields?}`. */
export class ApiError extends Error {
  /**
   * @param {number} status HTTP status
   * @param {string} code the `error` value; its message is `errors.<code>` in locales/
   * @param {object} [details] `values` for that message, and untranslated messages by field
   */
  constructor(status, code, { values, fields } = {}) {
    super(code);
    this.status = status;
    this.code = code;
    this.values = values;
    this.fields = fields;
  }
}

/** A 422 for one field. `message` comes from `createMessage`. */
export const createFieldError = (field, message) =>
  new ApiError(422, "invalid", { fields: { [field]: message } });

/** A 409 whose message is also shown at `field`. */
export const createFieldConflict = (field, code) =>
  new ApiError(409, code, { fields: { [field]: { key: `errors.${code}` } } });
