import { listDefects } from "../../rules/handover.js";
import { HANDOVER_READ_PERMISSIONS } from "../../rules/permissions.js";
import { createHouseholdTie, createUnitTies } from "../access/ties.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";

export const HANDOVER_REACH = {
  table: "handovers",
  alias: "h",
  permission: HANDOVER_READ_PERMISSIONS,
  ties: [
    createHouseholdTie("h.unitId", "h.clientId"),
    ...createUnitTies("h.unitId", "h.projectId").filter((tie) => tie.isStaffTie),
  ],
};

const buildDefectCountSql = (condition) => `(
  SELECT count(*) FROM handoverDefects defect CROSS JOIN cases c ON c.id = defect.caseId
  WHERE defect.handoverId = h.id AND ${condition})`;

const HANDOVER_VIEW = {
  reach: HANDOVER_REACH,
  columns: `h.id, h.unitId, h.projectId, h.clientId, h.authorId, h.appointmentId, h.clientName,
    h.authorName, h.outcome, h.refusalReason, h.signedAt, h.signedDate, h.createdAt,
    unit.code AS unitCode, file.fileKey, file.name, file.mime, file.bytes,
    ${buildDefectCountSql("TRUE")} AS defectCount,
    ${buildDefectCountSql("c.status IN ('resolved', 'closed')")} AS fixedCount,
    ${buildDefectCountSql("c.status = 'rejected'")} AS rejectedCount`,
  joins: `JOIN units unit ON unit.id = h.unitId
    LEFT JOIN files file ON file.fileKey = h.certificateKey`,
  parseRow: ({ fileKey, name, mime, bytes, ...row }) => ({
    ...row,
    certificate: fileKey ? { fileKey, name, mime, bytes } : null,
  }),
};

const HANDOVER_FILTERS = { unitId: "h.unitId = @unitId", projectId: "h.projectId = @projectId" };

export const listHandovers = (db, actor, query) =>
  selectPage(db, actor, {
    view: HANDOVER_VIEW,
    filter: buildFilter(HANDOVER_FILTERS, query),
    order: { columns: ["h.seq"], direction: "DESC" },
    query,
  });

export const findHandover = (db, id) => selectItem(db, HANDOVER_VIEW, id);

export const findHandoverContent = (db, id) =>
  JSON.parse(db.getValue("SELECT content FROM handovers WHERE id = @id", { id }));

export const findAcceptedHandoverId = (db, unitId) =>
  db.getValue("SELECT id FROM handovers WHERE unitId = @unitId AND outcome <> 'refused'", {
    unitId,
  });

export const insertHandover = (db, handover) =>
  db.run(
    `INSERT INTO handovers (id, unitId, projectId, clientId, authorId, appointmentId, clientName,
       authorName, outcome, signedAt, signedDate, createdAt, refusalReason, content)
     VALUES (@id, @unitId, @projectId, @clientId, @authorId, @appointmentId, @clientName,
       @authorName, @outcome, @signedAt, @signedDate, @createdAt, @refusalReason, @content)`,
    { ...handover, content: JSON.stringify(handover.content) },
  );

export const insertDefect = (db, defect) =>
  db.run(
    `INSERT INTO handoverDefects (handoverId, defectIndex, caseId, commentId)
     VALUES (@handoverId, @defectIndex, @caseId, @commentId)`,
    defect,
  );

/** The handover's defects, as `listDefects` gives them, each with its `caseId` and `commentId`. */
export const listStoredDefects = (db, handoverId) => {
  const defects = listDefects(findHandoverContent(db, handoverId));
  return db
    .getRows(
      `SELECT defectIndex, caseId, commentId FROM handoverDefects
       WHERE handoverId = @handoverId ORDER BY defectIndex`,
      { handoverId },
    )
    .map(({ defectIndex, ...ids }) => ({ ...defects[defectIndex], ...ids }));
};

export const listRefusedHandoverIds = (db, unitId) =>
  db.getValues(
    "SELECT id FROM handovers WHERE unitId = @unitId AND outcome = 'refused' ORDER BY seq",
    { unitId },
  );

export const listIdsWithoutCertificate = (db) =>
  db.getValues("SELECT id FROM handovers WHERE certificateKey IS NULL ORDER BY seq");

export const updateCertificateKey = (db, id, fileKey) =>
  db.run("UPDATE handovers SET certificateKey = @fileKey WHERE id = @id", { id, fileKey });
