import { formatRoleName } from "../../utils/format.js";

const formatValue = (t, field, value) => {
  if (value === null) return t("common.none");
  if (typeof value === "boolean") return t(value ? "activity.on" : "activity.off");
  if (field === "role" || field === "recipientRoles")
    return formatRoleName(t, value.systemKey, value.name);
  if (field === "permissions") return t(`permissions.${value}`);
  if (field === "language") return t(`languages.${value}`);
  return value;
};

const describeListChange = (t, addedNames, removedNames) =>
  [
    addedNames.length > 0 && t("activity.added", { names: addedNames.join("; ") }),
    removedNames.length > 0 && t("activity.removed", { names: removedNames.join("; ") }),
  ].filter(Boolean);

const describeChange = (t, { field, from, to }) => {
  const format = (value) => formatValue(t, field, value);
  if (Array.isArray(to)) {
    const previousNames = from.map(format);
    const currentNames = to.map(format);
    return describeListChange(
      t,
      currentNames.filter((name) => !previousNames.includes(name)),
      previousNames.filter((name) => !currentNames.includes(name)),
    );
  }
  const values = { field: t(`activity.fields.${field}`), from: format(from), to: format(to) };
  return [t(from === null ? "activity.fieldSet" : "activity.fieldChanged", values)];
};

/** The headline of an activity log entry. */
export const describeActivity = (t, { action, subjectId, subjectName, details }) => {
  const subject =
    action === "ruleUpdated"
      ? t(`notificationEvents.${subjectId}`)
      : formatRoleName(t, details.systemKey, subjectName);
  return t(`activity.actions.${action}`, {
    subject,
    count: details.count,
    colleague: details.colleagueName,
  });
};

/** The lines that say what an activity log entry changed. */
export const listActivityDetails = (t, { action, details }) => {
  switch (action) {
    case "ownersChanged":
      return describeListChange(t, details.addedNames, details.removedNames);
    case "representativeAssigned":
    case "representativeRemoved": {
      const names = details.clientNames.join(", ");
      const omittedCount = details.count - details.clientNames.length;
      return [omittedCount > 0 ? t("activity.andMore", { names, omittedCount }) : names];
    }
    case "workloadTransferred":
      return [t("workload.summary", details)];
    case "importApplied":
      return [t("activity.importSummary", details)];
    default:
      return (details.changes ?? []).flatMap((change) => describeChange(t, change));
  }
};
