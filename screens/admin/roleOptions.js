import { formatRoleName } from "../../utils/format.js";

/** Picker options for `roles`, which are undefined while they load. */
export const buildRoleOptions = (t, roles = []) =>
  roles.map((role) => ({ value: role.id, label: formatRoleName(t, role.systemKey, role.name) }));
