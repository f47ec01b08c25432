import { useIsFocused } from "@react-navigation/native";
import QueryState from "../../components/layout/QueryState.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useToday } from "../../hooks/useToday.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { APPOINTMENT_PERMISSIONS } from "../../rules/permissions.js";
import { PERIOD_PRESETS } from "../../rules/reports.js";
import { useProjects } from "../../services/queries/projects.js";
import { useReport } from "../../services/queries/reports.js";
import { appendQuery } from "../../utils/queryString.js";
import BarCard from "./BarCard.js";
import { buildBarRows } from "./barRows.js";
import EmptyPeriod from "./EmptyPeriod.js";
import ExportButton from "./ExportButton.js";
import HeadlineFigures from "./HeadlineFigures.js";
import MonthlyCard from "./MonthlyCard.js";
import OverdueCard from "./OverdueCard.js";
import RepeatingDefectsCard from "./RepeatingDefectsCard.js";
import { CardRow } from "./ReportCard.js";
import ReportFilters from "./ReportFilters.js";

const DEFAULT_PERIOD = "sixMonths";

/** The preset that the link names, or undefined if it has dates of its own. */
const getPeriod = ({ period, from, to }) => {
  if (from || to) return undefined;
  return Object.keys(PERIOD_PRESETS).includes(period) ? period : DEFAULT_PERIOD;
};

const isReportEmpty = ({ opened, months, appointmentsByStatus }) =>
  opened === 0 &&
  months.every(({ resolved }) => resolved === 0) &&
  Object.values(appointmentsByStatus).every((count) => count === 0);

const Dashboard = ({ report, filters }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { hasPermission } = useSession();
  if (isReportEmpty(report)) return <EmptyPeriod />;

  const openCases = (figureFilters) =>
    openLink(appendQuery("/admin/reports/cases", { ...filters, ...figureFilters }));
  const openAppointments = hasPermission(APPOINTMENT_PERMISSIONS)
    ? (status) => openLink(appendQuery("/admin/reports/appointments", { ...filters, status }))
    : undefined;
  const rows = buildBarRows(t, report, { openCases, openAppointments });

  return (
    <>
      <HeadlineFigures report={report} onOpenCases={openCases} />
      <CardRow>
        <MonthlyCard months={report.months} onOpenCases={openCases} />
        <BarCard title={t("reports.byStatus")} rows={rows.statuses} />
        <BarCard title={t("reports.byCategory")} rows={rows.categories} />
      </CardRow>
      <CardRow>
        <OverdueCard report={report} onOpenCases={openCases} />
      </CardRow>
      <CardRow>
        <BarCard title={t("reports.workload")} rows={rows.workload} />
        <RepeatingDefectsCard defects={report.repeatingDefects} onOpenCases={openCases} />
      </CardRow>
      <CardRow>
        <BarCard title={t("reports.byType")} rows={rows.types} />
        <BarCard title={t("reports.byProject")} rows={rows.projects} />
        <BarCard title={t("reports.appointments")} rows={rows.appointments} />
      </CardRow>
    </>
  );
};

const ReportsScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { data: projects = [] } = useProjects();
  const today = useToday(projects.filter(({ id }) => !params.projectId || id === params.projectId));
  const period = getPeriod(params);
  const { from, to } = period ? PERIOD_PRESETS[period](today) : params;
  const filters = { from, to, projectId: params.projectId };
  const query = useReport(filters, { subscribed: useIsFocused() });
  const filterChips = <ReportFilters filters={filters} period={period} onChange={setParams} />;

  return (
    <ScrollScreen
      isFullWidth
      title={t("reports.title")}
      isBusy={query.isRefetching}
      actions={
        <>
          {isWide && filterChips}
          <ExportButton filters={filters} />
        </>
      }
    >
      {!isWide && filterChips}
      <QueryState query={query}>
        {(report) => <Dashboard report={report} filters={filters} />}
      </QueryState>
    </ScrollScreen>
  );
};

export default ReportsScreen;
