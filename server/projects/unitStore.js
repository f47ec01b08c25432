import { ALL_PERMISSIONS } from "../../rules/permissions.js";
import { buildSortKey } from "../../rules/text.js";
import { createUnitTies } from "../access/ties.js";
import { createId } from "../db/ids.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildScanCondition, USER_WORDS } from "../db/search.js";
import { buildPrefixQuery } from "../db/searchText.js";
import { buildFilter, extendFilter, ROW_KEYS_SQL } from "../db/sql.js";

export const UNIT_REACH = {
  table: "units",
  alias: "unit",
  // Every feature names units in its pickers and filters.
  permission: ALL_PERMISSIONS,
  ties: createUnitTies("unit.id", "unit.projectId", "unitsById"),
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
};

const OWNER_NAME_WORDS = { ...USER_WORDS, columns: ["fullName"] };
const CODE_MATCHES_SQL = "instr(lower(unit.code), lower(@q))";

const UNIT_SEARCH = {
  source: OWNER_NAME_WORDS,
  scanCondition: `${CODE_MATCHES_SQL} OR EXISTS (
    SELECT 1 FROM unitOwners CROSS JOIN users ON users.id = unitOwners.userId
    WHERE unitOwners.unitId = unit.id AND ${buildScanCondition(OWNER_NAME_WORDS, "users.seq")})`,
  keyCondition: `${CODE_MATCHES_SQL} OR unit.seq IN (
    SELECT owned.seq FROM users
    CROSS JOIN unitOwners ON unitOwners.userId = users.id
    CROSS JOIN units owned ON owned.id = unitOwners.unitId
    WHERE users.seq IN (${ROW_KEYS_SQL}))`,
  // Input with a digit is a unit code, and matches too few names for a scan.
  buildIndexQuery: (text) => (/\d/.test(text) ? buildPrefixQuery(text) : undefined),
};

export const listUnits = (db, actor, query) =>
  selectPage(db, actor, {
    view: UNIT_VIEW,
    filter: extendFilter(buildFilter(UNIT_FILTERS, query), [], { q: query.q }),
    search: UNIT_SEARCH,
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
export const insertUnit = (db, { projectId, code }) => {
  const id = createId();
  db.run(
    "INSERT INTO units (id, projectId, code, sortKey) VALUES (@id, @projectId, @code, @sortKey)",
    { id, projectId, code, sortKey: buildSortKey(code) },
  );
  return id;
};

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
    `INSERT INTO unitOwners (unitId, userId, projectId, repUserId, ownerSortKey)
     VALUES (@unitId, @userId, (SELECT projectId FROM units WHERE id = @unitId),
       (SELECT repUserId FROM users WHERE id = @userId),
       (SELECT sortKey FROM users WHERE id = @userId))`,
    ownership,
  );

export const deleteOwnership = (db, ownership) =>
  db.run("DELETE FROM unitOwners WHERE unitId = @unitId AND userId = @userId", ownership);
