import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";
import { promisify } from "node:util";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");

const findFreePort = async () => {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
};

/** Runs `npm run <script> -- <args>`, and rejects if it exits with an error. */
export const runScript = (script, args, environment) =>
  promisify(execFile)("npm", ["run", "--silent", script, "--", ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
  });

/** Starts the entry point of `npm start` as a child process, and resolves once it listens. */
export const startProductionServer = async (environment) => {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ["server/index.js"], {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      PORT: port,
      PUBLIC_URL: url,
      MAIL_FROM: "Lintel <homes@example.com>",
      ...environment,
    },
  });
  const exited = once(child, "exit");
  let log = "";
  await new Promise((resolve, reject) => {
    exited.then(([code]) => reject(new Error(`Server exited with code ${code}`)));
    child.stdout.on("data", (chunk) => {
      log += chunk;
      if (log.includes("Lintel is serving")) resolve();
    });
  });

  return {
    url,
    pid: child.pid,
    getLog: () => log,
    /** Resolves to `[exitCode, signal]`. */
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
};
