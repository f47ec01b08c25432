import sharp from "sharp";
import { buildSignedWalk } from "../../dev/demo/handover.js";
import { splitIntoBatches } from "../../server/batching.js";

export const TWO_DEFECTS = [
  { roomIndex: 2, itemIndex: 2, note: "Damp mark behind the sink." },
  { roomIndex: 6, itemIndex: 1, note: "The trap drips." },
];

export const REFUSAL = { outcome: "refused", refusalReason: "There is no running water." };

/** The body of POST /handovers for the scenario's unit. `defects` is as in `buildSignedWalk`. */
export const buildHandoverInput = async (scenario, { defects, ...fields } = {}) => {
  const { server, manager, client, project, unit } = scenario;
  const checklist = await manager.getBody(`/projects/${project.id}/checklist`);
  return {
    ...buildSignedWalk(checklist, defects),
    unitId: unit.id,
    clientId: client.id,
    signedAt: server.clock.now(),
    ...fields,
  };
};

/** Submits a handover as the manager, and resolves to its detail once the certificate exists. */
export const completeHandover = async (scenario, fields) => {
  const { server, manager } = scenario;
  const { id } = await manager.postBody("/handovers", await buildHandoverInput(scenario, fields));
  await server.scheduler.runJob("handoverCertificates");
  return manager.getBody(`/handovers/${id}`);
};

const ITEMS_PER_ROOM = 10;

/** The `rooms` and `outcome` of a walk with one defect per entry of `fileKeyLists`. */
export const buildDefectiveRooms = (fileKeyLists) => ({
  outcome: "accepted_with_defects",
  rooms: splitIntoBatches(fileKeyLists, ITEMS_PER_ROOM).map((batch, index) => ({
    name: `Room ${index + 1}`,
    location: "other",
    items: batch.map((fileKeys) => ({
      name: "Wall",
      category: "paint",
      result: "defect",
      note: "Scuffed.",
      fileKeys,
    })),
  })),
});

/** Random noise, which compresses worse than any photograph. */
export const createNoiseJpeg = ({ width, height }) =>
  sharp({
    create: { width, height, channels: 3, noise: { type: "gaussian", mean: 128, sigma: 60 } },
  })
    .jpeg()
    .toBuffer();
