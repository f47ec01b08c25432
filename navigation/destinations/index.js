import account from "./account.js";
import admin from "./admin.js";
import appointments from "./appointments.js";
import cases from "./cases.js";
import chat from "./chat.js";
import handover from "./handover.js";
import imports from "./imports.js";
import manuals from "./manuals.js";
import news from "./news.js";
import notifications from "./notifications.js";
import privacy from "./privacy.js";
import projects from "./projects.js";
import reports from "./reports.js";
import warranties from "./warranties.js";

/**
 * The table that drives the menu, badges, tabs, links and "Not permitted."
 *
 * destination: { name, path, getComponent, permission?, menu? }
 *   getComponent  returns the screen, whose modules are not evaluated until then. The screen gets
 *                 `params` and `setParams`; params are strings from the path and its query
 *   permission    one permission, or an array of which any one is sufficient
 * menu: { order, icon, labelKey, section?, group?, staffLabelKey?, hintKey?, badge?, tabFor?,
 *         isInRail?, detailPaths? }
 *   section     "work" and "home" are tiles on Home; "admin" entries are listed inside Admin
 *   group       the heading inside Admin, a key of `admin.groups` in locales/
 *   badge       a key of `badges` in GET /me
 *   tabFor      whose bottom bar shows it: "client", "staff" or both
 *   isInRail    shows an "admin" entry in the side rail too
 *   detailPaths other paths under which the side rail highlights it
 */
export const DESTINATIONS = [
  account,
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
  privacy,
].flat();
