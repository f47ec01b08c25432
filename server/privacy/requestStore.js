import { USER_REACH } from "../admin/userStore.js";
import { selectPage } from "../db/paging.js";

const PENDING_DELETION_VIEW = {
  reach: USER_REACH,
  columns: "u.id, u.fullName, u.email, request.requestedAt",
  joins: "JOIN deletionRequests request ON request.userId = u.id",
};

export const listPendingDeletions = (db, actor, query) =>
  selectPage(db, actor, {
    view: PENDING_DELETION_VIEW,
    filter: {
      conditions: ["u.id IN (SELECT userId FROM deletionRequests WHERE completedAt IS NULL)"],
    },
    order: { columns: ["u.sortKey", "u.seq"], direction: "ASC" },
    query,
  });

export const findDeletionRequest = (db, userId) =>
  db.getRow("SELECT requestedAt, completedAt FROM deletionRequests WHERE userId = @userId", {
    userId,
  });

export const isAnonymized = (db, userId) => Boolean(findDeletionRequest(db, userId)?.completedAt);

export const insertDeletionRequest = (db, userId, now) =>
  db.run("INSERT INTO deletionRequests (userId, requestedAt) VALUES (@userId, @now)", {
    userId,
    now,
  });

export const deleteDeletionRequest = (db, userId) =>
  db.run("DELETE FROM deletionRequests WHERE userId = @userId", { userId });

export const markDeletionCompleted = (db, userId, now) =>
  db.run("UPDATE deletionRequests SET completedAt = @now WHERE userId = @userId", { userId, now });
