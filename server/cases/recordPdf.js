import { describeCaseEvent } from "../../rules/caseEvents.js";
import { isCaseOverdue } from "../../rules/cases.js";
import { getFileKind } from "../../rules/files.js";
import { getDateFormatters } from "../dateFormats.js";
import { getTranslator } from "../i18n.js";
import { drawEntry, drawFields, drawSection, measureEntryStart } from "../pdf/blocks.js";
import { renderDocument } from "../pdf/document.js";
import { loadEntryPhotos } from "../pdf/photos.js";
import { drawText } from "../pdf/text.js";
import { GAP } from "../pdf/theme.js";

const joinLines = (...lines) => lines.filter(Boolean).join("\n");

const describeDeadlineResult = ({ t, caseRecord, now }) => {
  const { resolvedAt, dueAt } = caseRecord;
  if (isCaseOverdue(caseRecord, now)) return t("caseRecord.overdue");
  if (!resolvedAt) return null;
  return t(resolvedAt > dueAt ? "caseRecord.resolvedLate" : "caseRecord.resolvedOnTime");
};

/** Names the videos and PDFs among `attachments`, which a page cannot show. */
const describeOtherFiles = (t, attachments) => {
  const names = attachments
    .filter(({ mime }) => getFileKind(mime) !== "image")
    .map(({ name }) => name);
  return names.length > 0 ? t("caseRecord.otherFiles", { names: names.join(", ") }) : null;
};

const drawSummary = (document, model) => {
  const { t, format, caseRecord, now, timeZone } = model;
  const { type, urgent, location, category, resolvedAt, rating } = caseRecord;
  drawText(document, "section", caseRecord.number);
  drawText(document, "title", caseRecord.title);
  drawText(
    document,
    "meta",
    t("caseRecord.generated", { date: format.formatInstant(now), timeZone }),
  );
  document.y += GAP;
  drawFields(document, [
    { label: t("common.status"), value: t(`caseStatuses.${caseRecord.status}`) },
    {
      label: t("common.type"),
      value: joinLines(t(`caseTypes.${type}`), urgent && t("caseRecord.urgent")),
    },
    { label: t("caseRecord.unit"), value: `${caseRecord.unitCode} · ${caseRecord.projectName}` },
    { label: t("cases.client"), value: caseRecord.clientName },
    { label: t("caseRecord.assignee"), value: caseRecord.assigneeName },
    { label: t("cases.location"), value: location && t(`caseLocations.${location}`) },
    { label: t("cases.category"), value: category && t(`caseCategories.${category}`) },
    { label: t("caseRecord.opened"), value: format.formatInstant(caseRecord.createdAt) },
    {
      label: t("caseRecord.deadline"),
      value: joinLines(format.formatInstant(caseRecord.dueAt), describeDeadlineResult(model)),
    },
    { label: t("caseRecord.resolved"), value: resolvedAt && format.formatInstant(resolvedAt) },
    { label: t("caseRecord.rating"), value: rating && t("caseRecord.ratingValue", { rating }) },
  ]);
};

const drawDescription = (document, { t, caseRecord: { description, attachments, photos } }) => {
  const entry = { text: joinLines(description, describeOtherFiles(t, attachments)), photos };
  drawSection(document, t("cases.description"), measureEntryStart(entry));
  drawEntry(document, entry);
};

const drawWarranty = (document, { t, format, caseRecord }) => {
  const { type, warrantyStanding, warrantyComponent, warrantyEndDate } = caseRecord;
  if (!warrantyStanding && type !== "technical") return;
  drawSection(document, t("caseRecord.warranty"));
  if (!warrantyStanding) {
    drawEntry(document, { text: t("caseRecord.noWarranty") });
    return;
  }
  drawFields(document, [
    { label: t("caseRecord.component"), value: warrantyComponent },
    { label: t("caseRecord.standing"), value: t(`warrantyStandings.${warrantyStanding}`) },
    { label: t("caseRecord.coverEnd"), value: format.formatCalendarDate(warrantyEndDate) },
  ]);
};

const drawVisits = (document, { t, format, visits }) => {
  if (visits.length === 0) return;
  drawSection(document, t("caseRecord.visits"));
  for (const { date, startTime, endTime, status } of visits) {
    drawEntry(document, {
      title: `${format.formatCalendarDate(date)}, ${startTime} – ${endTime}`,
      detail: t(`appointmentStatuses.${status}`),
    });
  }
};

const drawTimeline = (document, { t, format, events }) => {
  drawSection(document, t("cases.timeline"));
  for (const event of events) {
    drawEntry(document, {
      title: describeCaseEvent(t, event),
      detail: `${format.formatInstant(event.at)} · ${event.authorName}`,
      text: joinLines(event.text, describeOtherFiles(t, event.attachments)),
      photos: event.photos,
    });
  }
};

/** A worker task that resolves to the bytes of a case's record. */
export const renderCaseRecord = async (_db, { language, ...input }) => {
  const t = getTranslator(language);
  const format = getDateFormatters(language, input.timeZone);
  const [caseRecord, ...events] = await loadEntryPhotos([input.caseRecord, ...input.events]);
  const model = { ...input, t, format, caseRecord, events };
  const reference = `${caseRecord.number} · ${caseRecord.projectName}`;
  return renderDocument({ title: t("caseRecord.title"), reference, language }, (document) => {
    drawSummary(document, model);
    drawDescription(document, model);
    drawWarranty(document, model);
    drawVisits(document, model);
    drawTimeline(document, model);
  });
};
