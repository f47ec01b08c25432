import account from "./account/index.js";
import admin from "./admin/index.js";
import appointments from "./appointments/index.js";
import auth from "./auth/index.js";
import cases from "./cases/index.js";
import chat from "./chat/index.js";
import files from "./files/index.js";
import handover from "./handover/index.js";
import imports from "./imports/index.js";
import manuals from "./manuals/index.js";
import news from "./news/index.js";
import notifications from "./notifications/index.js";
import privacy from "./privacy/index.js";
import projects from "./projects/index.js";
import repairs from "./repairs/index.js";
import reports from "./reports/index.js";
import warranties from "./warranties/index.js";

/**
 * Each area declares:
 *   routes        see http/router.js
 *   fileOwners?   by attachment ownerType, `(db, actor, ownerId) => boolean`: may the actor read it
 *   jobs?         `{name, intervalMs, run(context)}`, see scheduler.js
 *   countBadges?  `(db, actor) => ({[badge]: count})`; a later area overrides an earlier one
 */
export const AREAS = [
  auth,
  account,
  files,
  projects,
  cases,
  notifications,
  admin,
  appointments,
  chat,
  warranties,
  news,
  manuals,
  imports,
  reports,
  handover,
  repairs,
  privacy,
];
