import { findSystemRoleId } from "../../server/admin/roleStore.js";

/** Creates a client who has never signed in. */
export const createUninvitedClient = (server, email, fields) =>
  server.admin.postBody("/admin/users", {
    fullName: "Nora Nueva",
    email,
    roleId: findSystemRoleId(server.db, "client"),
    ...fields,
  });

/** The status and error code of a response, for one `deepEqual`. */
export const summarizeError = ({ status, body }) => [status, body.error];
