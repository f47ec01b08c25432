import { createEnumField, createPageSchema, createTextField } from "./validation.js";

/** The category of each logged action. Its sentence is `activity.actions.<action>` in locales/. */
export const ACTIVITY_ACTIONS = {
  userCreated: "users",
  userUpdated: "users",
  userDeactivated: "users",
  userReactivated: "users",
  userInvited: "users",
  deletionRequested: "users",
  deletionWithdrawn: "users",
  userAnonymized: "users",
  projectInvited: "users",
  representativeAssigned: "users",
  representativeRemoved: "users",
  workloadTransferred: "users",
  roleCreated: "roles",
  roleUpdated: "roles",
  roleDeleted: "roles",
  ownersChanged: "ownership",
  importApplied: "ownership",
  ruleUpdated: "rules",
};

export const ACTIVITY_CATEGORIES = [...new Set(Object.values(ACTIVITY_ACTIONS))];

export const activityQuerySchema = createPageSchema({
  category: createEnumField(ACTIVITY_CATEGORIES),
  subjectId: createTextField(64),
});
