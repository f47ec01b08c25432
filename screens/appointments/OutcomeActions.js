import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import StartHandoverButton from "../../components/handover/StartHandoverButton.js";
import { useSession } from "../../context/SessionContext.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { APPOINTMENT_OUTCOMES, canRecordOutcome } from "../../rules/appointments.js";
import { useRecordOutcome } from "../../services/queries/appointments.js";

/** What staff do when the client arrives, or fails to. */
const OutcomeActions = ({ appointment }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const now = useNow();
  const { id, unitId, type, status } = appointment;
  const recordOutcome = useRecordOutcome(id);
  const canStartHandover =
    type === "delivery" && status === "booked" && hasPermission("handover.manage");
  const outcomes = canRecordOutcome(appointment, now)
    ? APPOINTMENT_OUTCOMES.filter((outcome) => outcome !== status)
    : [];

  if (!canStartHandover && outcomes.length === 0) return null;
  return (
    <ButtonRow>
      {canStartHandover && <StartHandoverButton unitId={unitId} appointmentId={id} />}
      {outcomes.map((outcome) => (
        <Button
          key={outcome}
          title={t(`agenda.outcomes.${outcome}`)}
          variant="secondary"
          disabled={recordOutcome.isPending}
          onPress={() => recordOutcome.mutate({ status: outcome })}
        />
      ))}
    </ButtonRow>
  );
};

export default OutcomeActions;
