import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import cors from "cors";
import { pino } from "pino";
import { createApp } from "../server/app.js";
import { openStorage } from "../server/storage.js";
import { createAdjustableClock } from "./adjustableClock.js";
import { seedDemoData } from "./demo/index.js";
import { createFakeMailer } from "./fakeMailer.js";
import { createInboxRouter } from "./inboxPage.js";
import { createLocalPushGateway } from "./localPushGateway.js";
import { buildRedirectPattern } from "./redirectPattern.js";

// Set HOST to this computer's network address to use the app from a phone.
const host = process.env.HOST ?? "127.0.0.1";
const port = process.env.PORT ?? "3000";
const appPort = process.env.APP_PORT ?? "8081";
const publicUrl = `http://${host}:${port}`;
const appOrigin = `http://localhost:${appPort}`;
const appUrl = `${appOrigin}/app/`;

const dataDirectory = await mkdtemp(path.join(tmpdir(), "lintel-dev-"));
const mailer = createFakeMailer();
const app = await createApp({
  ...openStorage(dataDirectory),
  mailer,
  push: createLocalPushGateway(() => app.context),
  clock: createAdjustableClock(),
  logger: pino({ level: "warn" }),
  settings: {
    publicUrl,
    extraRedirectPattern: buildRedirectPattern(appUrl),
  },
  middleware: [cors({ origin: appOrigin }), createInboxRouter(mailer, appUrl)],
});
await app.listen(port, host);
await seedDemoData(app.context, publicUrl);

const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
const expo = spawn(process.execPath, [expoCli, "start", "--port", appPort], {
  cwd: path.join(import.meta.dirname, ".."),
  stdio: "inherit",
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: publicUrl,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  },
});
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal));

console.log(`
Lintel is running with fresh demo data. Press Ctrl+C to stop.

  Demo accounts and inbox  ${publicUrl}/dev
  App                      ${appUrl}
`);

const [exitCode] = await once(expo, "exit");
const closing = app.close();
app.abortConnections();
await closing;
await rm(dataDirectory, { recursive: true });
process.exitCode = exitCode ?? 0;
