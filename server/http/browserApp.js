import { existsSync } from "node:fs";
import path from "node:path";
import compression from "compression";
import express from "express";
import { buildReleaseScript } from "./releaseScript.js";
import { createDocumentHeaders } from "./securityHeaders.js";

const CONTENT_HASHED_DIRECTORIES = ["_expo", "assets"];

/** Serves the exported browser app. Any other path gets index.html, so links and reloads work. */
export const createBrowserAppRouter = (buildDirectory) => {
  const router = express.Router();
  router.use(
    createDocumentHeaders({
      imgSrc: ["'self'", "blob:", "data:"],
      mediaSrc: ["'self'", "blob:"],
      connectSrc: ["'self'", "blob:", "data:"],
      // pdf.js decodes JPEG 2000 and JBIG2 images with WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'", "blob:"],
    }),
    compression(),
  );
  for (const directory of CONTENT_HASHED_DIRECTORIES) {
    const options = { immutable: true, maxAge: "1y", fallthrough: false };
    router.use(`/${directory}`, express.static(path.join(buildDirectory, directory), options));
  }
  router.get("/release.js", async (_request, response, next) => {
    if (!existsSync(buildDirectory)) return next();
    const script = await buildReleaseScript(buildDirectory);
    return response.set("Cache-Control", "no-cache").type("js").send(script);
  });
  router.use(express.static(buildDirectory));
  router.get("/{*path}", (_request, response) =>
    response.sendFile("index.html", { root: buildDirectory }),
  );
  return router;
};
