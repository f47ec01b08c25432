import { WARRANTY_READ_PERMISSIONS } from "../../rules/permissions.js";
import { calculateEndDate } from "../../rules/warranties.js";
import { createUnitTies } from "../access/ties.js";
import { createId } from "../db/ids.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";

export const WARRANTY_REACH = {
  table: "warrantyItems",
  alias: "w",
  permission: WARRANTY_READ_PERMISSIONS,
  ties: createUnitTies("w.unitId", "w.projectId"),
};

const WARRANTY_VIEW = {
  reach: WARRANTY_REACH,
  columns: `w.id, w.unitId, w.projectId, w.component, w.months, w.startDate, w.endDate,
    w.followsTemplate, unit.code AS unitCode, project.name AS projectName, project.timeZone`,
  joins: `JOIN units unit ON unit.id = w.unitId
    JOIN projects project ON project.id = w.projectId`,
  parseRow: (row) => ({ ...row, followsTemplate: Boolean(row.followsTemplate) }),
};

export const listWarrantyItems = (db, actor, query) =>
  selectPage(db, actor, {
    view: WARRANTY_VIEW,
    filter: buildFilter({ unitId: "w.unitId = @unitId" }, query),
    order: { columns: ["w.unitId", "w.seq"], direction: "ASC" },
    query,
  });

export const findWarrantyItem = (db, id) => selectItem(db, WARRANTY_VIEW, id);

/**
 * Returns the new item's id. An import calls this 100,000 times, so it binds by position and
 * copies no object.
 */
export const insertWarrantyItem = (db, item) => {
  const { unitId, projectId, component, months, startDate, templateItemId = null } = item;
  const id = createId();
  const endDate = calculateEndDate(startDate, months);
  const followsTemplate = templateItemId ? 1 : 0;
  db.run(
    `INSERT INTO warrantyItems (id, unitId, projectId, component, months, startDate, endDate,
       templateItemId, followsTemplate)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, unitId, projectId, component, months, startDate, endDate, templateItemId, followsTemplate],
  );
  return id;
};

export const updateWarrantyItem = (db, item) =>
  db.run(
    `UPDATE warrantyItems SET component = @component, months = @months, startDate = @startDate,
       endDate = @endDate, followsTemplate = @followsTemplate
     WHERE id = @id`,
    {
      ...item,
      endDate: calculateEndDate(item.startDate, item.months),
      followsTemplate: Number(item.followsTemplate),
    },
  );

export const deleteWarrantyItem = (db, id) =>
  db.run("DELETE FROM warrantyItems WHERE id = @id", { id });

/** Stops the template from creating the item `id` again. It does nothing for other items. */
export const insertWarrantyExclusion = (db, id) =>
  db.run(
    `INSERT INTO warrantyExclusions (templateItemId, unitId)
     SELECT template.id, w.unitId
     FROM warrantyItems w JOIN warrantyTemplateItems template ON template.id = w.templateItemId
     WHERE w.id = @id`,
    { id },
  );

export const listItemsFollowingTemplate = (db, unitId) =>
  db.getRows("SELECT * FROM warrantyItems WHERE unitId = @unitId AND followsTemplate", { unitId });
