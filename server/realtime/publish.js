import { listReaderIds } from "../access/reach.js";

/** Sends a socket event to `userIds` if the current write commits. */
export const publishToUsers = ({ db, sockets }, userIds, event, data) =>
  db.onCommit(() => sockets.sendEvent(userIds, event, data));

/** The audience of a socket event about the row `id`. It omits tied users who have no socket. */
export const listAudienceIds = ({ db, sockets }, reach, id) =>
  listReaderIds(db, reach, id, sockets.isConnected);

/** Sends `record` to everyone who may read it. Call it before deleting the row. */
export const publishRecord = (context, reach, event, record) =>
  publishToUsers(context, listAudienceIds(context, reach, record.id), event, record);

/** Tells users that their permissions or ties changed, so their apps refetch everything. */
export const publishAccessChange = (context, userIds) =>
  publishToUsers(context, userIds, "access.changed", null);
