import { DAY_MS } from "../../rules/time.js";
import { getZonedInstant } from "../../server/timeZones.js";
import { drawDefectPicture } from "./pictures.js";
import { drawSignaturePath } from "./signatures.js";

const METER_READINGS = ["3.2", "41", "0.8"];
const REPAIR_STATUSES = ["in_review", "in_progress", "resolved", "closed"];

const DEMO_DEFECTS = [
  {
    roomIndex: 1,
    itemIndex: 0,
    picture: "stain",
    note: "Paint is patchy beside the balcony door.",
  },
  { roomIndex: 2, itemIndex: 2, picture: "crack", note: "Two tiles are cracked above the hob." },
  { roomIndex: 6, itemIndex: 1, picture: "leak", note: "The trap drips when the basin drains." },
];

/**
 * A signed walk of `checklist` in which every item is OK except `defects`, each
 * `{roomIndex, itemIndex, note, fileKeys?}`.
 */
export const buildSignedWalk = (checklist, defects = []) => {
  const rooms = checklist.rooms.map((room) => ({
    ...room,
    items: room.items.map((item) => ({ ...item, result: "ok" })),
  }));
  for (const { roomIndex, itemIndex, note, fileKeys } of defects) {
    Object.assign(rooms[roomIndex].items[itemIndex], { result: "defect", note, fileKeys });
  }
  return {
    rooms,
    meters: checklist.meters.map((name, index) => ({ name, reading: METER_READINGS[index] })),
    keys: checklist.keys.map((name) => ({ name, count: 2 })),
    outcome: defects.length > 0 ? "accepted_with_defects" : "accepted",
    clientSignature: drawSignaturePath(7),
    staffSignature: drawSignaturePath(5),
  };
};

/** Hands T1-302 over on its delivery date, and repairs the defects found. */
export const seedHandover = async (demo) => {
  const { clock, scheduler } = demo.context;
  const { manager } = demo.users;
  const unit = demo.units["T1-302"];
  clock.setInstant(getZonedInstant(unit.deliveredAt, "10:40", demo.timeZone));

  const defects = await Promise.all(
    DEMO_DEFECTS.map(async ({ picture, ...defect }) => ({
      ...defect,
      fileKeys: [await manager.uploadFile(await drawDefectPicture(picture), `${picture}.jpg`)],
    })),
  );
  const checklist = await manager.getBody(`/projects/${unit.projectId}/checklist`);
  const { id } = await manager.postBody("/handovers", {
    ...buildSignedWalk(checklist, defects),
    unitId: unit.id,
    clientId: unit.ownerIds[0],
    signedAt: clock.now(),
  });
  await scheduler.runJob("handoverCertificates");
  demo.handover = await manager.getBody(`/handovers/${id}`);

  for (const status of REPAIR_STATUSES) {
    clock.advanceBy(DAY_MS);
    await Promise.all(
      demo.handover.cases.map((defect) =>
        manager.postBody(`/cases/${defect.id}/status`, { status }),
      ),
    );
  }
  await demo.markAllRead();
};
