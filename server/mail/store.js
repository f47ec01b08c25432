export const insertQueuedMail = (db, content, now) =>
  db.run(
    "INSERT INTO mailQueue (content, nextAttemptAt, createdAt) VALUES (@content, @now, @now)",
    { content: JSON.stringify(content), now },
  );

export const listDueMail = (db, now, limit) =>
  db
    .getRows(
      `SELECT seq, content, attemptCount, createdAt FROM mailQueue
       WHERE nextAttemptAt <= @now ORDER BY nextAttemptAt, seq LIMIT +@limit`,
      { now, limit },
    )
    .map((row) => ({ ...row, content: JSON.parse(row.content) }));

export const postponeQueuedMail = (db, seq, nextAttemptAt) =>
  db.run(
    `UPDATE mailQueue SET attemptCount = attemptCount + 1, nextAttemptAt = @nextAttemptAt
     WHERE seq = @seq`,
    { seq, nextAttemptAt },
  );

export const deleteQueuedMail = (db, seq) =>
  db.run("DELETE FROM mailQueue WHERE seq = @seq", { seq });
