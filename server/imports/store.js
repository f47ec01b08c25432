import { buildSortKey } from "../../rules/text.js";

/** Matches "101" to "0101" too, because spreadsheets drop leading zeros. An exact code wins. */
export const findSimilarUnit = (db, projectId, code) =>
  db.getRow(
    `SELECT id, projectId, code, deliveredAt FROM units
     WHERE projectId = @projectId AND sortKey = @sortKey ORDER BY code = @code DESC`,
    { projectId, code, sortKey: buildSortKey(code) },
  );

export const findPersonByEmail = (db, email) =>
  db.getRow("SELECT id, email, fullName, repUserId FROM users WHERE email = @email", { email });
