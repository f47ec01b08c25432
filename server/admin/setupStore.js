/** What a new installation still lacks, for the administrator's checklist on Home. */
export const getSetupStatus = (db) => ({
  hasOtherUser: db.getValue("SELECT 1 FROM users LIMIT 1 OFFSET 1") === 1,
  firstProjectId: db.getValue("SELECT min(id) FROM projects"),
  hasUnit: db.getValue("SELECT 1 FROM units LIMIT 1") === 1,
  hasPhase: db.getValue("SELECT 1 FROM phases LIMIT 1") === 1,
  hasInvitedOwner:
    db.getValue(
      `SELECT 1 FROM users
       WHERE coalesce(invitedAt, authSubject) IS NOT NULL
         AND EXISTS (SELECT 1 FROM unitOwners WHERE userId = users.id) LIMIT 1`,
    ) === 1,
});
