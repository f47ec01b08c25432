import { useTranslation } from "react-i18next";
import CaseCard from "../../components/cases/CaseCard.js";
import CaseStatusTag from "../../components/cases/CaseStatusTag.js";
import DueText from "../../components/cases/DueText.js";
import Button from "../../components/common/Button.js";
import Table from "../../components/common/Table.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import ReportCard from "./ReportCard.js";

const buildColumns = (t) => [
  { key: "number", title: t("reports.columns.number"), width: 112 },
  { key: "title", title: t("reports.columns.title"), flex: 2.4, variant: "strong" },
  { key: "projectName", title: t("reports.columns.project"), flex: 1.3 },
  { key: "unitCode", title: t("reports.columns.unit"), flex: 0.8 },
  {
    key: "status",
    title: t("reports.columns.status"),
    width: 96,
    render: (row) => <CaseStatusTag status={row.status} />,
  },
  {
    key: "dueAt",
    title: t("reports.columns.due"),
    flex: 1.2,
    render: (row) => <DueText caseRecord={row} />,
  },
];

const OverdueCard = ({ report: { overdue, overdueCases }, onOpenCases }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { openLink } = useRouter();
  const isWide = useIsWide();
  const title = t("reports.subsets.overdue");
  return (
    <ReportCard title={title} isEmpty={overdue === 0} emptyMessage={t("reports.noOverdue")}>
      {isWide ? (
        <Table
          label={title}
          columns={buildColumns(t)}
          rows={overdueCases}
          onRowPress={({ id }) => openLink(`/cases/${id}`)}
        />
      ) : (
        overdueCases.map((caseRecord) => (
          <CaseCard key={caseRecord.id} variant="flat" caseRecord={caseRecord} />
        ))
      )}
      {overdue > overdueCases.length && (
        <Button
          variant="plain"
          title={t("reports.showAll", { total: formatNumber(overdue) })}
          onPress={() => onOpenCases({ subset: "overdue" })}
        />
      )}
    </ReportCard>
  );
};

export default OverdueCard;
