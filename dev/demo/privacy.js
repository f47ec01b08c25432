import { findSystemRoleId } from "../../server/admin/roleStore.js";
import { signInDirectly } from "../httpClient.js";

/** A former owner whose deletion request is pending. */
export const seedPrivacy = async ({ context, url, users, setDay }) => {
  setDay(-2);
  const { id } = await users.admin.postBody("/admin/users", {
    fullName: "Elena Restrepo",
    email: "elena.restrepo@example.com",
    roleId: findSystemRoleId(context.db, "client"),
  });
  const formerOwner = await signInDirectly(context, url, id);
  await formerOwner.postBody("/me/deletion-request");
};
