export const seedWarranties = async ({ users: { manager }, projects }) => {
  for (const project of Object.values(projects)) {
    const templatePath = `/projects/${project.id}/warranty-template`;
    await manager.postBody(`${templatePath}/standard`);
    await manager.postBody(templatePath, { component: "Paint", months: 6 });
    await manager.postBody(`${templatePath}/apply`);
  }
};

/** Resolves to the id of the item that covers a demo case of `category`, or to undefined. */
export const findWarrantyItemId = async (client, unitId, category) => {
  if (!category) return undefined;
  const items = await client.getItems(`/warranties?unitId=${unitId}`);
  const findItem = (name) => items.find((item) => item.component.toLowerCase() === name);
  return (findItem(category) ?? findItem("finishes"))?.id;
};
