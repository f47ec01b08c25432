import { Eta } from "eta";
import express from "express";
import { DEMO_ACCOUNTS } from "./demo/accounts.js";

const VISIBLE_MAIL_COUNT = 30;
const eta = new Eta({ views: import.meta.dirname });

/** Serves /dev: the demo accounts and the fake mailer's inbox, newest first. */
export const createInboxRouter = (mailer, appUrl) => {
  const router = express.Router();
  router.get("/dev", (_request, response) => {
    const accounts = Object.values(DEMO_ACCOUNTS).filter((account) => account.note);
    const mails = mailer.inbox
      .map((mail, index) => ({ ...mail, index }))
      .slice(-VISIBLE_MAIL_COUNT)
      .reverse();
    response.send(eta.render("inbox", { appUrl, accounts, mails }));
  });
  router.get("/dev/mail/:index", (request, response) =>
    response.send(mailer.inbox[request.params.index]?.html),
  );
  // Links in mails lead to the server's /app/, which Expo's own server provides in development.
  router.use("/app", (request, response) => response.redirect(appUrl + request.url.slice(1)));
  return router;
};
