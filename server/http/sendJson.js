/** Sends serialized JSON. Express's `json` and `send` parse and rebuild Content-Type each time. */
export const sendJsonText = (response, status, text) => {
  const body = Buffer.from(text);
  response.writeHead(status, {
    "Content-Type": "application/json; charset=utf-8",
    "Content-Length": body.length,
  });
  response.end(body);
};
