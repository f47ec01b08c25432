import { View } from "react-native";
import AppointmentStatusTag from "../../components/appointments/AppointmentStatusTag.js";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import Touchable from "../../components/common/Touchable.js";
import Icon from "../../components/icons/Icon.js";
import { useRouter } from "../../context/RouterContext.js";
import { colors, layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";

/** An appointment in a list, with its actions as children. Without `onPress` it opens its screen. */
const AppointmentCard = ({
  appointment,
  overline,
  title,
  subtitle,
  isSelected,
  onPress,
  children,
}) => {
  const { openLink } = useRouter();
  return (
    <Card
      variant={appointment.status === "booked" ? "raised" : "flat"}
      isSelected={isSelected}
      style={layout.stack}
    >
      <Touchable
        style={layout.tightStack}
        onPress={onPress ?? (() => openLink(`/appointments/${appointment.id}`))}
      >
        <View style={layout.tightRow}>
          <Text variant="strong" color={colors.tealText} style={layout.fill}>
            {overline}
          </Text>
          <AppointmentStatusTag status={appointment.status} />
          <Icon name="chevron-forward" size={18} color={colors.muted} />
        </View>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="meta">{subtitle}</Text>
        {Boolean(appointment.note) && <Text numberOfLines={3}>{appointment.note}</Text>}
        {appointment.cases.map((caseRecord) => (
          <View key={caseRecord.id} style={layout.tightRow}>
            <Icon name="construct-outline" size={16} />
            <Text numberOfLines={2} style={layout.fill}>
              {joinDetails(caseRecord.number, caseRecord.title)}
            </Text>
          </View>
        ))}
      </Touchable>
      {children}
    </Card>
  );
};

export default AppointmentCard;
