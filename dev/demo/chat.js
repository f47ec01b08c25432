import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { MINUTE_MS } from "../../rules/time.js";
import { drawDefectPicture } from "./pictures.js";

const MESSAGE_INTERVAL_MS = 4 * MINUTE_MS;

const ROOMS = [
  { name: "Living room", x: 72, y: 130, width: 280, height: 200 },
  { name: "Kitchen", x: 352, y: 130, width: 170, height: 200 },
  { name: "Bedroom 1", x: 72, y: 330, width: 180, height: 170 },
  { name: "Bathroom", x: 252, y: 330, width: 100, height: 170 },
  { name: "Bedroom 2", x: 352, y: 330, width: 170, height: 170 },
];

const drawFloorPlan = () => {
  const document = new PDFDocument({ size: "A4" });
  document.fontSize(20).text("Floor plan T2-804").fontSize(12).lineWidth(3);
  for (const { name, x, y, width, height } of ROOMS) {
    document.rect(x, y, width, height).stroke();
    document.text(name, x, y + height / 2, { width, align: "center" });
  }
  document.end();
  return buffer(document);
};

export const readSiteVideo = () => readFile(new URL("brickwork.mp4", import.meta.url));

const UPLOAD_FIELDS = {
  "Brickwork.mp4": {
    poster: await readFile(new URL("brickwork.jpg", import.meta.url), "base64"),
    durationSeconds: 4,
  },
};

const FILE_BUILDERS = {
  "Brickwork.mp4": readSiteVideo,
  "Floor plan T2-804.pdf": drawFloorPlan,
  "Sink.jpg": () => drawDefectPicture("leak"),
};

/** Oldest first. Each participant reads before writing, so only an unanswered message is unread. */
const EXCHANGES = [
  {
    pair: ["sofia", "admin"],
    day: -6,
    messages: [
      { from: "admin", text: "Hello Sofía, we have updated the e-mail address on your account." },
      { from: "sofia", text: "It works, thank you." },
    ],
  },
  {
    pair: ["buyer", "manager"],
    day: -3,
    messages: [
      {
        from: "buyer",
        text: "Hello Paula, could you send me the floor plan? I am measuring for furniture.",
      },
      { from: "manager", text: "Of course, here it is.", fileName: "Floor plan T2-804.pdf" },
    ],
  },
  {
    pair: ["owner", "representative"],
    day: -1,
    time: "08:35",
    messages: [
      { from: "owner", text: "It is still dripping this morning.", fileName: "Sink.jpg" },
      {
        from: "representative",
        text: "Thank you, Daniel. Please close the valve under the sink until the plumber comes.",
      },
    ],
  },
  {
    pair: ["tomas", "representative"],
    day: -1,
    time: "14:05",
    messages: [{ from: "tomas", text: "What should I bring to the handover?" }],
  },
  {
    pair: ["valeria", "manager"],
    day: -1,
    time: "15:30",
    messages: [{ from: "valeria", text: "Can I still choose the kitchen worktop?" }],
  },
  {
    pair: ["buyer", "manager"],
    day: -1,
    time: "16:45",
    messages: [
      { from: "buyer", text: "Has the brickwork reached the eighth floor?" },
      { from: "manager", text: "Next month. This is how it will go up." },
      { from: "manager", fileName: "Brickwork.mp4" },
    ],
  },
];

/** Sets `demo.conversations`, by the client's key. */
export const seedChat = async (demo) => {
  const { users, context } = demo;
  demo.conversations = {};
  for (const { pair, day, time, messages } of EXCHANGES) {
    const [clientKey, staffKey] = pair;
    demo.setDay(day, time);
    const conversation = await users[staffKey].postBody("/conversations", {
      withUserId: users[clientKey].id,
    });
    demo.conversations[clientKey] = conversation;
    for (const { from, text, fileName } of messages) {
      const sender = users[from];
      const fileKey =
        fileName &&
        (await sender.uploadFile(
          await FILE_BUILDERS[fileName](),
          fileName,
          UPLOAD_FIELDS[fileName],
        ));
      await sender.postBody(`/conversations/${conversation.id}/read`);
      await sender.postBody(`/conversations/${conversation.id}/messages`, { text, fileKey });
      context.clock.advanceBy(MESSAGE_INTERVAL_MS);
    }
  }
};
