import { createId } from "../db/ids.js";

export const listTemplateItems = (db, projectId) =>
  db.getRows(
    `SELECT id, projectId, component, months FROM warrantyTemplateItems
     WHERE projectId = @projectId ORDER BY seq`,
    { projectId },
  );

/** Returns the stored item. An `item` without an `id` is inserted. */
export const upsertTemplateItem = (db, item) =>
  db.getRow(
    `INSERT INTO warrantyTemplateItems (id, projectId, component, months)
     VALUES (@id, @projectId, @component, @months)
     ON CONFLICT (id) DO UPDATE SET component = @component, months = @months
     RETURNING id, projectId, component, months`,
    { id: createId(), ...item },
  );

export const deleteTemplateItem = (db, id) =>
  db.run("DELETE FROM warrantyTemplateItems WHERE id = @id", { id });

/**
 * The items to create for a delivered unit: one per template item that the unit neither has, by
 * origin or by name, nor is excluded from.
 */
export const listMissingTemplateItems = (db, unitId) =>
  db.getRows(
    `SELECT template.id AS templateItemId, template.projectId, template.component, template.months,
       unit.id AS unitId, unit.deliveredAt AS startDate
     FROM units unit JOIN warrantyTemplateItems template ON template.projectId = unit.projectId
     WHERE unit.id = @unitId
       AND NOT EXISTS (
         SELECT 1 FROM warrantyItems w WHERE w.unitId = unit.id
           AND (w.templateItemId = template.id OR w.component = template.component))
       AND NOT EXISTS (
         SELECT 1 FROM warrantyExclusions WHERE templateItemId = template.id AND unitId = unit.id)
     ORDER BY template.seq`,
    { unitId },
  );

export const listDeliveredUnits = (db, { projectId, afterCode, limit }) =>
  db.getRows(
    `SELECT id, code, deliveredAt FROM units
     WHERE projectId = @projectId AND code > @afterCode AND deliveredAt IS NOT NULL
     ORDER BY code LIMIT +@limit`,
    { projectId, afterCode, limit },
  );
