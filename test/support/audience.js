import { findSystemRoleId } from "../../server/admin/roleStore.js";
import { insertUser } from "../../server/admin/userStore.js";
import { insertOwnership, insertUnit } from "../../server/projects/unitStore.js";

/** Adds `count` units to `project`, each with a client who has never signed in. */
export const addProjectClients = ({ db, clock }, project, count) =>
  db.write(() => {
    const roleId = findSystemRoleId(db, "client");
    return Array.from({ length: count }, (_, index) => {
      const userId = insertUser(db, {
        email: `owner${index}@example.com`,
        fullName: `Owner ${index}`,
        roleId,
        createdAt: clock.now(),
      });
      const unitId = insertUnit(db, { projectId: project.id, code: `A-${index}` });
      insertOwnership(db, { unitId, userId });
      return userId;
    });
  });
