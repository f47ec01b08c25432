import { findUser } from "../server/admin/userStore.js";
import { createSession } from "../server/auth/sessions.js";

/** An API client whose calls resolve to `{status, headers, body}` for any status. */
export const createHttpClient = (baseUrl, token) => {
  const sendRequest = async (method, path, body, extraHeaders) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = headers.get("content-type")?.includes("json");
    return { status, headers, body: hasJson ? JSON.parse(bytes) : bytes };
  };

  /** Resolves to the response body, and rejects unless the status is 2xx. */
  const requestBody = async (method, path, body) => {
    const response = await sendRequest(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    token,
    sendRequest,
    get: (path, headers) => sendRequest("GET", path, undefined, headers),
    post: (path, body) => sendRequest("POST", path, body),
    put: (path, body) => sendRequest("PUT", path, body),
    patch: (path, body) => sendRequest("PATCH", path, body),
    delete: (path) => sendRequest("DELETE", path),
    getBody: (path) => requestBody("GET", path),
    getItems: async (path) => (await requestBody("GET", path)).items,
    postBody: (path, body) => requestBody("POST", path, body),
    putBody: (path, body) => requestBody("PUT", path, body),
    patchBody: (path, body) => requestBody("PATCH", path, body),

    /** Resolves to the stored file's key. */
    uploadFile: async (bytes, name, fields) =>
      (await requestBody("POST", "/files", createFileForm(bytes, name, fields))).fileKey,
  };
};

export const createFileForm = (bytes, name, fields = {}) => {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append("file", new Blob([bytes]), name);
  return form;
};

/** Opens a session without a mailed code. Resolves to the user's fields and their API client. */
export const signInDirectly = async (context, baseUrl, userId) => {
  const token = await context.db.write(() => createSession(context, userId));
  return { ...findUser(context.db, userId), ...createHttpClient(baseUrl, token) };
};
