import { View } from "react-native";
import AppointmentStatusTag from "../../components/appointments/AppointmentStatusTag.js";
import {
  describeTimes,
  getAppointmentTitle,
} from "../../components/appointments/appointmentText.js";
import ClientRow from "../../components/clients/ClientRow.js";
import Banner from "../../components/common/Banner.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isUpcoming, MISSED_STATUSES } from "../../rules/appointments.js";
import { useAppointment } from "../../services/queries/appointments.js";
import { useMarkLinkRead } from "../../services/queries/notifications.js";
import { colors, layout } from "../../styles/index.js";
import { capitalizeText, joinDetails } from "../../utils/format.js";
import BookButton from "./BookButton.js";
import CalendarButton from "./CalendarButton.js";
import ChangeActions from "./ChangeActions.js";
import OutcomeActions from "./OutcomeActions.js";

const AppointmentSummary = ({ appointment, canManage }) => {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  const { user } = useSession();
  const now = useNow();
  return (
    <Card style={layout.stack}>
      <View style={layout.tightRow}>
        <Text variant="cardTitle" style={layout.fill}>
          {getAppointmentTitle(t, appointment)}
        </Text>
        <AppointmentStatusTag status={appointment.status} />
      </View>
      <View>
        <Text variant="headline" color={colors.teal}>
          {capitalizeText(formatPattern(appointment.date, "EEE d MMM yyyy"))}
        </Text>
        <Text variant="large">
          {joinDetails(
            describeTimes(appointment),
            t("appointments.cityTime", { city: appointment.projectCity }),
          )}
        </Text>
      </View>
      {canManage ? (
        <ClientRow record={appointment} />
      ) : (
        <>
          <DetailRow label={t("projects.project")} value={appointment.projectName} />
          <DetailRow label={t("projects.unit")} value={appointment.unitCode} />
          {appointment.clientId !== user.id && (
            <DetailRow label={t("cases.client")} value={appointment.clientName} />
          )}
        </>
      )}
      {Boolean(appointment.note) && (
        <View>
          <Text color={colors.muted}>{t("appointments.note")}</Text>
          <Text selectable>{appointment.note}</Text>
        </View>
      )}
      {isUpcoming(appointment, now) && (
        <CalendarButton appointment={appointment} variant={canManage ? "secondary" : "primary"} />
      )}
    </Card>
  );
};

// A repair visit is booked again from its case.
const isRebookable = ({ status, cases }) => MISSED_STATUSES.includes(status) && cases.length === 0;

const AppointmentScreen = ({ params: { appointmentId, confirmed } }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const canManage = useSession().hasPermission("appointment.manage");
  const query = useAppointment(appointmentId);
  const isBooked = query.data?.status === "booked";
  useMarkLinkRead(`/appointments/${appointmentId}`);

  return (
    <ScrollScreen
      hasHero
      title={t(confirmed && isBooked ? "appointments.confirmed" : "appointments.appointment")}
      query={query}
    >
      {(appointment) => (
        <>
          <AppointmentSummary appointment={appointment} canManage={canManage} />
          {Boolean(appointment.cancelReason) && (
            <Banner title={t("appointments.cancelReason")} message={appointment.cancelReason} />
          )}
          {canManage && isBooked && appointment.isSlotBlocked && (
            <Banner message={t("agenda.slotBlockedHint")} />
          )}
          {canManage && <OutcomeActions appointment={appointment} />}
          <ChangeActions appointment={appointment} />
          {!canManage && isRebookable(appointment) && (
            <BookButton
              title={t("appointments.bookAgain")}
              projectId={appointment.projectId}
              type={appointment.type}
            />
          )}
          {appointment.cases.length > 0 && <SectionLabel>{t("repairs.coveredCases")}</SectionLabel>}
          {appointment.cases.map(({ id, number, title }) => (
            <RowCard
              key={id}
              icon="construct-outline"
              title={title}
              subtitle={number}
              onPress={() => openLink(`/cases/${id}`)}
            />
          ))}
        </>
      )}
    </ScrollScreen>
  );
};

export default AppointmentScreen;
