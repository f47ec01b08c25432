export const insertSession = (db, session) =>
  db.run(
    "INSERT INTO sessions (tokenHash, userId, lastUsedAt) VALUES (@tokenHash, @userId, @now)",
    session,
  );

export const findSessionActor = (db, tokenHash) =>
  db.getRow(
    `SELECT u.id, u.fullName, u.language, role.permissions, role.isStaff, s.tokenHash, s.lastUsedAt
     FROM sessions s
     JOIN users u ON u.id = s.userId
     JOIN roles role ON role.id = u.roleId
     WHERE s.tokenHash = @tokenHash AND u.active`,
    { tokenHash },
  );

export const updateSessionUse = (db, tokenHash, now) =>
  db.run("UPDATE sessions SET lastUsedAt = @now WHERE tokenHash = @tokenHash", { tokenHash, now });

export const deleteSession = (db, tokenHash) =>
  db.run("DELETE FROM sessions WHERE tokenHash = @tokenHash", { tokenHash });

export const deleteUserSessions = (db, userId) =>
  db.run("DELETE FROM sessions WHERE userId = @userId", { userId });

export const deleteSessionsUnusedSince = (db, cutoff) =>
  db.run("DELETE FROM sessions WHERE lastUsedAt < @cutoff", { cutoff });

export const insertSignIn = (db, signIn) =>
  db.getValue(
    `INSERT INTO signIns (codeChallenge, email, networkAddress, codeHash, createdAt)
     VALUES (@codeChallenge, @email, @networkAddress, @codeHash, @createdAt) RETURNING seq`,
    signIn,
  );

/** Counts the codes requested after `params.since` that match `params` on each of `columns`. */
export const countSignIns = (db, columns, params) =>
  db.getValue(
    `SELECT count(*) FROM signIns
     WHERE ${columns.map((column) => `${column} = @${column}`).join(" AND ")}
       AND createdAt > @since`,
    params,
  );

export const findLatestSignIn = (db, codeChallenge) =>
  db.getRow(
    "SELECT * FROM signIns WHERE codeChallenge = @codeChallenge ORDER BY seq DESC LIMIT 1",
    { codeChallenge },
  );

export const incrementFailedAttempts = (db, seq) =>
  db.run("UPDATE signIns SET failedAttempts = failedAttempts + 1 WHERE seq = @seq", { seq });

export const clearSignInCode = (db, seq) =>
  db.run("UPDATE signIns SET codeHash = NULL WHERE seq = @seq", { seq });

export const replaceCodeWithGrant = (db, grant) =>
  db.run(
    "UPDATE signIns SET codeHash = NULL, grantHash = @grantHash, grantedAt = @now WHERE seq = @seq",
    grant,
  );

export const consumeGrant = (db, grantHash) =>
  db.getRow("UPDATE signIns SET grantHash = NULL WHERE grantHash = @grantHash RETURNING *", {
    grantHash,
  });

export const deleteSignInsBefore = (db, cutoff) =>
  db.run("DELETE FROM signIns WHERE createdAt < @cutoff", { cutoff });
