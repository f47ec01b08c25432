const LAST_DAY = 55;

const WEEKLY_RANGES = [
  {
    project: "building",
    type: "visit",
    weekdays: [2, 4, 6],
    startTime: "09:00",
    endTime: "11:15",
    minutes: 45,
    capacity: 2,
  },
  {
    project: "building",
    type: "visit",
    weekdays: [2, 4],
    startTime: "14:00",
    endTime: "15:30",
    minutes: 45,
    capacity: 2,
  },
  {
    project: "building",
    type: "inspection",
    weekdays: [5],
    startTime: "09:00",
    endTime: "11:00",
    minutes: 60,
    capacity: 1,
  },
  {
    project: "delivered",
    type: "visit",
    weekdays: [3, 6],
    startTime: "10:00",
    endTime: "12:00",
    minutes: 60,
    capacity: 3,
  },
  {
    project: "delivered",
    type: "delivery",
    weekdays: [2, 5],
    startTime: "08:00",
    endTime: "12:00",
    minutes: 120,
    capacity: 1,
  },
  {
    project: "delivered",
    type: "inspection",
    weekdays: [1, 3, 5],
    startTime: "08:00",
    endTime: "12:00",
    minutes: 60,
    capacity: 1,
  },
];

/** `day` is relative to today. Each gets a slot of its own, outside the weekly hours. */
const DEMO_APPOINTMENTS = {
  pastVisit: { unit: "T2-804", type: "visit", day: -6, outcome: "done" },
  missedVisit: { unit: "T2-503", type: "visit", day: -5, hour: 17, outcome: "no_show" },
  pastInspection: { unit: "T1-302", type: "inspection", day: -4, outcome: "done" },
  unrecorded: {
    unit: "T1-101",
    type: "inspection",
    day: -1,
    note: "The pump room, from the corridor.",
  },
  todayVisit: { unit: "T2-503", type: "visit", day: 0, note: "I will bring my interior designer." },
  delivery: { unit: "T1-906", type: "delivery", day: 0, hour: 14 },
  nextVisit: {
    unit: "T2-804",
    type: "visit",
    day: 4,
    note: "We would like to measure the kitchen.",
  },
  nextInspection: { unit: "T1-302", type: "inspection", day: 9, note: "The first-year check." },
};

/** Moves a day offset that falls on a Sunday one day further from today. Offset 0 is kept. */
const skipSunday = (demo, day) =>
  new Date(demo.getDate(day)).getUTCDay() === 0 ? day + Math.sign(day) : day;

const bookOwnSlot = async (demo, { unit, type, day, hour = 16, note, caseIds }) => {
  const { id: unitId, projectId } = demo.units[unit];
  const client = demo.getOwner(unit);
  const { items } = await demo.users.manager.postBody("/slots", {
    projectId,
    type,
    date: demo.getDate(skipSunday(demo, day)),
    startTime: `${hour}:00`,
    endTime: `${hour + 1}:00`,
    minutes: 60,
    capacity: 1,
  });
  return client.postBody("/appointments", { slotId: items[0].id, unitId, note, caseIds });
};

const seedRepairVisits = async (demo) => {
  const { leak, window: windowCase } = demo.cases;
  const { representative } = demo.users;
  demo.setDay(-1, "15:40");
  await representative.postBody(`/cases/${windowCase.id}/visit-request`);
  demo.appointments.repair = await bookOwnSlot(demo, {
    unit: "T1-804",
    type: "inspection",
    day: 2,
    caseIds: [windowCase.id],
  });
  await representative.postBody(`/cases/${leak.id}/visit-request`, {
    text: "The repair takes about half an hour.",
  });
};

export const seedAppointments = async (demo) => {
  const { manager } = demo.users;
  demo.appointments = {};
  for (const { project, ...range } of WEEKLY_RANGES) {
    await manager.postBody("/slots", {
      ...range,
      projectId: demo.projects[project].id,
      date: demo.getDate(1),
      repeatUntil: demo.getDate(LAST_DAY),
    });
  }
  for (const [key, { outcome, ...details }] of Object.entries(DEMO_APPOINTMENTS)) {
    demo.setDay(Math.min(details.day, 0) - 2);
    const appointment = await bookOwnSlot(demo, details);
    demo.appointments[key] = appointment;
    if (!outcome) continue;
    demo.context.clock.setInstant(appointment.endsAt);
    await manager.postBody(`/appointments/${appointment.id}/status`, { status: outcome });
    await manager.postBody("/notifications/read-link", { link: `/appointments/${appointment.id}` });
  }
  await seedRepairVisits(demo);
};
