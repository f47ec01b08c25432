import { logActivity, logChanges } from "./activity.js";
import { findUser } from "./userStore.js";

const buildSnapshot = (user) => ({
  name: user.fullName,
  emailAddress: user.email,
  role: { name: user.roleName, systemKey: user.roleKey },
  department: user.departmentName,
  position: user.positionName,
  language: user.language,
});

const buildSubject = (user) => ({ subjectId: user.id, subjectName: user.fullName });

export const logUserCreation = (context, actor, id) => {
  const user = findUser(context.db, id);
  const snapshot = buildSnapshot(user);
  const changes = ["emailAddress", "role"].map((field) => ({
    field,
    from: null,
    to: snapshot[field],
  }));
  logActivity(context, actor, {
    ...buildSubject(user),
    action: "userCreated",
    details: { changes },
  });
};

/** Logs how the stored user differs from `previous`. */
export const logUserChanges = (context, actor, previous) => {
  const user = findUser(context.db, previous.id);
  logChanges(context, actor, {
    ...buildSubject(user),
    action: "userUpdated",
    previous: buildSnapshot(previous),
    current: buildSnapshot(user),
  });
  if (user.active !== previous.active) {
    const action = user.active ? "userReactivated" : "userDeactivated";
    logActivity(context, actor, { ...buildSubject(user), action });
  }
};
