import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import fc from "fast-check";
import { SURNAMES, WORDS } from "../../bench/data/text.js";
import { findUser, listUserIds, listUsers, updateUser } from "../../server/admin/userStore.js";
import { listCasesAsJson } from "../../server/cases/store.js";
import { insertConversation, listConversations } from "../../server/chat/conversationStore.js";
import { createId } from "../../server/db/ids.js";
import { replaceProjectManagers } from "../../server/projects/projectStore.js";
import { insertOwnership, listUnits } from "../../server/projects/unitStore.js";
import { recordPlanSteps } from "../support/queryPlans.js";
import { collectItems, createSeededDatabase } from "../support/seededDatabase.js";

const NOW = "2027-03-10T15:00:00.000Z";
const PAGE_SIZE = 20;
const PAGE_COUNT = 3;
const OTHER_TERMS = ["a", "MAR", "garcia", "Ximena", "T2-1", "CTG-2025", "zzz", '"', "OR", "le*"];

const queryArbitrary = fc
  .array(fc.oneof(...[WORDS, SURNAMES, OTHER_TERMS].map((terms) => fc.constantFrom(...terms))), {
    minLength: 1,
    maxLength: 2,
  })
  .map((terms) => terms.join(" "));

// An oracle for the data's Latin text, which shares no code with the server.
const simplifyText = (text) =>
  text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase().replace(/\W+/g, " ").trim();

const createMatcher = (q) => {
  const terms = q.split(" ").map(simplifyText).filter(Boolean);
  const patterns = terms.map((term) => new RegExp(`\\b${term}`));
  return (text) => patterns.length > 0 && patterns.every((pattern) => pattern.test(text));
};

const listCases = (db, actor, query) => JSON.parse(listCasesAsJson(db, actor, query));
const getIds = (items) => items.map((item) => item.id);

// Every list is longer than the scan budget, so sparse matches come from the index.
describe("search", () => {
  const { db, actors, homes } = createSeededDatabase({ unitCounts: [550, 50], now: NOW });
  for (const { clientId } of homes) {
    const staffId = actors.manager.id;
    insertConversation(db, { id: createId(), clientId, staffId, creatorId: staffId });
  }
  after(() => db.close());

  const getCaseText = (item) =>
    [item.number, item.unitCode, item.clientName, item.title, item.description].join(" ");
  const lists = {
    cases: { list: listCases, getText: getCaseText, filter: { type: "complaint" } },
    queue: { list: listCases, getText: getCaseText, filter: { active: true, sort: "due" } },
    users: { list: listUsers, getText: (user) => `${user.fullName} ${user.email}` },
    units: { list: listUnits, getText: (unit) => unit.owners[0].fullName },
    conversations: { list: listConversations, getText: ({ contact }) => contact.fullName },
  };

  for (const [name, { list, getText, filter }] of Object.entries(lists)) {
    test(`of ${name} returns the matching rows of the unsearched list, in its order`, () => {
      for (const actor of Object.values(actors)) {
        const createPager = (query) => (cursor) => list(db, actor, { ...filter, ...query, cursor });
        const rows = collectItems(createPager({ limit: 200 })).map((item) => ({
          ...item,
          text: simplifyText(getText(item)),
        }));
        const property = fc.property(queryArbitrary, (q) => {
          const matchesText = createMatcher(q);
          const expectedRows = rows.filter(
            ({ text, code }) => matchesText(text) || code?.includes(q),
          );

          assert.deepEqual(
            getIds(collectItems(createPager({ q, limit: PAGE_SIZE }), PAGE_COUNT)),
            getIds(expectedRows.slice(0, PAGE_SIZE * PAGE_COUNT)),
          );
        });
        const examples = OTHER_TERMS.map((term) => [term]);
        fc.assert(property, { seed: 1, numRuns: 40, examples });
      }
    });
  }

  test("of user ids agrees with the pages", () => {
    const { manager } = actors;
    const users = collectItems((cursor) => listUsers(db, manager, { q: "Muñoz", cursor }));

    assert.notEqual(users.length, 0);
    assert.deepEqual(listUserIds(db, manager, { q: "munoz" }).sort(), getIds(users).sort());
  });

  const listSearchSteps = (testContext, q) =>
    recordPlanSteps(testContext, db, () => listCases(db, actors.manager, { q }));

  for (const [q, usesIndex] of [
    ["leak", false],
    ["zzz", true],
    ["CTG-42", true],
  ]) {
    test(`for "${q}" ${usesIndex ? "reads" : "does not read"} the FTS5 index`, async (t) => {
      const steps = await listSearchSteps(t, q);

      assert.equal(
        steps.some((step) => step.startsWith("SCAN caseSearch")),
        usesIndex,
      );
    });
  }

  test("with many distant matches does not seek once per match", async (t) => {
    const steps = await listSearchSteps(t, "CTG-2025");

    assert.ok(steps.some((step) => step.startsWith("SCAN caseSearch")));
    assert.deepEqual(
      steps.filter((step) => step.includes("AND rowid=?")),
      [],
    );
  });
});

test("the scan and the index agree on text in any script", () => {
  const { db, actors } = createSeededDatabase({ unitCounts: [1], now: NOW });
  const unit = fc.oneof(
    fc.constantFrom(...'aÁß İΣςй漢字कि٣-"*:{ '),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  );
  const property = fc.property(fc.string({ unit, minLength: 3 }), fc.nat(2), (fullName, start) => {
    const q = [...fullName].slice(start, start + 3).join("");
    updateUser(db, { ...findUser(db, actors.client.id), fullName });

    // A list this short is always scanned, and its ids always come from the index.
    assert.deepEqual(
      getIds(listUsers(db, actors.administrator, { q }).items).sort(),
      listUserIds(db, actors.administrator, { q }).sort(),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

describe("a manager's clients", () => {
  const seedClients = () => createSeededDatabase({ unitCounts: [20, 20], now: NOW });
  const listClientIds = (db, actor) =>
    getIds(collectItems((cursor) => listUsers(db, actor, { isStaff: false, limit: 3, cursor })));

  test("of two projects are each listed once, in name order", () => {
    const { db, actors, projects, homes } = seedClients();
    replaceProjectManagers(db, projects[1].id, [actors.manager.id]);
    for (const { unitId } of homes.slice(1)) {
      insertOwnership(db, { unitId, userId: homes[0].clientId });
    }

    assert.deepEqual(listClientIds(db, actors.manager), listClientIds(db, actors.administrator));
  });

  test("change order with a rename", () => {
    const { db, actors } = seedClients();
    const lastId = listClientIds(db, actors.manager).at(-1);

    updateUser(db, { ...findUser(db, lastId), fullName: "Aarón Abad" });

    assert.equal(listClientIds(db, actors.manager).indexOf(lastId), 0);
  });
});
