import { describeAssignee } from "../../components/cases/CaseCard.js";
import CaseStatusTag from "../../components/cases/CaseStatusTag.js";
import DueText from "../../components/cases/DueText.js";

/** The Table columns of a report's cases. */
export const buildCaseColumns = (t) => [
  { key: "number", title: t("reports.columns.number"), width: 112 },
  { key: "title", title: t("reports.columns.title"), flex: 2.4, variant: "strong" },
  { key: "projectName", title: t("reports.columns.project"), flex: 1.4, isOptional: true },
  { key: "unitCode", title: t("reports.columns.unit"), width: 64 },
  {
    key: "assignee",
    title: t("reports.columns.assignee"),
    flex: 1.3,
    isOptional: true,
    render: (row) => describeAssignee(t, row),
  },
  {
    key: "status",
    title: t("reports.columns.status"),
    width: 96,
    render: (row) => <CaseStatusTag status={row.status} />,
  },
  {
    key: "dueAt",
    title: t("reports.columns.due"),
    flex: 1.3,
    render: (row) => <DueText caseRecord={row} />,
  },
];
