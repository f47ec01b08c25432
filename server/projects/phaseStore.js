import { PHASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import { createProjectTies } from "../access/ties.js";
import { createId } from "../db/ids.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";

export const PHASE_REACH = {
  table: "phases",
  alias: "phase",
  permission: PHASE_READ_PERMISSIONS,
  ties: createProjectTies("phase.projectId"),
};

const PHASE_VIEW = {
  reach: PHASE_REACH,
  columns: `phase.*,
    (SELECT json_group_array(json_object(
        'id', id, 'phaseId', phaseId, 'fileKey', fileKey, 'caption', caption, 'takenAt', takenAt
      ) ORDER BY seq DESC)
     FROM phasePhotos WHERE phaseId = phase.id) AS photos`,
  parseRow: (row) => ({ ...row, photos: JSON.parse(row.photos) }),
};

export const listPhases = (db, actor, query) =>
  selectPage(db, actor, {
    view: PHASE_VIEW,
    filter: buildFilter({ projectId: "phase.projectId = @projectId" }, query),
    order: { columns: ["phase.projectId", 'phase."order"'], direction: "ASC" },
    query,
  });

export const findPhase = (db, id) => selectItem(db, PHASE_VIEW, id);

export const listPhaseIds = (db, projectId) =>
  db.getValues("SELECT id FROM phases WHERE projectId = @projectId", { projectId });

/** Appends the phase to its project and returns its id. */
export const insertPhase = (db, phase) =>
  db.getValue(
    `INSERT INTO phases (id, projectId, "order", name, plannedStart, plannedEnd, updatedAt)
     SELECT @id, @projectId, coalesce(max("order"), 0) + 1, @name, @plannedStart, @plannedEnd,
       @updatedAt
     FROM phases WHERE projectId = @projectId RETURNING id`,
    { ...phase, id: createId() },
  );

export const updatePhase = (db, phase) =>
  db.run(
    `UPDATE phases SET name = @name, percent = @percent, status = @status,
       plannedStart = @plannedStart, plannedEnd = @plannedEnd, actualEnd = @actualEnd,
       notes = coalesce(@notes, ''), updatedAt = @updatedAt
     WHERE id = @id`,
    phase,
  );

export const updatePhaseOrder = (db, id, order) =>
  db.run('UPDATE phases SET "order" = @order WHERE id = @id', { id, order });

export const deletePhase = (db, id) => db.run("DELETE FROM phases WHERE id = @id", { id });

export const insertPhasePhoto = (db, photo) =>
  db.run(
    `INSERT INTO phasePhotos (id, phaseId, fileKey, caption, takenAt)
     VALUES (@id, @phaseId, @fileKey, @caption, @takenAt)`,
    photo,
  );

export const updatePhotoCaption = (db, id, caption) =>
  db.run("UPDATE phasePhotos SET caption = @caption WHERE id = @id", { id, caption });

export const findPhotoPhaseId = (db, id) =>
  db.getValue("SELECT phaseId FROM phasePhotos WHERE id = @id", { id });

export const deletePhasePhoto = (db, id) =>
  db.run("DELETE FROM phasePhotos WHERE id = @id", { id });
