import express from "express";
import { validateInput } from "../../rules/validation.js";
import { assertPermission } from "../access/reach.js";
import { authenticateToken } from "../auth/sessions.js";
import { ApiError } from "./errors.js";

const BEARER_PREFIX = "Bearer ";
const parseJsonBody = express.json({ limit: "1mb" });

/** Returns `input` cast by `schema`, or throws a 422 that names each invalid field. */
export const parseInput = (schema, input) => {
  const { value, errors } = validateInput(schema, input ?? {});
  if (errors) throw new ApiError(422, "invalid", { fields: errors });
  return value;
};

const createGuard = (context, route) => (request, _response, next) => {
  const header = request.headers.authorization;
  request.actor =
    header?.startsWith(BEARER_PREFIX) &&
    authenticateToken(context, header.slice(BEARER_PREFIX.length));
  if (!request.actor) throw new ApiError(401, "unauthorized");
  if (route.permission) assertPermission(request.actor, route.permission);
  next();
};

const createHandler = (context, route) => async (request, response) => {
  const call = {
    actor: request.actor,
    params: request.params,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body),
    request,
    response,
  };
  if (route.respond) return route.respond(context, call);

  const result = await (route.write
    ? context.db.write(() => route.write(context, call))
    : route.read(context, call));
  if (result === undefined) return response.status(204).end();
  return response.status(route.status ?? 200).json(result);
};

/**
 * Mounts declarative routes: `{method, path, permission?, isPublic?, query?, body?, status?}` and
 * one handler, called as `(context, {actor, params, query, body, request, response})`:
 *   read     returns the JSON result, or a promise of it
 *   write    synchronous; runs in one transaction, and its result is sent after the commit
 *   respond  sends the response itself (pages, uploads, downloads)
 */
export const mountRoutes = (app, context, routes) => {
  for (const route of routes) {
    const middleware = [];
    if (!route.isPublic) middleware.push(createGuard(context, route));
    if (route.body) middleware.push(route.parseBody ?? parseJsonBody);
    app[route.method](route.path, ...middleware, createHandler(context, route));
  }
};
