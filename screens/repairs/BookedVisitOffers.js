import { View } from "react-native";
import {
  describeZonedInterval,
  getAppointmentTitle,
} from "../../components/appointments/appointmentText.js";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useAddCaseToVisit } from "../../services/queries/repairs.js";
import { showToast } from "../../utils/toasts.js";

/** Offers to add the case to one of its unit's upcoming `visits`. */
const BookedVisitOffers = ({ caseId, visits }) => {
  const { t } = useTranslation();
  const { goBack } = useRouter();
  const addToVisit = useAddCaseToVisit(caseId);

  const handleAdded = () => {
    showToast(t("repairs.added"));
    goBack();
  };

  return visits.map((visit) => (
    <Card key={visit.id}>
      <View>
        <Text variant="strong">{getAppointmentTitle(t, visit)}</Text>
        <Text variant="meta">{describeZonedInterval(t, visit)}</Text>
      </View>
      <Button
        title={t("repairs.addToVisit")}
        variant="secondary"
        disabled={addToVisit.isPending}
        onPress={() => addToVisit.mutate(visit.id, { onSuccess: handleAdded })}
      />
    </Card>
  ));
};

export default BookedVisitOffers;
