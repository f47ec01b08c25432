const rankRows = (rows) =>
  rows.filter((row) => row.value > 0).sort((first, second) => second.value - first.value);

/** The rows of each bar chart. Without `openAppointments`, the appointment rows are not pressable. */
export const buildBarRows = (t, report, { openCases, openAppointments }) => {
  const buildEnumRows = (counts, section, onPress) =>
    Object.entries(counts).map(([key, value]) => ({
      key,
      value,
      label: t(`${section}.${key}`),
      onPress: onPress && (() => onPress(key)),
    }));

  return {
    statuses: buildEnumRows(report.casesByStatus, "caseStatuses", (status) =>
      openCases({ status }),
    ),
    types: buildEnumRows(report.casesByType, "caseTypes", (type) => openCases({ type })),
    categories: rankRows(
      buildEnumRows(report.technicalByCategory, "caseCategories", (category) =>
        openCases({ type: "technical", category }),
      ),
    ),
    appointments: buildEnumRows(
      report.appointmentsByStatus,
      "appointmentStatuses",
      openAppointments,
    ),
    projects: rankRows(
      report.projects.map(({ id, name }) => ({
        key: id,
        label: name,
        value: report.casesByProject[id],
        onPress: () => openCases({ projectId: id }),
      })),
    ),
    workload: report.workload.map(({ assigneeId, assigneeName, active, overdue }) => ({
      key: assigneeId ?? "unassigned",
      label: assigneeName ?? t("caseQueue.views.unassigned"),
      value: active,
      warning: overdue > 0 && t("reports.overdueCount", { count: overdue }),
      onPress: () =>
        openCases(assigneeId ? { subset: "active", assigneeId } : { subset: "unassigned" }),
    })),
  };
};
