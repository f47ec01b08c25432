import { HOUR_MS } from "../../rules/time.js";
import { getZonedInstant } from "../../server/timeZones.js";
import { seedPastCases } from "./history.js";
import { drawDefectPicture } from "./pictures.js";
import { findWarrantyItemId } from "./warranties.js";

const STATUS_SEQUENCE = ["in_review", "in_progress", "resolved", "closed"];
const UNREAD_FROM_DAY = -3;
const STEP_HOURS = { in_review: 1.7, in_progress: 17.4, resolved: 52.3, closed: 22.6 };

/** Oldest first. `day` is relative to today. `reply` is the comment on the last status change. */
const DEMO_CASES = {
  door: {
    unit: "T1-302",
    day: -130,
    status: "closed",
    type: "technical",
    location: "bedroom",
    category: "carpentry",
    title: "Wardrobe door rubs on the frame",
    description: "It has to be lifted to close.",
    reply: "Hinges adjusted.",
  },
  tap: {
    unit: "T1-101",
    day: -75,
    status: "closed",
    type: "technical",
    location: "kitchen",
    category: "plumbing",
    title: "Kitchen drain is dripping",
    description: "A slow drip at the joint under the sink.",
    pictures: ["leak"],
    reply: "Seal replaced.",
  },
  trap: {
    unit: "T1-804",
    day: -44,
    status: "closed",
    type: "technical",
    location: "kitchen",
    category: "plumbing",
    title: "Sink trap came loose",
    description: "Water runs into the cabinet when the sink drains.",
    reply: "Trap refitted.",
  },
  plan: {
    unit: "T2-804",
    day: -24,
    status: "closed",
    type: "request",
    title: "Floor plan with measurements",
    description: "We would like to order the kitchen furniture early.",
    reply: "Sent to you in the chat.",
  },
  noise: {
    unit: "T1-101",
    day: -16,
    status: "in_review",
    type: "complaint",
    title: "Noise from the pump room",
    description: "The pumps start at 5 in the morning and wake us up.",
  },
  bicycles: {
    unit: "T1-302",
    day: -9,
    status: "in_review",
    type: "recommendation",
    title: "Bicycle racks by the lobby",
    description: "Several neighbours lock their bicycles to the railing.",
  },
  window: {
    unit: "T1-804",
    day: -7,
    status: "in_progress",
    type: "technical",
    location: "bedroom",
    category: "windows",
    title: "Bedroom window will not close",
    description: "The handle turns but the latch does not catch.",
    reply: "A new latch is on order.",
  },
  tile: {
    unit: "T1-302",
    day: -6,
    status: "resolved",
    type: "technical",
    location: "bathroom",
    category: "flooring",
    title: "Cracked tile by the shower",
    description: "The crack has grown since last month.",
    pictures: ["crack"],
    reply: "The tile is replaced. Keep it dry for a day.",
  },
  heater: {
    unit: "T1-705",
    day: -5,
    status: "open",
    type: "technical",
    location: "bathroom",
    category: "gas",
    title: "No hot water in the shower",
    description: "The heater lights and then goes out.",
  },
  parking: {
    unit: "T1-302",
    day: -4,
    status: "in_review",
    type: "request",
    title: "Second parking access card",
    description: "We need one more card for the garage gate.",
  },
  sockets: {
    unit: "T2-804",
    day: -3,
    status: "in_review",
    type: "request",
    title: "Extra sockets in the study",
    description: "Could two sockets be added before the walls are plastered?",
    reply: "We are checking with the electrical contractor.",
  },
  leak: {
    unit: "T1-302",
    day: -2,
    status: "in_progress",
    type: "technical",
    location: "kitchen",
    category: "plumbing",
    title: "Leak under the kitchen sink",
    description: "The cabinet floor is wet every morning, even with the tap closed.",
    pictures: ["leak", "stain"],
    reply: "The plumber will replace the trap.",
  },
};

export const seedCases = async (demo) => {
  const now = demo.context.clock.now();
  for (const [key, { unit, day, status, reply, pictures = [], ...fields }] of Object.entries(
    DEMO_CASES,
  )) {
    const { id: unitId } = demo.units[unit];
    const client = demo.getOwner(unit);
    const openedAt = getZonedInstant(demo.getDate(day), "15:10", demo.timeZone);
    await seedPastCases(demo, openedAt);
    demo.context.clock.setInstant(openedAt);
    const fileKeys = await Promise.all(
      pictures.map(async (defect) =>
        client.uploadFile(await drawDefectPicture(defect), `${defect}.jpg`),
      ),
    );
    const warrantyItemId = await findWarrantyItemId(client, unitId, fields.category);
    const caseRecord = await client.postBody("/cases", {
      ...fields,
      unitId,
      warrantyItemId,
      fileKeys,
    });
    demo.cases[key] = caseRecord;

    for (const nextStatus of STATUS_SEQUENCE.slice(0, STATUS_SEQUENCE.indexOf(status) + 1)) {
      demo.context.clock.advanceBy(STEP_HOURS[nextStatus] * HOUR_MS);
      await demo.users.representative.postBody(`/cases/${caseRecord.id}/status`, {
        status: nextStatus,
        text: nextStatus === status ? reply : null,
      });
    }
    if (day < UNREAD_FROM_DAY) await demo.markAllRead();
  }
  await seedPastCases(demo, now);
};
