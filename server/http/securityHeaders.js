import helmet from "helmet";

/** Headers for HTML documents. `directives` extend the default Content-Security-Policy. */
export const createDocumentHeaders = (directives) =>
  helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, ...directives } },
  });

/** Headers for API responses, which are private and never rendered as documents. */
export const setApiHeaders = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("X-Content-Type-Options", "nosniff");
  next();
};
