import assert from "node:assert/strict";
import { test } from "node:test";
import { buildSignedWalk } from "../../dev/demo/handover.js";
import { amendWalk, createWalk, findIncompleteStep, listWalkSteps } from "../../rules/handover.js";

const CHECKLIST = {
  rooms: [
    { name: "Kitchen", location: "kitchen", items: [{ name: "Sink", category: "plumbing" }] },
  ],
  meters: ["Water"],
  keys: ["Front door"],
};
const DEFECT = { roomIndex: 0, itemIndex: 0, note: "It drips." };
const NO_KEYS = [{ name: "Front door", count: 0 }];

const findIncompleteField = (fields, defects) =>
  findIncompleteStep({ ...buildSignedWalk(CHECKLIST, defects), ...fields })?.field ?? null;

test("a blank walk is incomplete at its first room", () => {
  assert.equal(findIncompleteStep(createWalk(CHECKLIST)).field, "rooms[0]");
});

test("a skipped room needs no results", () => {
  const [room] = createWalk(CHECKLIST).rooms;
  assert.equal(findIncompleteField({ rooms: [{ ...room, isSkipped: true }] }), null);
});

test("a defect needs a note", () => {
  assert.equal(findIncompleteField({}, [{ ...DEFECT, note: " " }]), "rooms[0]");
});

test("a meter reading is a number with a decimal point or comma", () => {
  const fields = ["12", "12.5", "12,5", "", "-1", "1.2.3"].map((reading) =>
    findIncompleteField({ meters: [{ name: "Water", reading }] }),
  );
  assert.deepEqual(fields, [null, null, null, "meters", "meters", "meters"]);
});

test("only an accepted home needs a key", () => {
  assert.equal(findIncompleteField({ keys: NO_KEYS }), "keys");
  assert.equal(
    findIncompleteField({ keys: NO_KEYS, outcome: "refused", refusalReason: "No water" }),
    null,
  );
});

test("the outcome must match the defects", () => {
  assert.equal(findIncompleteField({ outcome: "accepted" }, [DEFECT]), "outcome");
  assert.equal(findIncompleteField({ outcome: "accepted_with_defects" }), "outcome");
});

test("a refusal needs a reason", () => {
  assert.equal(findIncompleteField({ outcome: "refused" }), "outcome");
});

test("a single tap is not a signature", () => {
  assert.equal(findIncompleteField({ staffSignature: "M10 10L10 10" }), "staffSignature");
});

test("amending a signed walk clears both signatures", () => {
  const walk = amendWalk(buildSignedWalk(CHECKLIST), { keys: NO_KEYS });
  assert.deepEqual([walk.clientSignature, walk.staffSignature], ["", ""]);
});

test("a checklist without meters has no meters step", () => {
  const names = listWalkSteps(createWalk({ ...CHECKLIST, meters: [] })).map((step) => step.name);
  assert.deepEqual(names, ["room", "keys", "outcome", "clientSignature", "staffSignature"]);
});
