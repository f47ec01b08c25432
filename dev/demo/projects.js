import { getZonedInstant } from "../../server/timeZones.js";
import { drawSitePicture } from "./pictures.js";

const PHASE_DETAILS = [
  {
    notes: "The site is cleared, fenced and levelled.",
    photos: [{ caption: "The levelled site", frameFloors: 0 }],
  },
  {
    notes: "All 48 piles are cast and the ground slab has cured.",
    photos: [
      { caption: "Ground slab", frameFloors: 0 },
      { caption: "First columns", frameFloors: 1 },
    ],
  },
  {
    notes: "The frame is topped out and has passed its structural inspection.",
    photos: [
      { caption: "Fourth floor slab", frameFloors: 4 },
      { caption: "Topping out", frameFloors: 8 },
    ],
  },
  {
    notes: "Brickwork is rising a floor every ten days. Window frames follow two floors behind.",
    photos: [
      { caption: "Brickwork begins", frameFloors: 8, wallFloors: 1 },
      { caption: "Third floor walls", frameFloors: 8, wallFloors: 3 },
      { caption: "Fifth floor walls", frameFloors: 8, wallFloors: 5 },
    ],
  },
  {
    notes: "Water, gas and power are connected and tested.",
    photos: [{ caption: "Ready for services", frameFloors: 8, wallFloors: 8 }],
  },
  {
    notes: "Homes, lobby and gardens are complete.",
    photos: [{ caption: "The finished tower", frameFloors: 8, wallFloors: 8, isFinished: true }],
  },
];

const DEMO_PROJECTS = {
  building: {
    name: "Mirador del Río",
    city: "Medellín",
    startDay: -430,
    endDay: 290,
    percents: [100, 100, 100, 60],
    unitOwners: { "T2-804": "buyer", "T2-503": "valeria", "T2-601": null, "T2-805": null },
  },
  delivered: {
    name: "Altos del Parque",
    city: "Bogotá",
    startDay: -1060,
    endDay: -350,
    percents: [100, 100, 100, 100, 100, 100],
    deliveryDay: -340,
    unitOwners: {
      "T1-101": "lucia",
      "T1-302": "owner",
      "T1-705": "sofia",
      "T1-804": "mateo",
      "T1-906": "tomas",
    },
  },
};

// This unit is sold and still awaits its handover.
const UNDELIVERED_CODE = "T1-906";

const seedPhases = async (demo, project, { startDay, endDay, percents }) => {
  const { manager } = demo.users;
  const { items: phases } = await manager.postBody(`/projects/${project.id}/standard-phases`, {
    plannedStart: demo.getDate(startDay),
    plannedEnd: demo.getDate(endDay),
  });
  for (const [index, percent] of percents.entries()) {
    const { id, plannedEnd } = phases[index];
    const { notes, photos } = PHASE_DETAILS[index];
    if (percent === 100)
      demo.context.clock.setInstant(getZonedInstant(plannedEnd, "11:30", demo.timeZone));
    else demo.setDay(-2);
    for (const [skyIndex, { caption, ...picture }] of photos.entries()) {
      const fileKey = await manager.uploadFile(
        await drawSitePicture({ ...picture, skyIndex }),
        `${caption}.jpg`,
      );
      await manager.postBody(`/phases/${id}/photos`, { fileKey, caption });
    }
    await manager.patchBody(`/phases/${id}`, { percent, notes });
    if (percent === 100) await demo.markAllRead();
  }
};

export const seedProjects = async (demo) => {
  const { users } = demo;
  for (const [key, details] of Object.entries(DEMO_PROJECTS).reverse()) {
    const { name, city, unitOwners, deliveryDay, startDay } = details;
    demo.setDay(startDay);
    const project = await users.admin.postBody("/projects", {
      name,
      city,
      timeZone: demo.timeZone,
      managerIds: [users.manager.id],
    });
    demo.projects[key] = project;
    for (const [code, ownerKey] of Object.entries(unitOwners)) {
      demo.units[code] = await users.admin.postBody("/units", {
        projectId: project.id,
        code,
        ownerIds: ownerKey ? [users[ownerKey].id] : [],
        deliveredAt: deliveryDay && code !== UNDELIVERED_CODE ? demo.getDate(deliveryDay) : null,
      });
    }
    await seedPhases(demo, project, details);
  }
};
