import common from "./common.js";
import account from "./account.js";
import home from "./home.js";
import projects from "./projects.js";
import cases from "./cases.js";
import caseQueue from "./caseQueue.js";
import repairs from "./repairs.js";
import notifications from "./notifications.js";
import admin from "./admin.js";
import roles from "./roles.js";
import activity from "./activity.js";
import units from "./units.js";
import appointments from "./appointments.js";
import chat from "./chat.js";
import warranties from "./warranties.js";
import news from "./news.js";
import manuals from "./manuals.js";
import imports from "./imports.js";
import reports from "./reports.js";
import handover from "./handover.js";
import sync from "./sync.js";
import privacy from "./privacy.js";

export default [
  common,
  account,
  home,
  projects,
  cases,
  caseQueue,
  repairs,
  notifications,
  admin,
  roles,
  activity,
  units,
  appointments,
  chat,
  warranties,
  news,
  manuals,
  imports,
  reports,
  handover,
  sync,
  privacy,
];
