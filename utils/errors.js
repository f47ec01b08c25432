/** An error whose user-facing text is `errors.<code>` in locales/, interpolated with `values`. */
export class AppError extends Error {
  constructor(code, { values, cause } = {}) {
    super(code, { cause });
    this.code = code;
    this.values = values;
  }
}

/** A response with an error status. The server has already translated `message` and `fields`. */
export class ResponseError extends Error {
  constructor(status, { error, message, fields }) {
    super(message);
    this.status = status;
    this.code = error;
    this.fields = fields;
  }
}

const RETRYABLE_STATUSES = [401, 408, 429];

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export const isRefusal = (error) =>
  error instanceof ResponseError &&
  error.status < 500 &&
  !RETRYABLE_STATUSES.includes(error.status);

export const getErrorMessage = (error, t) => {
  if (error instanceof ResponseError) return Object.values(error.fields ?? {})[0] ?? error.message;
  if (error instanceof AppError) return t(`errors.${error.code}`, error.values);
  return t("errors.unexpected");
};
