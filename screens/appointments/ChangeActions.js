import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Text from "../../components/common/Text.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useModal } from "../../hooks/useModal.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { canClientChange, isUpcoming } from "../../rules/appointments.js";
import { appendQuery } from "../../utils/queryString.js";
import CancelModal from "./CancelModal.js";

/** Reschedule and Cancel, or the reason why a client can no longer use them. */
const ChangeActions = ({ appointment }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const { openLink } = useRouter();
  const now = useNow();
  const cancelModal = useModal();
  const { id, projectId, type } = appointment;

  const isChangeable = hasPermission("appointment.manage")
    ? appointment.status === "booked"
    : canClientChange(appointment, now);
  if (!isChangeable) {
    return (
      isUpcoming(appointment, now) && <Text variant="meta">{t("errors.change_too_late")}</Text>
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          title={t("appointments.reschedule")}
          variant="secondary"
          onPress={() =>
            openLink(appendQuery(`/appointments/${id}/reschedule`, { projectId, type }))
          }
        />
        <Button title={t("common.cancel")} variant="danger" onPress={cancelModal.open} />
      </ButtonRow>
      {cancelModal.visible && <CancelModal appointment={appointment} onClose={cancelModal.close} />}
    </>
  );
};

export default ChangeActions;
