/** Makes `token` the only token of the session `sessionHash`, whoever held it before. */
export const saveDeviceToken = (db, device) => {
  db.run(
    "UPDATE deviceTokens SET sessionHash = NULL WHERE sessionHash = @sessionHash AND token <> @token",
    device,
  );
  db.run(
    `REPLACE INTO deviceTokens (token, userId, platform, sessionHash)
     VALUES (@token, @userId, @platform, @sessionHash)`,
    device,
  );
};

/** Returns whether `userId` held `token`. */
export const revokeDeviceToken = (db, userId, token) =>
  db.run("UPDATE deviceTokens SET sessionHash = NULL WHERE token = @token AND userId = @userId", {
    userId,
    token,
  }).changes > 0;

export const listActiveDevices = (db, userId) =>
  db.getRows(
    "SELECT token, platform FROM deviceTokens WHERE userId = @userId AND sessionHash IS NOT NULL",
    { userId },
  );

export const listUnregisteredDevices = (db) =>
  db.getRows("SELECT * FROM deviceTokens WHERE isRegistered = 0 AND sessionHash IS NOT NULL");

export const markDeviceRegistered = (db, device) =>
  db.run(
    "UPDATE deviceTokens SET isRegistered = 1 WHERE token = @token AND sessionHash = @sessionHash",
    device,
  );

export const listRevokedDevices = (db) =>
  db.getRows("SELECT * FROM deviceTokens WHERE sessionHash IS NULL");

export const deleteRevokedDevice = (db, token) =>
  db.run("DELETE FROM deviceTokens WHERE token = @token AND sessionHash IS NULL", { token });
