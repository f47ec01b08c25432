import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { addDuration, DAY_MS } from "../../rules/time.js";
import { startRestoredApp } from "../support/restoredApp.js";
import { buildCaseInput, resolveCase, startScenario } from "../support/scenario.js";
import { bookSlot, createSlots } from "../support/slots.js";

const runRemindersAt = ({ clock, scheduler }, instant) => {
  clock.setInstant(instant);
  return scheduler.runJob("sendReminders");
};

const listReminders = async (user, event) =>
  (await user.getItems("/notifications?limit=200")).filter((item) => item.event === event);

const listTitles = async (user, event) =>
  (await listReminders(user, event)).map(({ title }) => title);

describe("case reminders", () => {
  const startWithCase = async (t) => {
    const scenario = await startScenario(t);
    const { id, dueAt } = await scenario.client.postBody("/cases", buildCaseInput(scenario.unit));
    return { ...scenario, caseId: id, dueAt, overdueAt: addDuration(dueAt, 1) };
  };

  test("due soon is sent from one day before the deadline", async (t) => {
    const { server, representative, dueAt } = await startWithCase(t);
    await runRemindersAt(server, addDuration(dueAt, -DAY_MS - 1));
    assert.deepEqual(await listTitles(representative, "case.due_soon"), []);
    await runRemindersAt(server, addDuration(dueAt, -DAY_MS));
    assert.deepEqual(await listTitles(representative, "case.due_soon"), [
      "CTG-2027-0001 is due within a day",
    ]);
  });

  test("overdue is sent only after the deadline", async (t) => {
    const { server, manager, dueAt, overdueAt } = await startWithCase(t);
    await runRemindersAt(server, dueAt);
    assert.deepEqual(await listTitles(manager, "case.overdue"), []);
    await runRemindersAt(server, overdueAt);
    assert.deepEqual(await listTitles(manager, "case.overdue"), ["CTG-2027-0001 is overdue"]);
  });

  test("a reminder is repeated neither after a restart nor after its record is pruned", async (t) => {
    const { server, manager, dueAt, overdueAt } = await startWithCase(t);
    await runRemindersAt(server, overdueAt);
    const restored = await startRestoredApp(t, server);
    for (const dayCount of [1, 30, 31, 32]) {
      await runRemindersAt(restored, addDuration(dueAt, dayCount * DAY_MS));
    }
    const reminderCount = restored.db.getValue(
      "SELECT count(*) FROM notifications WHERE event = 'case.overdue' AND userId = @id",
      { id: manager.id },
    );
    assert.equal(reminderCount, 1);
  });

  test("a resolved case gets none", async (t) => {
    const { server, manager, caseId, overdueAt } = await startWithCase(t);
    await resolveCase(manager, caseId);
    await runRemindersAt(server, overdueAt);
    assert.deepEqual(await listTitles(manager, "case.overdue"), []);
  });

  test("one that fell due while its rule was off is never sent", async (t) => {
    const { server, admin, manager, overdueAt } = await startWithCase(t);
    for (const enabled of [false, true]) {
      await admin.patchBody("/admin/notification-rules/case.overdue", { enabled });
      await runRemindersAt(server, overdueAt);
    }
    assert.deepEqual(await listTitles(manager, "case.overdue"), []);
  });

  test("one run sends a backlog that needs several transactions", async (t) => {
    const { server, client, manager, unit, overdueAt } = await startWithCase(t);
    await Promise.all(
      Array.from({ length: 59 }, () => client.postBody("/cases", buildCaseInput(unit))),
    );
    await runRemindersAt(server, overdueAt);
    assert.equal((await listReminders(manager, "case.overdue")).length, 60);
  });
});

describe("visit reminders", () => {
  const startWithVisit = async (t) => {
    const scenario = await startScenario(t);
    const slots = await createSlots(scenario);
    const { id, startsAt } = await bookSlot(scenario.client, slots[0]);
    return {
      ...scenario,
      slots,
      visitPath: `/appointments/${id}`,
      dayBefore: addDuration(startsAt, -DAY_MS),
    };
  };

  test("the client is reminded the day before, in the project's time", async (t) => {
    const { server, client, dayBefore, visitPath } = await startWithVisit(t);
    await runRemindersAt(server, dayBefore);
    const [reminder] = await listReminders(client, "appointment.upcoming");
    assert.match(reminder.title, / tomorrow at 09:00$/);
    assert.equal(reminder.link, visitPath);
  });

  test("a reminder delayed past local midnight says today", async (t) => {
    const { server, client } = await startWithVisit(t);
    await runRemindersAt(server, "2027-01-13T00:00:00-05:00");
    assert.match((await listTitles(client, "appointment.upcoming"))[0], / today at 09:00$/);
  });

  test("a cancelled visit gets none", async (t) => {
    const { server, client, dayBefore, visitPath } = await startWithVisit(t);
    await client.postBody(`${visitPath}/cancel`);
    await runRemindersAt(server, dayBefore);
    assert.deepEqual(await listTitles(client, "appointment.upcoming"), []);
  });

  test("a rescheduled visit gets a reminder for its new time", async (t) => {
    const { server, client, slots, dayBefore, visitPath } = await startWithVisit(t);
    await runRemindersAt(server, dayBefore);
    await client.postBody(`${visitPath}/reschedule`, { slotId: slots[3].id });
    await runRemindersAt(server, addDuration(slots[3].startsAt, -DAY_MS));
    assert.match((await listTitles(client, "appointment.upcoming"))[0], / tomorrow at 12:00$/);
  });
});

describe("warranty reminders", () => {
  const DUE_AT = "2027-01-16T09:00:00-05:00";

  /** Finishes and Paint end on 15 February 2027. */
  const startWithWarranties = async (t) => {
    const scenario = await startScenario(t);
    const { manager, unit } = scenario;
    for (const [component, months] of Object.entries({ Finishes: 12, Paint: 12, Structure: 120 })) {
      await manager.postBody("/warranties", {
        unitId: unit.id,
        component,
        months,
        startDate: "2026-02-15",
      });
    }
    return scenario;
  };

  test("it is sent from 09:00 project time, 30 days before the end", async (t) => {
    const { server, client } = await startWithWarranties(t);
    await runRemindersAt(server, addDuration(DUE_AT, -1));
    assert.deepEqual(await listTitles(client, "warranty.ending"), []);
    await runRemindersAt(server, DUE_AT);
    assert.deepEqual(await listTitles(client, "warranty.ending"), [
      "A warranty for T2-804 ends on 15 February 2027",
    ]);
  });

  test("it names every component that ends on that date", async (t) => {
    const { server, client } = await startWithWarranties(t);
    await runRemindersAt(server, DUE_AT);
    assert.match((await listReminders(client, "warranty.ending"))[0].body, /^Finishes, Paint\. /);
  });

  test("staff are not reminded", async (t) => {
    const { server, manager } = await startWithWarranties(t);
    await runRemindersAt(server, DUE_AT);
    assert.deepEqual(await listTitles(manager, "warranty.ending"), []);
  });
});
