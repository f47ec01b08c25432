import { create as createAxios } from "axios";
import { MINUTE_MS, SECOND_MS } from "../rules/time.js";
import { AppError, ResponseError } from "../utils/errors.js";

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
// On Android the timeout spans the whole transfer.
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/** A response without Lintel's error body came from a proxy, so it counts as a network failure. */
const convertError = ({ response }) => {
  if (typeof response?.data?.error === "string") {
    return new ResponseError(response.status, response.data);
  }
  return new AppError(response?.status === 413 ? "too_large" : "network");
};

/** Resolves to whether Lintel's server, rather than a proxy, responds within `timeoutMs`. */
export const probeServer = (baseUrl, timeoutMs) =>
  createAxios({ baseURL: baseUrl, timeout: timeoutMs })
    .get("/health")
    .then(
      (response) => response.data?.status === "ok",
      () => false,
    );

/**
 * Creates an API client bound to one `token`, so a request never goes out under another user's
 * session. Calls resolve to the response body. `onResponse` and `onNetworkFailure` report whether
 * each call reached the server.
 */
export const createApi = ({
  baseUrl,
  token,
  getLanguage,
  onUnauthorized,
  onResponse,
  onNetworkFailure,
}) => {
  const authHeaders = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use((config) => {
    config.headers.set({ ...authHeaders, "Accept-Language": getLanguage() });
    return config;
  });
  client.interceptors.response.use(
    (response) => {
      onResponse?.();
      return response.data;
    },
    (axiosError) => {
      const error = convertError(axiosError);
      if (error instanceof ResponseError) onResponse?.();
      else onNetworkFailure?.();
      if (error.status === 401) onUnauthorized?.();
      throw error;
    },
  );

  return {
    get: (path, params) => client.get(path, { params }),
    post: (path, body) => client.post(path, body),
    put: (path, body) => client.put(path, body),
    patch: (path, body) => client.patch(path, body),
    delete: (path) => client.delete(path),

    /** Posts `filePart`, from the user storage's `getFormPart`. `onProgress` gets 0 to 1. */
    postFile(path, filePart, { fields = {}, onProgress } = {}) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append("file", filePart);
      return client.post(path, form, {
        timeout: UPLOAD_TIMEOUT_MS,
        headers: { "Content-Type": "multipart/form-data" },
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
    },

    /** The `{uri, headers}` with which an image, player or download fetches `path`. */
    getSource: (path) => ({ uri: baseUrl + path, headers: authHeaders }),
  };
};
