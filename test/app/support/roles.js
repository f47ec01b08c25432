/** Moves `user` to a new role that holds only `permissions`. */
export const assignPermissions = async (demo, user, permissions) => {
  const { api } = demo.users.admin;
  const role = await api.post("/admin/roles", { name: permissions.join(), permissions });
  await api.patch(`/admin/users/${user.id}`, { roleId: role.id });
};
