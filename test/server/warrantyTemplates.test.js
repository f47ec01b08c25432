import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { insertUnit, updateUnitDeliveryDate } from "../../server/projects/unitStore.js";
import { startScenario } from "../support/scenario.js";

const INITIAL_COVER = ["Finishes 2027-03-01", "Structure 2036-03-01"];

/** A template of two components, and a unit delivered on 1 March 2026. */
const startWithDeliveredUnit = async (t) => {
  const scenario = await startScenario(t);
  const { admin, manager, project, unit } = scenario;
  const templatePath = `/projects/${project.id}/warranty-template`;
  const { id } = await manager.postBody(templatePath, { component: "Finishes", months: 12 });
  await manager.postBody(templatePath, { component: "Structure", months: 120 });

  const setDeliveryDate = (deliveredAt) => admin.patchBody(`/units/${unit.id}`, { deliveredAt });
  const listItems = () => manager.getItems(`/warranties?unitId=${unit.id}`);
  await setDeliveryDate("2026-03-01");
  const [finishes] = await listItems();

  return {
    ...scenario,
    templatePath,
    templateFinishesPath: `${templatePath}/${id}`,
    unitFinishesPath: `/warranties/${finishes.id}`,
    setDeliveryDate,
    applyTemplate: () => manager.postBody(`${templatePath}/apply`),
    listCover: async () => (await listItems()).map((item) => `${item.component} ${item.endDate}`),
  };
};

describe("a delivery date", () => {
  test("it creates the template's items once", async (t) => {
    const { setDeliveryDate, listCover } = await startWithDeliveredUnit(t);
    await setDeliveryDate("2026-03-01");
    assert.deepEqual(await listCover(), INITIAL_COVER);
  });

  test("a correction moves only the items that nobody edited", async (t) => {
    const { manager, unitFinishesPath, setDeliveryDate, listCover } =
      await startWithDeliveredUnit(t);
    await manager.patchBody(unitFinishesPath, { component: "Paint" });
    await setDeliveryDate("2026-04-15");
    assert.deepEqual(await listCover(), ["Paint 2027-03-01", "Structure 2036-04-15"]);
  });

  test("saving an item unchanged does not count as an edit", async (t) => {
    const { manager, unitFinishesPath } = await startWithDeliveredUnit(t);
    assert.equal((await manager.patchBody(unitFinishesPath, { months: 12 })).followsTemplate, true);
  });

  test("a correction does not restore a deleted item", async (t) => {
    const { manager, unitFinishesPath, setDeliveryDate, listCover } =
      await startWithDeliveredUnit(t);
    await manager.delete(unitFinishesPath);
    await setDeliveryDate("2026-04-15");
    assert.deepEqual(await listCover(), ["Structure 2036-04-15"]);
  });

  test("clearing it removes the unedited items", async (t) => {
    const { setDeliveryDate, listCover } = await startWithDeliveredUnit(t);
    await setDeliveryDate(null);
    assert.deepEqual(await listCover(), []);
  });
});

describe("applying a template", () => {
  test("it changes nothing on a unit that is up to date", async (t) => {
    const { applyTemplate } = await startWithDeliveredUnit(t);
    assert.deepEqual(await applyTemplate(), { changedUnits: 0 });
  });

  test("a template change reaches delivered units only once it is applied", async (t) => {
    const { manager, templateFinishesPath, applyTemplate, listCover } =
      await startWithDeliveredUnit(t);
    await manager.patchBody(templateFinishesPath, { months: 18 });
    assert.deepEqual(await listCover(), INITIAL_COVER);
    await applyTemplate();
    assert.deepEqual(await listCover(), ["Finishes 2027-09-01", "Structure 2036-03-01"]);
  });

  test("it removes the unedited items of a deleted component", async (t) => {
    const { manager, templateFinishesPath, applyTemplate, listCover } =
      await startWithDeliveredUnit(t);
    await manager.delete(templateFinishesPath);
    await applyTemplate();
    assert.deepEqual(await listCover(), ["Structure 2036-03-01"]);
  });

  test("it skips a component that staff already added to the unit", async (t) => {
    const { manager, unit, templatePath, applyTemplate, listCover } =
      await startWithDeliveredUnit(t);
    await manager.postBody("/warranties", {
      unitId: unit.id,
      component: "roof",
      months: 1,
      startDate: "2026-03-01",
    });
    await manager.postBody(templatePath, { component: "Roof", months: 60 });
    await applyTemplate();
    assert.deepEqual(await listCover(), [...INITIAL_COVER, "roof 2026-04-01"]);
  });

  test("it reaches every delivered unit across several batches", async (t) => {
    const {
      server: { db },
      project,
      applyTemplate,
    } = await startWithDeliveredUnit(t);
    await db.write(() => {
      for (let index = 0; index < 250; index += 1) {
        const unitId = insertUnit(db, { projectId: project.id, code: `A-${index}` });
        updateUnitDeliveryDate(db, unitId, "2026-01-31");
      }
    });
    assert.deepEqual(await applyTemplate(), { changedUnits: 250 });
  });
});

describe("editing a template", () => {
  test("a duplicate component is a conflict", async (t) => {
    const { manager, templatePath } = await startWithDeliveredUnit(t);
    assert.equal(
      (await manager.post(templatePath, { component: "FINISHES", months: 3 })).status,
      409,
    );
  });

  test("the standard list is added once", async (t) => {
    const { admin, project } = await startScenario(t);
    const standardPath = `/projects/${project.id}/warranty-template/standard`;
    await admin.postBody(standardPath);
    assert.equal((await admin.postBody(standardPath)).items.length, 5);
  });

  test("representing one client of the project does not reach its template", async (t) => {
    const { representative, templatePath, templateFinishesPath } = await startWithDeliveredUnit(t);
    assert.equal((await representative.delete(templateFinishesPath)).status, 404);
    assert.equal((await representative.post(`${templatePath}/apply`)).status, 404);
  });
});
