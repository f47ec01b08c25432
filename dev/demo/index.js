import { addCalendarDays } from "../../rules/time.js";
import { getZonedDate, getZonedInstant } from "../../server/timeZones.js";
import { seedAppointments } from "./appointments.js";
import { seedCases } from "./cases.js";
import { seedChat } from "./chat.js";
import { seedCasework } from "./casework.js";
import { seedHistory } from "./history.js";
import { seedHandover } from "./handover.js";
import { seedManuals } from "./manuals.js";
import { seedOrganization } from "./organization.js";
import { seedNews } from "./news.js";
import { seedPrivacy } from "./privacy.js";
import { seedProjects } from "./projects.js";
import { seedReminders } from "./reminders.js";
import { seedUsers } from "./users.js";
import { seedWarranties } from "./warranties.js";

const TIME_ZONE = "America/Bogota";

const SEEDERS = [
  seedUsers,
  seedOrganization,
  seedProjects,
  seedWarranties,
  seedManuals,
  seedHandover,
  seedHistory,
  seedCases,
  seedAppointments,
  seedCasework,
  seedNews,
  seedChat,
  seedPrivacy,
  seedReminders,
];

/**
 * Fills an empty server through its own API, moving its adjustable clock so that the records are
 * dated from today. Resolves to the users and records that were created.
 */
export const seedDemoData = async (context, url) => {
  const now = context.clock.now();
  const demo = {
    context,
    url,
    timeZone: TIME_ZONE,
    users: {},
    projects: {},
    units: {},
    cases: {},
    getDate: (dayOffset) => addCalendarDays(getZonedDate(now, TIME_ZONE), dayOffset),
    setDay: (dayOffset, time = "10:20") =>
      context.clock.setInstant(getZonedInstant(demo.getDate(dayOffset), time, TIME_ZONE)),
    getOwner: (unitCode) =>
      Object.values(demo.users).find(({ id }) => id === demo.units[unitCode].ownerIds[0]),
    markAllRead: () =>
      Promise.all(
        Object.values(demo.users).map((user) => user.postBody("/notifications/read-all")),
      ),
  };
  for (const seed of SEEDERS) {
    await seed(demo);
    context.clock.setInstant(null);
  }
  return demo;
};
