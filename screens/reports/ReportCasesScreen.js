import CaseCard from "../../components/cases/CaseCard.js";
import TableScreen from "../../components/layout/TableScreen.js";
import { useOpenCase } from "../../hooks/useOpenCase.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useReportCases } from "../../services/queries/reports.js";
import { joinDetails } from "../../utils/format.js";
import { buildCaseColumns } from "./caseColumns.js";
import EmptyPeriod from "./EmptyPeriod.js";
import ExportButton from "./ExportButton.js";
import { useDateRangeLabel } from "./useDateRangeLabel.js";

/** The locale section that labels the values of each filter. */
const FILTER_SECTIONS = {
  subset: "reports.subsets",
  status: "caseStatuses",
  type: "cases.tabs",
  category: "caseCategories",
  location: "caseLocations",
};

/** Lists the cases behind one figure. `params` are the filters of GET /reports/cases. */
const ReportCasesScreen = ({ params }) => {
  const { t } = useTranslation();
  const openCase = useOpenCase();
  const query = useReportCases(params);
  const rangeLabel = useDateRangeLabel(params);
  const firstCase = query.data?.[0];
  const filterLabels = Object.entries(FILTER_SECTIONS).map(
    ([name, section]) => params[name] && t(`${section}.${params[name]}`, { defaultValue: "" }),
  );

  return (
    <TableScreen
      title={
        joinDetails(...filterLabels, params.assigneeId && firstCase?.assigneeName) ||
        t("reports.casesOpened")
      }
      subtitle={joinDetails(rangeLabel, params.projectId && firstCase?.projectName)}
      actions={<ExportButton filters={params} />}
      query={query}
      columns={buildCaseColumns(t)}
      onRowPress={openCase}
      renderItem={(caseRecord) => <CaseCard caseRecord={caseRecord} />}
      empty={<EmptyPeriod />}
    />
  );
};

export default ReportCasesScreen;
