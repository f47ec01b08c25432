/** The client at the other end of a staff member's demo conversation. */
const CHAT_CLIENTS = { representative: "owner", manager: "buyer", admin: "sofia" };

const loadLinkParams = async (demo, role) => {
  const { admin, representative } = demo.users;
  const isBuyer = role === "buyer";
  const { id: unitId, projectId } = demo.units[isBuyer ? "T2-804" : "T1-302"];
  const phases = await admin.getItems(`/phases?projectId=${projectId}`);
  const [manual] = await admin.getItems(`/manuals?projectId=${demo.projects.delivered.id}`);
  const appointment = demo.appointments[isBuyer ? "nextVisit" : "nextInspection"];
  return {
    unitId,
    projectId,
    phaseId: (phases.findLast((phase) => phase.photos.length > 0) ?? phases[0]).id,
    caseId: demo.cases[isBuyer ? "sockets" : "leak"].id,
    appointmentId: appointment.id,
    appointmentType: appointment.type,
    conversationId: demo.conversations[CHAT_CLIENTS[role] ?? role].id,
    newsId: Object.values(demo.news).find((item) => item.projectId === projectId).id,
    handoverId: demo.handover.id,
    fileKey: manual.fileKey,
    fileName: manual.title,
    userId: representative.id,
    roleId: representative.roleId,
  };
};

/** Resolves to a function that fills a screen's link with demo records that `role` can reach. */
export const createLinkResolver = async (demo, role) => {
  const params = await loadLinkParams(demo, role);
  const paramsByScreen = { HandoverWalk: { unitId: demo.units["T1-906"].id } };
  return ({ name, link }) =>
    link.replace(/:(\w+)/g, (_match, key) =>
      encodeURIComponent(paramsByScreen[name]?.[key] ?? params[key]),
    );
};
