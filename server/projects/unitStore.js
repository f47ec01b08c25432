import { ALL_PERMISSIONS } from "../../rules/permissions.js";
import { buildSortKey } from "../../rules/text.js";
import { createUnitTies } from "../access/ties.js";
import { createId } from "../db/ids.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildFilter, buildSearchQuery } from "../db/sql.js";

export const UNIT_REACH = {
  table: "units",
  alias: "unit",
  // Every feature names units in its pickers and filters.
  permission: ALL_PERMISSIONS,
  ties: createUnitTies("unit.id", "unit.projectId"),
};

const UNIT_VIEW = {
  reach: UNIT_REACH,
  columns: `unit.id, unit.projectId, unit.code, unit.deliveredAt, project.name AS projectName,
    (SELECT json_group_array(json_object('id', users.id, 'fullName', users.fullName))
     FROM unitOwners JOIN users ON users.id = unitOwners.userId
     WHERE unitOwners.unitId = unit.id) AS owners`,
  joins: "JOIN projects project ON project.id = unit.projectId",
  parseRow: (row) => {
    const owners = JSON.parse(row.owners);
    return { ...row, owners, ownerIds: owners.map((owner) => owner.id) };
  },
};

const UNIT_FILTERS = {
  projectId: "unit.projectId = @projectId",
  ownerId: "unit.id IN (SELECT unitId FROM unitOwners WHERE userId = @ownerId)",
  sold: "EXISTS (SELECT 1 FROM unitOwners WHERE unitId = unit.id) = @sold",
  delivered: "(unit.deliveredAt IS NOT NULL) = @delivered",
  q: `instr(lower(unit.code), lower(@q)) OR unit.id IN (
    SELECT unitId FROM userSearch
    JOIN users ON users.seq = userSearch.rowid
    JOIN unitOwners ON unitOwners.userId = users.id
    WHERE userSearch.fullName MATCH @ownerSearch)`,
};

const buildUnitFilter = (query) => {
  const filter = buildFilter(UNIT_FILTERS, query);
  return { ...filter, params: { ...filter.params, ownerSearch: buildSearchQuery(query.q) } };
};

export const listUnits = (db, actor, query) =>
  selectPage(db, actor, {
    view: UNIT_VIEW,
    filter: buildUnitFilter(query),
    order: { columns: ["unit.sortKey", "unit.seq"], direction: "ASC" },
    query,
  });

export const findUnit = (db, id) => selectItem(db, UNIT_VIEW, id);

export const findUnitIdByCode = (db, projectId, code) =>
  db.getValue("SELECT id FROM units WHERE projectId = @projectId AND code = @code", {
    projectId,
    code,
  });

/** Returns the new unit's id. */
export const insertUnit = (db, { projectId, code }) =>
  db.getValue(
    `INSERT INTO units (id, projectId, code, sortKey)
     VALUES (@id, @projectId, @code, @sortKey) RETURNING id`,
    { id: createId(), projectId, code, sortKey: buildSortKey(code) },
  );

export const updateUnitCode = (db, id, code) =>
  db.run("UPDATE units SET code = @code, sortKey = @sortKey WHERE id = @id", {
    id,
    code,
    sortKey: buildSortKey(code),
  });

export const updateUnitDeliveryDate = (db, id, deliveredAt) =>
  db.run("UPDATE units SET deliveredAt = @deliveredAt WHERE id = @id", { id, deliveredAt });

export const listOwnerIds = (db, unitId) =>
  db.getValues("SELECT userId FROM unitOwners WHERE unitId = @unitId", { unitId });

export const listOwnedUnitIds = (db, userId) =>
  db.getValues("SELECT unitId FROM unitOwners WHERE userId = @userId", { userId });

export const insertOwnership = (db, ownership) =>
  db.run(
    `INSERT INTO unitOwners (unitId, userId, projectId, repUserId)
     VALUES (@unitId, @userId, (SELECT projectId FROM units WHERE id = @unitId),
       (SELECT repUserId FROM users WHERE id = @userId))`,
    ownership,
  );

export const deleteOwnership = (db, ownership) =>
  db.run("DELETE FROM unitOwners WHERE unitId = @unitId AND userId = @userId", ownership);
