const CLIENT_LINKS_SQL = `
  SELECT '/cases/' || id FROM cases WHERE clientId = @clientId
  UNION ALL SELECT '/appointments/' || id FROM appointments WHERE clientId = @clientId
  UNION ALL SELECT '/handovers/' || id FROM handovers WHERE clientId = @clientId
  UNION ALL SELECT '/chat/' || id FROM conversations WHERE clientId = @clientId`;

// A former address can belong to another user by now.
const CLIENT_EMAILS_SQL = `
  SELECT value FROM json_each(@emails)
  WHERE NOT EXISTS (SELECT 1 FROM users WHERE users.email = value AND users.id <> @clientId)`;

/** The free text in which someone can have typed the client's name or address. */
const CLIENT_TEXTS = [
  { table: "cases", columns: ["title", "description"], condition: "clientId = @clientId" },
  { table: "appointments", columns: ["note", "cancelReason"], condition: "clientId = @clientId" },
  {
    table: "caseEvents",
    columns: ["text"],
    condition: "caseId IN (SELECT id FROM cases WHERE clientId = @clientId)",
  },
];

/** Lists every value that the activity log records for the user's `field`. */
export const listLoggedValues = (db, userId, field) =>
  db.getValues(
    `SELECT DISTINCT side.value
     FROM activityLog entry, json_each(entry.details, '$.changes') change, json_each(change.value) side
     WHERE entry.subjectId = @userId AND change.value ->> 'field' = @field
       AND side.key IN ('from', 'to') AND side.value IS NOT NULL`,
    { userId, field },
  );

export const listActivityNamingUser = (db, userId) =>
  db
    .getRows(
      `SELECT seq, subjectId, subjectName, details FROM activityLog
       WHERE subjectId = @userId OR instr(details, @userId)`,
      { userId },
    )
    .map((row) => ({ ...row, details: JSON.parse(row.details) }));

export const updateActivityEntry = (db, entry) =>
  db.run("UPDATE activityLog SET subjectName = @subjectName, details = @details WHERE seq = @seq", {
    ...entry,
    details: JSON.stringify(entry.details),
  });

/** Deletes the notifications and queued mail that are for the client or about their records. */
export const deleteClientNotices = (db, clientId, emails) => {
  const params = { clientId, emails: JSON.stringify(emails) };
  db.run(
    `DELETE FROM notifications WHERE userId = @clientId OR link IN (${CLIENT_LINKS_SQL})`,
    params,
  );
  db.run(
    `DELETE FROM notificationBatches WHERE notice ->> 'link' IN (${CLIENT_LINKS_SQL})`,
    params,
  );
  db.run(
    `WITH links (link) AS MATERIALIZED (${CLIENT_LINKS_SQL})
     DELETE FROM mailQueue
     WHERE content ->> 'to' IN (${CLIENT_EMAILS_SQL})
       OR EXISTS (SELECT 1 FROM links WHERE instr(content ->> '$.action.url', link))`,
    params,
  );
};

/** Returns the ids of the staff in those chats. The file sweep deletes the detached files. */
export const deleteClientChats = (db, clientId) => {
  const isClientMessage =
    "conversationId IN (SELECT id FROM conversations WHERE clientId = @clientId)";
  db.run(
    `DELETE FROM attachments
     WHERE ownerType = 'message' AND ownerId IN (SELECT id FROM messages WHERE ${isClientMessage})`,
    { clientId },
  );
  db.run(`DELETE FROM messages WHERE ${isClientMessage}`, { clientId });
  return db.getValues("DELETE FROM conversations WHERE clientId = @clientId RETURNING staffId", {
    clientId,
  });
};

export const deleteSignInRecords = (db, clientId, emails) => {
  const params = { clientId, emails: JSON.stringify(emails) };
  db.run(`DELETE FROM signIns WHERE email IN (${CLIENT_EMAILS_SQL})`, params);
  db.run("UPDATE users SET authSubject = NULL, invitedAt = NULL WHERE id = @clientId", params);
};

export const redactClientTexts = (db, clientId, redactText) => {
  for (const { table, columns, condition } of CLIENT_TEXTS) {
    for (const column of columns) {
      const rows = db.getRows(
        `SELECT seq, ${column} AS text FROM ${table} WHERE ${condition} AND ${column} <> ''`,
        { clientId },
      );
      for (const { seq, text } of rows) {
        db.run(`UPDATE ${table} SET ${column} = @text WHERE seq = @seq`, {
          seq,
          text: redactText(text),
        });
      }
    }
  }
};
