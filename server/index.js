import { pino } from "pino";
import { createApp } from "./app.js";
import { systemClock } from "./clock.js";
import { createSmtpMailer } from "./mail/smtpMailer.js";
import { readSettings } from "./settings.js";
import { openStorage } from "./storage.js";

const closeOnSignal = (app, logger) => {
  let isClosing = false;
  // The listener stays registered, because npm forwards a signal that the process group also got.
  const handleSignal = async (signal) => {
    if (isClosing) return;
    isClosing = true;
    logger.info({ signal }, "Lintel is stopping");
    await app.close();
  };
  process.on("SIGINT", handleSignal).on("SIGTERM", handleSignal);
};

const startServer = async () => {
  const settings = readSettings(process.env);
  const logger = pino();
  const app = await createApp({
    ...openStorage(settings.dataDirectory),
    mailer: createSmtpMailer(settings),
    clock: systemClock,
    logger,
    settings,
  });
  const port = await app.listen(settings.port, settings.host);
  closeOnSignal(app, logger);
  logger.info({ host: settings.host, port }, `Lintel is serving ${settings.publicUrl}`);
};

try {
  await startServer();
} catch (error) {
  console.error(`Lintel cannot start: ${error.message}`);
  process.exit(1);
}
