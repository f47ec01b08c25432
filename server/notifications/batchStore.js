export const insertBatch = (db, notice, userIds) =>
  db.run("INSERT INTO notificationBatches (notice, userIds) VALUES (@notice, @userIds)", {
    notice: JSON.stringify(notice),
    userIds: JSON.stringify(userIds),
  });

export const hasBatches = (db) => Boolean(db.getValue("SELECT 1 FROM notificationBatches LIMIT 1"));

/** Deletes the oldest batch and returns its `{notice, userIds}`. */
export const dequeueBatch = (db) => {
  const row = db.getRow(
    `DELETE FROM notificationBatches WHERE seq = (SELECT min(seq) FROM notificationBatches)
     RETURNING notice, userIds`,
  );
  return { notice: JSON.parse(row.notice), userIds: JSON.parse(row.userIds) };
};
