import { randomInt, randomUUID } from "node:crypto";
import { createJpeg, createPdf } from "../support/sampleFiles.js";
import { buildCaseInput } from "../support/scenario.js";
import { bookSlot } from "../support/slots.js";

const MAX_LOAD_DURATION_MS = 30_000;
// Keeps each user under the server's request rate limit on a machine of any speed.
const MAX_ITERATIONS_PER_WRITER = 300;
const SAMPLE_FILES = [await createJpeg({ width: 64, height: 48 }), await createPdf()];

const pickRandom = (items) => items[randomInt(items.length)];

/** The writes that the server answered with 2xx. `files` maps each key to its content. */
export const createAcknowledgements = () => ({
  cases: [],
  messages: [],
  bookings: [],
  cancellations: [],
  files: new Map(),
});

const createWriters = ({ client, neighbor, representative }, scenario, acknowledged) => {
  const uploadFile = async () => {
    const content = Buffer.concat([pickRandom(SAMPLE_FILES), Buffer.from(randomUUID())]);
    const fileKey = await client.uploadFile(content, "evidence");
    acknowledged.files.set(fileKey, content);
    return fileKey;
  };
  const createCase = async (type, fileKeys) =>
    acknowledged.cases.push(
      await client.postBody("/cases", buildCaseInput(scenario.unit, { type, fileKeys })),
    );
  const sendMessage = async (user) =>
    acknowledged.messages.push(await user.postBody(scenario.messagesPath, { text: randomUUID() }));
  const replaceBooking = async (user) => {
    for (const { id } of await user.getItems("/appointments?status=booked")) {
      acknowledged.cancellations.push(await user.postBody(`/appointments/${id}/cancel`, {}));
    }
    acknowledged.bookings.push(await bookSlot(user, pickRandom(scenario.slots)));
  };

  return [
    async () => createCase("technical", [await uploadFile()]),
    () => createCase(pickRandom(["technical", "request"]), []),
    () => sendMessage(client),
    () => sendMessage(representative),
    () => replaceBooking(client),
    () => replaceBooking(neighbor),
  ];
};

/**
 * Runs `task` while six concurrent writers send cases, files, messages and bookings to `server`.
 * Each writer succeeds once before `task` starts, and stops when its connection is lost.
 */
export const runUnderWriteLoad = async (server, scenario, acknowledged, task) => {
  const writers = createWriters(server, scenario, acknowledged);
  await Promise.all(writers.map((write) => write()));

  const timeoutSignal = AbortSignal.timeout(MAX_LOAD_DURATION_MS);
  let isTaskFinished = false;
  const repeatWrite = async (write) => {
    try {
      for (let count = 0; count < MAX_ITERATIONS_PER_WRITER; count += 1) {
        if (isTaskFinished || timeoutSignal.aborted) return;
        await write();
      }
    } catch (error) {
      // fetch reports a lost connection as a TypeError whose cause is the socket error.
      if (!(error instanceof TypeError && error.cause)) throw error;
    }
  };
  await Promise.all([...writers.map(repeatWrite), task().finally(() => (isTaskFinished = true))]);
};
