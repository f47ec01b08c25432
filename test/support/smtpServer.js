import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that parses each mail into `inbox`. */
export const startSmtpServer = async (options) => {
  const inbox = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    async onData(stream, session, callback) {
      const mail = await simpleParser(stream);
      inbox.push({ ...mail, to: session.envelope.rcptTo.map(({ address }) => address).join() });
      callback();
    },
    ...options,
  });
  // A server process that is killed resets its SMTP connections.
  smtpServer.on("error", (error) => {
    if (!["ECONNRESET", "EPIPE"].includes(error.code)) throw error;
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    inbox,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
};
