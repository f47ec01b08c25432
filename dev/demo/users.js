import { ensureAdministrator } from "../../server/admin/administrator.js";
import { findSystemRoleId } from "../../server/admin/roleStore.js";
import { signInDirectly } from "../httpClient.js";
import { DEMO_ACCOUNTS } from "./accounts.js";

const REPRESENTED_CLIENTS = ["buyer", "owner", "lucia", "mateo", "tomas"];

export const seedUsers = async ({ context, url, users }) => {
  const { db } = context;
  const { admin: adminAccount, ...otherAccounts } = DEMO_ACCOUNTS;
  users.admin = await signInDirectly(
    context,
    url,
    await db.write(() => ensureAdministrator(context, adminAccount)),
  );

  for (const [key, account] of Object.entries(otherAccounts)) {
    const user = await users.admin.postBody("/admin/users", {
      ...account,
      roleId: findSystemRoleId(db, account.role),
    });
    users[key] = await signInDirectly(context, url, user.id);
  }
  await users.admin.postBody("/admin/assignments", {
    clientIds: REPRESENTED_CLIENTS.map((key) => users[key].id),
    repUserId: users.representative.id,
  });
};
