import { translateFieldErrors } from "../../rules/validation.js";
import { getRequestLanguage, getTranslator } from "../i18n.js";
import { ApiError } from "./errors.js";

const STORAGE_FULL_CODES = ["ENOSPC", "EDQUOT", "SQLITE_FULL"];

const convertToApiError = (error) => {
  if (error instanceof ApiError) return error;
  if (STORAGE_FULL_CODES.includes(error.code)) return new ApiError(507, "storage_full");
  if (error.status === 404) return new ApiError(404, "not_found");
  if (error.status === 413) return new ApiError(413, "too_large");
  if (error.status >= 400 && error.status < 500) return new ApiError(error.status, "malformed");
  return new ApiError(500, "internal");
};

export const createErrorHandler = (logger) => (error, request, response, _next) => {
  const { status, code, values, fields } = convertToApiError(error);
  if (status >= 500) {
    // The route pattern is logged instead of the URL, which can hold secrets.
    logger.error(
      { err: error, method: request.method, route: request.route?.path },
      "Request failed",
    );
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const t = getTranslator(getRequestLanguage(request));
  response
    .status(status)
    .type("json")
    .json({
      error: code,
      message: t(`errors.${code}`, values),
      fields: fields && translateFieldErrors(fields, t),
    });
};
