import { createTransport } from "nodemailer";
import { SECOND_MS } from "../../rules/time.js";
import { isLoopbackUrl } from "../settings.js";

/** The mail interface is `sendMail({to, subject, text, html, attachments?})`. */
export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
  const url = new URL(smtpUrl);
  // nodemailer reads transport options from the query, and defaults to optional TLS.
  url.searchParams.set(isLoopbackUrl(url) ? "ignoreTLS" : "requireTLS", "true");
  url.searchParams.set("connectionTimeout", 10 * SECOND_MS);
  url.searchParams.set("greetingTimeout", 10 * SECOND_MS);
  url.searchParams.set("socketTimeout", 30 * SECOND_MS);
  const transport = createTransport(url.href, { from: mailFrom });
  return { sendMail: (mail) => transport.sendMail(mail) };
};
