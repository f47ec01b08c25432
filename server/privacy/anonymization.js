import { updateUser, updateUserRepresentative } from "../admin/userStore.js";
import { cancelFutureBookings } from "../appointments/status.js";
import { endUserSessions } from "../auth/sessions.js";
import { getTranslator } from "../i18n.js";
import { listOwnedUnitIds } from "../projects/unitStore.js";
import { publishAccessChange } from "../realtime/publish.js";
import {
  deleteClientChats,
  deleteClientNotices,
  deleteSignInRecords,
  listActivityNamingUser,
  listLoggedValues,
  redactClientTexts,
  updateActivityEntry,
} from "./anonymizationStore.js";

/** In the details of an activity entry, each list of names is parallel to a list of user ids. */
const ID_LIST_BY_NAME_LIST = {
  addedNames: "addedIds",
  removedNames: "removedIds",
  clientNames: "clientIds",
};
const IDENTIFYING_FIELDS = ["name", "emailAddress"];

const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");

/** Returns a function that replaces each whole-word occurrence of `terms`, in any letter case. */
const createRedactor = (terms, replacement) => {
  const alternatives = terms.toSorted((a, b) => b.length - a.length).map(escapeRegExp);
  const pattern = new RegExp(
    `(?<![\\p{L}\\p{N}])(?:${alternatives.join("|")})(?![\\p{L}\\p{N}])`,
    "giu",
  );
  return (text) => text.replace(pattern, replacement);
};

const anonymizeActivity = (db, userId, anonymousName) => {
  for (const entry of listActivityNamingUser(db, userId)) {
    const { details } = entry;
    for (const [nameList, idList] of Object.entries(ID_LIST_BY_NAME_LIST)) {
      const index = details[idList]?.indexOf(userId) ?? -1;
      if (index >= 0) details[nameList][index] = anonymousName;
    }
    if (entry.subjectId === userId) {
      entry.subjectName = anonymousName;
      details.changes &&= details.changes.filter(
        ({ field }) => !IDENTIFYING_FIELDS.includes(field),
      );
    }
    updateActivityEntry(db, entry);
  }
};

/**
 * Removes the current and former names and e-mail addresses of `user` from everything but signed
 * handovers. The user stays an owner, because a co-owner reaches their cases through that tie.
 */
export const anonymizeClient = (context, actor, user) => {
  const { db } = context;
  const { id } = user;
  const fullName = getTranslator(actor.language)("privacy.anonymousName");
  // A one-word name, such as Luz, can be an ordinary word in the description of a defect.
  const names = [user.fullName, ...listLoggedValues(db, id, "name")].filter((name) =>
    name.includes(" "),
  );
  const emails = [user.email, ...listLoggedValues(db, id, "emailAddress")];

  // Cancelling creates notifications that name the client, so it precedes their deletion.
  for (const unitId of listOwnedUnitIds(db, id)) {
    cancelFutureBookings(context, actor, { unitId, clientId: id });
  }
  deleteClientNotices(db, id, emails);
  publishAccessChange(context, deleteClientChats(db, id));

  endUserSessions(context, id);
  deleteSignInRecords(db, id, emails);
  redactClientTexts(db, id, createRedactor([...names, ...emails], fullName));
  anonymizeActivity(db, id, fullName);
  updateUserRepresentative(db, id, null);
  updateUser(db, {
    ...user,
    fullName,
    email: `${id}@anonymized.invalid`,
    language: null,
    active: false,
  });
};
