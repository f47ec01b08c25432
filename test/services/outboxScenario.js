import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { createApi } from "../../services/ApiService.js";
import { createOutbox } from "../../services/OutboxService.js";
import { createFaultInjector } from "../support/faultInjector.js";
import { createPdf } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";

const PDF_BLOB = new Blob([await createPdf()]);

export const storeFile = (storage, name = "plan.pdf") => {
  const id = randomUUID();
  storage.files.set(id, PDF_BLOB);
  return { id, name, mime: "application/pdf" };
};

export const buildItem = (path, fields, files = []) => {
  const id = randomUUID();
  return { id, queueKey: path, path, body: { ...fields, id }, files, refreshPaths: [] };
};

export const buildCaseItem = (unit, title, files = []) =>
  buildItem("/cases", buildCaseInput(unit, { title, fileKeys: files.map(({ id }) => id) }), files);

/** Waits for one attempt at every queue, and for the removal of what was sent. */
export const drainOnce = async (outbox) => {
  await outbox.drainAll();
  await setImmediate();
};

/** The seeded scenario behind a fault injector, and `startOutbox(storage)` for its client. */
export const startOutboxScenario = async (t) => {
  const faults = createFaultInjector();
  const scenario = await startScenario(t, { adapters: { middleware: [faults.middleware] } });
  const { server, client } = scenario;
  const api = createApi({ baseUrl: server.url, token: client.token, getLanguage: () => "en" });
  const outboxes = [];
  t.after(() => outboxes.forEach((outbox) => outbox.stop()));

  const startOutbox = async (storage) => {
    const outbox = createOutbox({ api, storage, onSent() {}, describeError: ({ code }) => code });
    outboxes.push(outbox);
    await outbox.start();
    return outbox;
  };
  return { ...scenario, faults, startOutbox };
};
