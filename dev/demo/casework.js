/** Adds emergency numbers, an urgent case, an internal note and a rating. */
export const seedCasework = async ({ users, projects, cases }) => {
  const { admin, manager, representative, lucia } = users;
  await admin.patchBody(`/projects/${projects.delivered.id}`, {
    emergencyPhone: "+57 601 555 0142",
  });
  await admin.patchBody(`/projects/${projects.building.id}`, {
    emergencyPhone: "+57 604 555 0178",
  });
  await manager.postBody(`/cases/${cases.heater.id}/urgency`, { urgent: true });
  await representative.postBody(`/cases/${cases.leak.id}/comments`, {
    text: "Same trap as in T1-101 and T1-804. Charge it to the plumbing contractor.",
    internal: true,
  });
  await lucia.postBody(`/cases/${cases.tap.id}/rating`, { rating: 5 });
};
