import { pino } from "pino";
import { createApp } from "./app.js";
import { systemClock } from "./clock.js";
import { createSmtpMailer } from "./mail/smtpMailer.js";
import { readSettings } from "./settings.js";
import { openStorage } from "./storage.js";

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
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, app.close);
  logger.info({ host: settings.host, port }, `Lintel is serving ${settings.publicUrl}`);
};

try {
  await startServer();
} catch (error) {
  console.error(`Lintel cannot start: ${error.message}`);
  process.exit(1);
}
