import { SIGNATURE_SIZE } from "../../rules/handover.js";
import { PALETTE } from "../../rules/palette.js";
import { getDateFormatters } from "../dateFormats.js";
import { getTranslator } from "../i18n.js";
import {
  drawEntry,
  drawFields,
  drawGrid,
  drawRule,
  drawSection,
  measureEntryStart,
  reserveSpace,
} from "../pdf/blocks.js";
import { renderDocument } from "../pdf/document.js";
import { loadEntryPhotos } from "../pdf/photos.js";
import { drawText, measureText } from "../pdf/text.js";
import { GAP } from "../pdf/theme.js";

const OUTCOME_COLORS = {
  accepted: PALETTE.teal,
  accepted_with_defects: PALETTE.amberText,
  refused: PALETTE.red,
};
const RESULT_COLORS = { ok: PALETTE.teal, defect: PALETTE.red };
const RESULT_WIDTH = 44;
const SIGNATURE_HEIGHT = 90;
const SIGNATURE_CELL_HEIGHT = SIGNATURE_HEIGHT + 5 * GAP;

const drawSummary = (document, { t, format, handover, project }) => {
  const { outcome, refusalReason } = handover;
  drawText(document, "title", `${handover.unitCode} · ${project.name}`);
  drawText(document, "heading", t(`handoverOutcomes.${outcome}`), {
    color: OUTCOME_COLORS[outcome],
  });
  if (refusalReason) drawText(document, "body", refusalReason);
  document.y += GAP;
  drawFields(document, [
    { label: t("handover.buyer"), value: handover.clientName },
    { label: t("handover.builder"), value: handover.authorName },
    { label: t("adminProjects.city"), value: project.city },
    { label: t("handover.signed"), value: format.formatInstant(handover.signedAt) },
    {
      label: t("certificate.deliveryDate"),
      value: outcome !== "refused" && format.formatCalendarDate(handover.signedDate),
    },
    { label: t("handover.defects"), value: String(handover.defectCount) },
  ]);
};

const drawNamedValues = (document, title, entries, valueKey) => {
  if (entries.length === 0) return;
  drawSection(document, title);
  drawFields(
    document,
    entries.map((entry) => ({ label: entry.name, value: String(entry[valueKey]) })),
  );
};

const drawRoom = (document, t, room) => {
  reserveSpace(document, 6 * GAP);
  drawText(document, "strong", room.name);
  if (room.isSkipped) drawText(document, "meta", t("handover.roomSkipped"));
  drawGrid(
    document,
    room.items.filter((item) => item.result),
    {
      columnCount: 2,
      rowGap: 0,
      measureCell: ({ name }, width) => measureText(document, "body", name, width - RESULT_WIDTH),
      drawCell: ({ name, result }, { x, y, width }) => {
        drawText(document, "body", t(`handover.${result}`), { x, y, color: RESULT_COLORS[result] });
        drawText(document, "body", name, { x: x + RESULT_WIDTH, y, width: width - RESULT_WIDTH });
      },
    },
  );
  document.y += GAP / 2;
};

const drawDefects = (document, { t, format, defects }) => {
  if (defects.length === 0) return;
  drawSection(document, t("handover.defects"), measureEntryStart(defects[0]));
  for (const [index, defect] of defects.entries()) {
    drawEntry(document, {
      title: `${index + 1}. ${defect.roomName}: ${defect.name}`,
      detail: t("certificate.caseDue", {
        number: defect.number,
        date: format.formatDay(defect.dueAt),
      }),
      text: defect.note,
      photos: defect.photos,
    });
  }
};

const drawSignature = (document, { path, name, role }, { x, y, width }) => {
  document.save().translate(x, y);
  document.scale(SIGNATURE_HEIGHT / SIGNATURE_SIZE.height);
  document.rect(0, 0, SIGNATURE_SIZE.width, SIGNATURE_SIZE.height).clip();
  document.lineWidth(4).lineCap("round").lineJoin("round").strokeColor(PALETTE.ink);
  document.path(path).stroke().restore();
  drawRule(document, x, y + SIGNATURE_HEIGHT, width - GAP, PALETTE.inputBorder);
  drawText(document, "strong", name, { x, y: y + SIGNATURE_HEIGHT + GAP / 2, width });
  drawText(document, "meta", role, { x, width });
};

const drawSignatures = (document, { t, handover }) => {
  drawSection(document, t("handover.signatures"), 4 * GAP + SIGNATURE_CELL_HEIGHT);
  drawText(document, "body", t(`handover.declarations.${handover.outcome}`));
  const signatures = [
    { path: handover.clientSignature, name: handover.clientName, role: t("handover.buyer") },
    { path: handover.staffSignature, name: handover.authorName, role: t("handover.builder") },
  ];
  drawGrid(document, signatures, {
    columnCount: 2,
    measureCell: () => SIGNATURE_CELL_HEIGHT,
    drawCell: (signature, bounds) => drawSignature(document, signature, bounds),
  });
};

/** A worker task that resolves to the certificate's bytes. */
export const renderCertificate = async (_db, { handover, project, defects, language }) => {
  const t = getTranslator(language);
  const model = {
    t,
    format: getDateFormatters(language, project.timeZone),
    handover,
    project,
    defects: await loadEntryPhotos(defects),
  };
  const reference = `${project.name} · ${handover.unitCode}`;
  return renderDocument({ title: t("certificate.title"), reference, language }, (document) => {
    drawSummary(document, model);
    drawNamedValues(document, t("handover.steps.meters"), handover.meters, "reading");
    drawNamedValues(document, t("handover.steps.keys"), handover.keys, "count");
    drawSection(document, t("certificate.inspection"));
    for (const room of handover.rooms) drawRoom(document, t, room);
    drawDefects(document, model);
    drawSignatures(document, model);
  });
};
