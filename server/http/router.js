import express from "express";
import { validateInput } from "../../rules/validation.js";
import { assertPermission } from "../access/reach.js";
import { authenticateToken } from "../auth/sessions.js";
import { ApiError } from "./errors.js";

const BEARER_PREFIX = "Bearer ";
const MAX_AUTHORIZATION_AGE_MS = 500;
const parseJsonBody = express.json({ limit: "1mb" });

/** Returns `input` cast by `schema`, or throws a 422 that names each invalid field. */
export const parseInput = (schema, input) => {
  const { value, errors } = validateInput(schema, input ?? {});
  if (errors) throw new ApiError(422, "invalid", { fields: errors });
  return value;
};

/** Many requests have no query string, so that case is validated once. */
const createQueryParser = (schema) => {
  const emptyQuery = Object.freeze(validateInput(schema, {}).value);
  return (request) =>
    emptyQuery && !request.url.includes("?") ? emptyQuery : parseInput(schema, request.query);
};

const authorizeRequest = (context, route, request, response) => {
  const header = request.headers.authorization;
  request.actor =
    header?.startsWith(BEARER_PREFIX) &&
    authenticateToken(context, header.slice(BEARER_PREFIX.length));
  request.authorizedAt = performance.now();
  context.limiter.countRequest(request.actor, request, response);
  if (!request.actor) throw new ApiError(401, "unauthorized");
  if (route.permission) assertPermission(request.actor, route.permission);
};

const createGuard = (context, route) => (request, response, next) => {
  if (!route.isPublic) authorizeRequest(context, route, request, response);
  else if (!route.isUnlimited) context.limiter.countRequest(null, request, response);
  next();
};

/** Express's `response.json` parses and rebuilds Content-Type on every call. */
const sendJson = (response, status, result) => {
  const body = Buffer.isBuffer(result) ? result : Buffer.from(JSON.stringify(result));
  response.writeHead(status, {
    "Content-Type": "application/json; charset=utf-8",
    "Content-Length": body.length,
  });
  response.end(body);
};

const createHandler = (context, route, parseQuery) => async (request, response) => {
  // A caller who delays the body must not keep permissions that were revoked meanwhile.
  if (request.actor && performance.now() - request.authorizedAt > MAX_AUTHORIZATION_AGE_MS) {
    authorizeRequest(context, route, request, response);
  }
  const call = {
    actor: request.actor,
    params: request.params,
    query: parseQuery?.(request),
    body: route.body && parseInput(route.body, request.body),
    request,
    response,
  };
  if (route.respond) return route.respond(context, call);

  const result = await (route.write
    ? context.db.write(() => route.write(context, call))
    : route.read(context, call));
  if (result === undefined) return response.status(204).end();
  return sendJson(response, route.status ?? 200, result);
};

const limitWorkerRequests =
  ({ limiter }, handler) =>
  (request, response) =>
    limiter.runWorkerRequest(request.actor, () => handler(request, response));

const getFirstSegment = (path) => path.split("/", 2)[1];

/**
 * Mounts declarative routes: `{method, path, permission?, isPublic?, query?, body?, status?}` and
 * one handler, called as `(context, {actor, params, query, body, request, response})`:
 *   read     returns the JSON result, or a promise of it; a Buffer is JSON already serialized
 *   write    synchronous; runs in one transaction, and its result is sent after the commit
 *   respond  sends the response itself (pages, uploads, downloads)
 * `usesWorkers` bounds a user's concurrent requests. `isUnlimited` exempts a public route from the
 * request rate.
 */
export const mountRoutes = (app, context, routes) => {
  // Express tests routes one by one, so each first path segment has a short list of its own.
  const routers = new Map();
  for (const route of routes) {
    const segment = getFirstSegment(route.path);
    if (!routers.has(segment)) routers.set(segment, express.Router());
    const middleware = [createGuard(context, route)];
    if (route.body) middleware.push(route.parseBody ?? parseJsonBody);
    const handler = createHandler(context, route, route.query && createQueryParser(route.query));
    middleware.push(route.usesWorkers ? limitWorkerRequests(context, handler) : handler);
    routers.get(segment)[route.method](route.path, ...middleware);
  }
  app.use((request, response, next) => {
    const router = routers.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  });
};
