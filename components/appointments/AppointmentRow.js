import { StyleSheet, View } from "react-native";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import Card from "../common/Card.js";
import Text from "../common/Text.js";
import Icon from "../icons/Icon.js";
import AppointmentStatusTag from "./AppointmentStatusTag.js";
import { describeZonedInterval, getAppointmentTitle } from "./appointmentText.js";

/** An appointment in one row. It opens the appointment's own screen. */
const AppointmentRow = ({ appointment, title, ...cardProps }) => {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const { openLink } = useRouter();
  return (
    <Card
      variant={appointment.status === "booked" ? "raised" : "flat"}
      style={[layout.row, styles.card]}
      onPress={() => openLink(`/appointments/${appointment.id}`)}
      {...cardProps}
    >
      <Icon name="calendar-outline" />
      <View style={layout.fill}>
        <View style={layout.tightRow}>
          <Text variant="strong" style={layout.fill}>
            {title ?? getAppointmentTitle(t, appointment)}
          </Text>
          <AppointmentStatusTag status={appointment.status} />
        </View>
        {isStaff && <Text>{joinDetails(appointment.clientName, appointment.unitCode)}</Text>}
        <Text variant="meta">{describeZonedInterval(t, appointment)}</Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });

export default AppointmentRow;
