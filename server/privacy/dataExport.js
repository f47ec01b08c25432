import { createReadStream } from "node:fs";
import { Readable } from "node:stream";
import { findUser } from "../admin/userStore.js";
import { APPOINTMENT_REACH, findAppointment } from "../appointments/store.js";
import { listCaseEvents } from "../cases/eventStore.js";
import { CASE_REACH, findCase } from "../cases/store.js";
import { findMessage, MESSAGE_REACH } from "../chat/messageStore.js";
import { listAttachments } from "../files/store.js";
import { findHandover, findHandoverContent, HANDOVER_REACH } from "../handover/store.js";
import { listOwnNotifications, listReadableIds, listUploadedFiles } from "./exportStore.js";
import { generateZip } from "./zip.js";

// With the key prefix, a name of three-byte characters stays under the usual limit of 255 bytes.
const MAX_FILENAME_LENGTH = 70;

const collectRecords = (db, actor) => {
  const listIds = (reach) => listReadableIds(db, actor, reach);
  return {
    profile: findUser(db, actor.id),
    cases: listIds(CASE_REACH).map((id) => ({
      ...findCase(db, id),
      attachments: listAttachments(db, "case", id),
      events: listCaseEvents(db, id, { includeInternal: false }),
    })),
    appointments: listIds(APPOINTMENT_REACH).map((id) => findAppointment(db, id)),
    handovers: listIds(HANDOVER_REACH).map((id) => ({
      ...findHandover(db, id),
      ...findHandoverContent(db, id),
    })),
    messages: listIds(MESSAGE_REACH).map((id) => findMessage(db, id)),
    notifications: listOwnNotifications(db, actor.id),
  };
};

const buildArchivePath = ({ fileKey, name }) =>
  `files/${fileKey}-${name.slice(-MAX_FILENAME_LENGTH).replace(/[^\p{L}\p{N}.-]+/gu, "_")}`;

/** Lists, once each, the files that `actor` uploaded and those attached to `records`. */
const collectFiles = (db, actor, { cases, messages, handovers }) => {
  const files = [
    ...listUploadedFiles(db, actor.id),
    ...cases.flatMap((record) => [record, ...record.events]).flatMap((owner) => owner.attachments),
    ...messages.map((message) => message.attachment),
    ...handovers.map((handover) => handover.certificate),
  ].filter(Boolean);
  const namesByKey = new Map(files.map(({ fileKey, name }) => [fileKey, name]));
  return [...namesByKey].map(([fileKey, name]) => ({
    fileKey,
    name,
    path: buildArchivePath({ fileKey, name }),
  }));
};

/** Returns the chunks of a ZIP archive with `data.json` and the files of the client `actor`. */
export const generateDataArchive = ({ db, fileStore, clock }, actor) => {
  const records = collectRecords(db, actor);
  const files = collectFiles(db, actor, records);
  const json = JSON.stringify({ exportedAt: clock.now(), ...records, files }, null, 2);
  return generateZip([
    { path: "data.json", openStream: () => Readable.from(Buffer.from(json)) },
    ...files.map(({ fileKey, path }) => ({
      path,
      openStream: () => createReadStream(fileStore.getPath(fileKey)),
    })),
  ]);
};
