import { startConversation } from "../chat.js";
import { buildHandoverInput, completeHandover } from "../handover.js";
import { createJpeg, createPdf } from "../sampleFiles.js";
import { buildCaseInput, resolveCase } from "../scenario.js";
import { bookSlot, createSlots } from "../slots.js";
import { startTestServer, TEST_INSTANT } from "../testServer.js";

export const SCHEDULE = { plannedStart: "2027-01-01", plannedEnd: "2027-12-31" };
export const COVER = { component: "MarkWarranty", months: 24, startDate: "2027-01-01" };

const uploadPhoto = async (user, name = "photo.jpg") =>
  user.uploadFile(await createJpeg({ width: 16, height: 16 }), name);

const seedProjects = async ({ admin, createUser }) => {
  const manager = await createUser("manager");
  const wrongManager = await createUser("manager");
  const createProject = (name, { id }) =>
    admin.postBody("/projects", {
      name,
      city: "Cali",
      timeZone: "America/Bogota",
      managerIds: [id],
    });
  const createUnit = ({ id }, code) => admin.postBody("/units", { projectId: id, code });
  const project = await createProject("MarkProject", manager);
  const otherProject = await createProject("Other", wrongManager);
  return {
    admin,
    manager,
    wrongManager,
    project,
    otherProject,
    emptyProject: await createProject("Empty", manager),
    unit: await createUnit(project, "MarkUnit"),
    neighborUnit: await createUnit(project, "T-2"),
    otherUnit: await createUnit(otherProject, "O-1"),
    slots: await createSlots({ admin, project }),
  };
};

/** `formerOwner` leaves a case, a booking and a handover in the unit. */
const seedSeller = async (fixture) => {
  const { server, manager, unit, slots } = fixture;
  const formerOwner = await server.createUser("client", { unitIds: [unit.id] });
  const fileKeys = [await uploadPhoto(formerOwner)];
  const sellerCase = await formerOwner.postBody(
    "/cases",
    buildCaseInput(unit, { title: "MarkSellerCase", fileKeys }),
  );
  await manager.postBody(`/cases/${sellerCase.id}/status`, { status: "in_review" });
  return {
    formerOwner,
    sellerCase,
    sellerBooking: await bookSlot(formerOwner, slots[0], { note: "MarkSellerBooking" }),
    sellerHandover: await completeHandover(
      { ...fixture, client: formerOwner },
      { outcome: "refused", refusalReason: "MarkSellerHandover" },
    ),
  };
};

/** `noPermissions` and `deactivated` co-own the unit, so that a tie alone is shown to give nothing. */
const seedResale = async ({ server: { createUser, anonymous }, admin, unit, ...fixture }) => {
  const users = {
    nobody: anonymous,
    owner: await createUser("client", { fullName: "MarkOwner", email: "mark.owner@example.com" }),
    coOwner: await createUser("client"),
    noPermissions: await createUser([]),
    deactivated: await createUser("administrator"),
    neighbor: await createUser("client", { unitIds: [fixture.neighborUnit.id] }),
    stranger: await createUser("client", { unitIds: [fixture.otherUnit.id] }),
    representative: await createUser("representative"),
    wrongRepresentative: await createUser("representative"),
    assignee: await createUser("representative"),
  };
  const { owner, coOwner, noPermissions, deactivated } = users;
  const ownerIds = [owner.id, coOwner.id, noPermissions.id, deactivated.id];
  await admin.patchBody(`/units/${unit.id}`, { ownerIds });
  await admin.patchBody(`/admin/users/${deactivated.id}`, { active: false });
  const assignClient = (client, { id }) =>
    admin.postBody("/admin/assignments", { clientIds: [client.id], repUserId: id });
  await assignClient(owner, users.representative);
  await assignClient(users.stranger, users.wrongRepresentative);
  return users;
};

const seedCases = async ({ owner, manager, assignee, unit }) => {
  const createCase = async (fileKeys) => {
    const record = await owner.postBody(
      "/cases",
      buildCaseInput(unit, { title: "MarkCase", fileKeys }),
    );
    await manager.postBody(`/cases/${record.id}/assign`, { assigneeId: assignee.id });
    return record;
  };
  const openCase = await createCase([await uploadPhoto(owner)]);
  const resolvedCase = await resolveCase(manager, (await createCase()).id);
  const closedCase = await resolveCase(manager, (await createCase()).id);
  await owner.postBody(`/cases/${closedCase.id}/status`, { status: "closed" });
  const internalNote = await manager.postBody(`/cases/${openCase.id}/comments`, {
    text: "MarkInternal",
    internal: true,
    fileKeys: [await uploadPhoto(manager, "MarkInternal.jpg")],
  });
  return { openCase, resolvedCase, closedCase, internalNote };
};

const seedBookings = async (fixture) => {
  const { server, owner, slots } = fixture;
  server.clock.setInstant("2027-01-09T15:00:00Z");
  const [pastSlot] = await createSlots(fixture, { date: "2027-01-10" });
  const pastBooking = await bookSlot(owner, pastSlot);
  server.clock.setInstant(TEST_INSTANT);
  return { pastBooking, booking: await bookSlot(owner, slots[0], { note: "MarkBooking" }) };
};

const seedProjectContent = async ({ manager, project, unit }) => {
  const projectId = project.id;
  const phase = await manager.postBody("/phases", { projectId, name: "MarkPhase", ...SCHEDULE });
  const imageKey = await uploadPhoto(manager);
  const fileKey = await manager.uploadFile(await createPdf(), "manual.pdf");
  return {
    phase: await manager.postBody(`/phases/${phase.id}/photos`, {
      fileKey: await uploadPhoto(manager),
    }),
    news: await manager.postBody("/news", { projectId, title: "MarkNews", body: "Text", imageKey }),
    manual: await manager.postBody("/manuals", { projectId, title: "MarkManual", fileKey }),
    warranty: await manager.postBody("/warranties", { unitId: unit.id, ...COVER }),
    templateItem: await manager.postBody(`/projects/${projectId}/warranty-template`, {
      component: "Roof",
      months: 12,
    }),
  };
};

const seedOwnerRecords = async (fixture) => {
  const { owner, manager } = fixture;
  const scenario = { ...fixture, client: owner };
  await owner.postBody("/me/deletion-request");
  const conversation = await startConversation(owner, manager);
  return {
    conversation,
    message: await owner.postBody(conversation.messagesPath, {
      text: "MarkMessage",
      fileKey: await uploadPhoto(owner),
    }),
    walk: await buildHandoverInput(scenario),
    handover: await completeHandover(scenario, {
      outcome: "refused",
      refusalReason: "MarkHandover",
    }),
    notification: (await owner.getItems("/notifications"))[0],
    device: await owner.postBody("/devices", { token: "owner-device", platform: "ios" }),
  };
};

const seedOrganization = async ({ admin }) => {
  const department = await admin.postBody("/admin/departments", { name: "Service" });
  return {
    emptyDepartment: await admin.postBody("/admin/departments", { name: "Sales" }),
    position: await admin.postBody("/admin/positions", {
      name: "Agent",
      departmentId: department.id,
    }),
    role: await admin.postBody("/admin/roles", { name: "Unused", permissions: [] }),
  };
};

const SEED_STEPS = [
  seedSeller,
  seedResale,
  seedCases,
  seedBookings,
  seedProjectContent,
  seedOwnerRecords,
  seedOrganization,
];

/**
 * Starts a server with every caller of callers.js and one record of each kind.
 * `runIsolated(task)` rolls back whatever `task` writes, so that tests can share the server.
 */
export const startAccessFixture = async (adapters) => {
  // One client sends the requests of many tests, faster than the default rates allow.
  const limits = { userRequestsPerWindow: Infinity, anonymousRequestsPerWindow: Infinity };
  const server = await startTestServer({ adapters: { limits, ...adapters } });
  const fixture = { server, ...(await seedProjects(server)) };
  for (const seedStep of SEED_STEPS) Object.assign(fixture, await seedStep(fixture));

  const finishJobs = async () => {
    for (const name of ["handoverCertificates", "syncDevices", "deliverMail"])
      await server.scheduler.runJob(name);
  };
  const runIsolated = async (task) => {
    server.db.run("BEGIN");
    try {
      return await task();
    } finally {
      await finishJobs();
      server.db.run("ROLLBACK");
    }
  };
  await finishJobs();
  return { ...fixture, runIsolated, uploadPhoto };
};
