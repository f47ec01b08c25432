import { NEWS_READ_PERMISSIONS } from "../../rules/permissions.js";
import { createProjectTies } from "../access/ties.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";

export const NEWS_REACH = {
  table: "newsItems",
  alias: "n",
  permission: NEWS_READ_PERMISSIONS,
  ties: createProjectTies("n.projectId"),
};

const NEWS_VIEW = {
  reach: NEWS_REACH,
  columns: `n.id, n.projectId, n.title, n.body, n.imageKey, n.publishedAt, n.authorId,
    project.name AS projectName, author.fullName AS authorName`,
  joins: `JOIN projects project ON project.id = n.projectId
    JOIN users author ON author.id = n.authorId`,
};

export const listNewsItems = (db, actor, query) =>
  selectPage(db, actor, {
    view: NEWS_VIEW,
    filter: buildFilter({ projectId: "n.projectId = @projectId" }, query),
    order: { columns: ["n.seq"], direction: "DESC" },
    query,
  });

export const findNewsItem = (db, id) => selectItem(db, NEWS_VIEW, id);

export const insertNewsItem = (db, newsItem) =>
  db.run(
    `INSERT INTO newsItems (id, projectId, authorId, title, body, imageKey, publishedAt)
     VALUES (@id, @projectId, @authorId, @title, @body, @imageKey, @publishedAt)`,
    { imageKey: null, ...newsItem },
  );

export const updateNewsItem = (db, newsItem) =>
  db.run(
    "UPDATE newsItems SET title = @title, body = @body, imageKey = @imageKey WHERE id = @id",
    newsItem,
  );

export const deleteNewsItem = (db, id) => db.run("DELETE FROM newsItems WHERE id = @id", { id });
