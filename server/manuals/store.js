import { MANUAL_READ_PERMISSIONS } from "../../rules/permissions.js";
import { buildSortKey } from "../../rules/text.js";
import { createProjectTies } from "../access/ties.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";

export const MANUAL_REACH = {
  table: "manuals",
  alias: "manual",
  permission: MANUAL_READ_PERMISSIONS,
  ties: createProjectTies("manual.projectId"),
};

const MANUAL_VIEW = {
  reach: MANUAL_REACH,
  columns: "manual.id, manual.projectId, manual.title, manual.fileKey, f.bytes, manual.uploadedAt",
  joins: "JOIN files f ON f.fileKey = manual.fileKey",
};

export const listManuals = (db, actor, query) =>
  selectPage(db, actor, {
    view: MANUAL_VIEW,
    filter: buildFilter({ projectId: "manual.projectId = @projectId" }, query),
    order: { columns: ["manual.projectId", "manual.sortKey", "manual.seq"], direction: "ASC" },
    query,
  });

export const findManual = (db, id) => selectItem(db, MANUAL_VIEW, id);

export const insertManual = (db, manual) =>
  db.run(
    `INSERT INTO manuals (id, projectId, title, sortKey, fileKey, uploadedAt)
     VALUES (@id, @projectId, @title, @sortKey, @fileKey, @uploadedAt)`,
    { ...manual, sortKey: buildSortKey(manual.title) },
  );

export const updateManualTitle = (db, id, title) =>
  db.run("UPDATE manuals SET title = @title, sortKey = @sortKey WHERE id = @id", {
    id,
    title,
    sortKey: buildSortKey(title),
  });

export const deleteManual = (db, id) => db.run("DELETE FROM manuals WHERE id = @id", { id });
