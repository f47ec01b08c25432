import AppointmentRow from "../../components/appointments/AppointmentRow.js";
import AppointmentStatusTag from "../../components/appointments/AppointmentStatusTag.js";
import { getAppointmentTitle } from "../../components/appointments/appointmentText.js";
import TableScreen from "../../components/layout/TableScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useAppointments } from "../../services/queries/appointments.js";
import { joinDetails } from "../../utils/format.js";
import EmptyPeriod from "./EmptyPeriod.js";
import { useDateRangeLabel } from "./useDateRangeLabel.js";

const buildColumns = (t, formatDate) => [
  {
    key: "date",
    title: t("appointments.date"),
    width: 156,
    variant: "strong",
    render: (row) => `${formatDate(row.date)}, ${row.startTime}`,
  },
  {
    key: "type",
    title: t("reports.columns.type"),
    flex: 2,
    render: (row) => getAppointmentTitle(t, row),
  },
  { key: "clientName", title: t("reports.columns.client"), flex: 2 },
  { key: "projectName", title: t("reports.columns.project"), flex: 2, isOptional: true },
  { key: "unitCode", title: t("reports.columns.unit") },
  {
    key: "status",
    title: t("reports.columns.status"),
    width: 96,
    render: (row) => <AppointmentStatusTag status={row.status} />,
  },
];

/** Lists the appointments behind one figure. */
const ReportAppointmentsScreen = ({ params: { from, to, projectId, status } }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { openLink } = useRouter();
  const query = useAppointments({ from, to, projectId, status });
  const rangeLabel = useDateRangeLabel({ from, to });
  const statusLabel = t(`appointmentStatuses.${status}`, { defaultValue: "" });
  return (
    <TableScreen
      title={joinDetails(t("appointments.title"), statusLabel)}
      subtitle={joinDetails(rangeLabel, projectId && query.data?.[0]?.projectName)}
      query={query}
      columns={buildColumns(t, formatDate)}
      onRowPress={({ id }) => openLink(`/appointments/${id}`)}
      renderItem={(appointment) => <AppointmentRow appointment={appointment} />}
      empty={<EmptyPeriod />}
    />
  );
};

export default ReportAppointmentsScreen;
