import { once } from "node:events";
import path from "node:path";
import express from "express";
import { ensureSystemRoles } from "./admin/roleStore.js";
import { AREAS } from "./areas.js";
import { createBrowserAppRouter } from "./http/browserApp.js";
import { createErrorHandler } from "./http/errorHandler.js";
import { ApiError } from "./http/errors.js";
import { closeGracefully } from "./http/gracefulClose.js";
import { createHttpServer } from "./http/httpServer.js";
import { mountRoutes } from "./http/router.js";
import { setApiHeaders } from "./http/securityHeaders.js";
import { createLimiter } from "./limits/limiter.js";
import { DEFAULT_LIMITS } from "./limits/limits.js";
import { createSocketHub } from "./realtime/socketHub.js";
import { createScheduler } from "./scheduler.js";
import { createWorkerPool } from "./workers/pool.js";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "..");
const SHUTDOWN_TIMEOUT_MS = 30_000;

const createExpressApp = (context, middleware) => {
  const app = express();
  app.disable("x-powered-by");
  app.disable("etag");
  app.set("trust proxy", context.settings.trustProxy ?? false);
  for (const handler of middleware) app.use(handler);

  app.use("/app", createBrowserAppRouter(path.join(ROOT_DIRECTORY, "dist")));
  app.use("/fonts", express.static(path.join(ROOT_DIRECTORY, "assets/fonts"), { maxAge: "30d" }));
  app.use(setApiHeaders);
  mountRoutes(
    app,
    context,
    AREAS.flatMap((area) => area.routes),
  );
  app.get("/", (_request, response) => response.redirect("/app/"));
  app.use(() => {
    throw new ApiError(404, "not_found");
  });
  app.use(createErrorHandler(context.logger));
  return app;
};

/**
 * Assembles the server from its adapters. The returned `context` is the first argument of every
 * route handler, service function and job.
 *
 * @param adapters `{db, fileStore, mailer, clock, logger, settings, push?}`, and optional Express
 *   `middleware` that runs before every route, and `limits` that override DEFAULT_LIMITS
 */
export const createApp = async ({ middleware = [], limits, ...adapters }) => {
  const { db } = adapters;
  await db.write(() => ensureSystemRoles(db));

  const context = { ...adapters, areas: AREAS, workers: createWorkerPool(db) };
  context.limits = { ...DEFAULT_LIMITS, ...limits };
  context.limiter = createLimiter(context);
  context.sockets = createSocketHub(context);
  context.scheduler = createScheduler(
    context,
    AREAS.flatMap((area) => area.jobs ?? []),
  );

  const httpServer = createHttpServer(context.limits, createExpressApp(context, middleware));
  httpServer.on("upgrade", context.sockets.handleUpgrade);

  return {
    context,

    /** Resolves to the bound port. */
    async listen(port, host) {
      await once(httpServer.listen(port, host), "listening");
      context.scheduler.start();
      return httpServer.address().port;
    },

    /** Finishes the requests and jobs in flight, then releases every resource. */
    async close() {
      context.sockets.close();
      await closeGracefully(httpServer, SHUTDOWN_TIMEOUT_MS);
      await context.scheduler.stop();
      await context.workers.close();
      db.close();
    },

    /** Drops open connections, so that a pending `close` does not wait for them. */
    abortConnections: () => httpServer.closeAllConnections(),
  };
};
