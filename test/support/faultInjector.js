const GATEWAY_TIMEOUT_RESPONSE =
  "HTTP/1.1 504 Gateway Timeout\r\nConnection: close\r\nContent-Length: 0\r\n\r\n";

/** Lets the route run, and calls `replaceResponse` in place of sending its response. */
const interceptResponse = (response, next, replaceResponse) => {
  response.end = replaceResponse;
  next();
};

const FAULTS = {
  lostRequest: (request) => request.socket.destroy(),
  lostResponse: (request, response, next) =>
    interceptResponse(response, next, () => request.socket.destroy()),
  serverError: (_request, response) =>
    response.status(500).json({ error: "internal", message: "Injected fault" }),
  refusal: (_request, response) =>
    response.status(422).json({ error: "invalid", message: "Injected refusal" }),
  gatewayTimeout: (request, response, next) =>
    interceptResponse(response, next, () => request.socket.end(GATEWAY_TIMEOUT_RESPONSE)),
  noResponse: () => {},
};

/**
 * Express middleware for `createApp` that breaks requests. Assign `selectFault`, which maps a request
 * to a key of `FAULTS`, or to a falsy value to let it through.
 */
export const createFaultInjector = () => {
  const injector = {
    selectFault: () => null,
    middleware(request, response, next) {
      const fault = injector.selectFault(request);
      if (fault) FAULTS[fault](request, response, next);
      else next();
    },
  };
  return injector;
};
