import { startTestServer } from "./testServer.js";

/**
 * Creates one project with a manager and two sold units. `client` owns `unit` and has a
 * representative; `neighbor` owns `neighborUnit` and has none.
 */
export const seedScenario = async (server) => {
  const { admin } = server;
  const manager = await server.createUser("manager", { fullName: "Marta Mejía" });
  const representative = await server.createUser("representative", { fullName: "Rafael Ruiz" });
  const project = await admin.postBody("/projects", {
    name: "Mirador del Río",
    city: "Medellín",
    timeZone: "America/Bogota",
    managerIds: [manager.id],
  });
  const unit = await admin.postBody("/units", { projectId: project.id, code: "T2-804" });
  const neighborUnit = await admin.postBody("/units", { projectId: project.id, code: "T2-805" });
  const client = await server.createUser("client", { fullName: "Clara Núñez", unitIds: [unit.id] });
  const neighbor = await server.createUser("client", {
    fullName: "Nico Vega",
    unitIds: [neighborUnit.id],
  });
  await admin.postBody("/admin/assignments", {
    clientIds: [client.id],
    repUserId: representative.id,
  });
  return { server, admin, manager, representative, client, neighbor, project, unit, neighborUnit };
};

/** Starts a seeded server that closes when the node:test `testContext` ends. */
export const startScenario = async (testContext, options) => {
  const server = await startTestServer(options);
  testContext.after(() => server.close());
  return seedScenario(server);
};

export const buildCaseInput = (unit, fields) => ({
  type: "technical",
  unitId: unit.id,
  title: "Leak under the kitchen sink",
  description: "The cabinet floor is wet every morning.",
  location: "kitchen",
  category: "plumbing",
  ...fields,
});

export const resolveCase = async (staff, caseId) => {
  await staff.postBody(`/cases/${caseId}/status`, { status: "in_review" });
  await staff.postBody(`/cases/${caseId}/status`, { status: "in_progress" });
  return staff.postBody(`/cases/${caseId}/status`, { status: "resolved" });
};
