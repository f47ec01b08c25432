import CaseCard from "../../components/cases/CaseCard.js";
import Button from "../../components/common/Button.js";
import Table from "../../components/common/Table.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useOpenCase } from "../../hooks/useOpenCase.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { buildCaseColumns } from "./caseColumns.js";
import ReportCard from "./ReportCard.js";

const OverdueCard = ({ report: { overdue, overdueCases }, onOpenCases }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const openCase = useOpenCase();
  const isWide = useIsWide();
  const title = t("reports.subsets.overdue");
  return (
    <ReportCard title={title} isEmpty={overdue === 0} emptyMessage={t("reports.noOverdue")}>
      {isWide ? (
        <Table
          label={title}
          columns={buildCaseColumns(t)}
          rows={overdueCases}
          onRowPress={openCase}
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
