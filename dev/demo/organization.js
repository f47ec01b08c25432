/** The demo users who hold each position, by department. */
const DEPARTMENTS = {
  Administration: { "Office manager": ["admin"] },
  Construction: { "Project director": ["manager"], "Site engineer": [] },
  "Customer care": { "After-sales adviser": ["representative", "secondRepresentative"] },
};

export const seedOrganization = async ({ users }) => {
  const { admin } = users;
  for (const [departmentName, positions] of Object.entries(DEPARTMENTS)) {
    const department = await admin.postBody("/admin/departments", { name: departmentName });
    for (const [name, userKeys] of Object.entries(positions)) {
      const position = await admin.postBody("/admin/positions", {
        name,
        departmentId: department.id,
      });
      for (const key of userKeys) {
        await admin.patchBody(`/admin/users/${users[key].id}`, { positionId: position.id });
      }
    }
  }
  await admin.postBody("/admin/roles", {
    name: "Director",
    permissions: ["project.view", "news.view", "notification.view", "report.view", "reach.all"],
  });
};
