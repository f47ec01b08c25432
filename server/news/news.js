import { assertInReach, canReadRecord } from "../access/reach.js";
import { createId } from "../db/ids.js";
import { attachFiles } from "../files/attachments.js";
import { deleteAttachments } from "../files/store.js";
import { revokeUnreadNotifications } from "../notifications/revocation.js";
import { sendNotification } from "../notifications/send.js";
import { listProjectClientIds } from "../projects/audience.js";
import { PROJECT_REACH } from "../projects/projectStore.js";
import { publishRecord } from "../realtime/publish.js";
import {
  deleteNewsItem,
  findNewsItem,
  insertNewsItem,
  NEWS_REACH,
  updateNewsItem,
} from "./store.js";

const replaceImage = (db, actor, id, imageKey) => {
  deleteAttachments(db, "news", id);
  if (!imageKey) return;
  attachFiles(db, actor, { ownerType: "news", ownerId: id, fileKeys: [imageKey], kind: "image" });
};

/** Sends the current state of the item to its readers, and returns it. */
const publishNewsItem = (context, id) => {
  const newsItem = findNewsItem(context.db, id);
  publishRecord(context, NEWS_REACH, "news.updated", newsItem);
  return newsItem;
};

const notifyNewsPublished = (context, actor, { id, projectId, projectName, title }) =>
  sendNotification(context, {
    event: "news.published",
    actorId: actor.id,
    tiedUserIds: listProjectClientIds(context.db, projectId),
    link: `/news/${id}`,
    composeText: (t) => ({ title: t("notices.newsPublished", { projectName }), body: title }),
  });

export const canReadNewsItem = (db, actor, id) => canReadRecord(db, actor, NEWS_REACH, id);

export const getNewsItem = (db, actor, id) => {
  assertInReach(db, actor, NEWS_REACH, id);
  return findNewsItem(db, id);
};

export const createNewsItem = (context, actor, input) => {
  const { db, clock } = context;
  assertInReach(db, actor, PROJECT_REACH, input.projectId);
  const id = createId();
  replaceImage(db, actor, id, input.imageKey);
  insertNewsItem(db, { ...input, id, authorId: actor.id, publishedAt: clock.now() });
  const newsItem = publishNewsItem(context, id);
  notifyNewsPublished(context, actor, newsItem);
  return newsItem;
};

export const editNewsItem = (context, actor, id, changes) => {
  const { db } = context;
  const previous = getNewsItem(db, actor, id);
  const newsItem = { ...previous, ...changes };
  if (newsItem.imageKey !== previous.imageKey) replaceImage(db, actor, id, newsItem.imageKey);
  updateNewsItem(db, newsItem);
  return publishNewsItem(context, id);
};

export const removeNewsItem = (context, actor, id) => {
  const { db } = context;
  assertInReach(db, actor, NEWS_REACH, id);
  publishRecord(context, NEWS_REACH, "news.deleted", { id });
  deleteAttachments(db, "news", id);
  revokeUnreadNotifications(db, `/news/${id}`);
  deleteNewsItem(db, id);
};
