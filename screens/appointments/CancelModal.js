import Text from "../../components/common/Text.js";
import TextField from "../../components/common/TextField.js";
import FormModal from "../../components/modals/FormModal.js";
import { useSession } from "../../context/SessionContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { describeStart } from "../../rules/appointments.js";
import { cancellationSchema } from "../../rules/appointmentSchemas.js";
import { useCancelAppointment } from "../../services/queries/appointments.js";
import { colors, layout } from "../../styles/index.js";
import { showToast } from "../../utils/toasts.js";

const CancelModal = ({ appointment, onClose }) => {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const cancelAppointment = useCancelAppointment(appointment.id);
  const form = useForm({
    schema: cancellationSchema,
    initialValues: { reason: "" },
    onSubmit: async (input) => {
      await cancelAppointment.mutateAsync(input);
      showToast(t("appointments.cancelled"));
    },
  });
  return (
    <FormModal
      form={form}
      title={t("appointments.cancelTitle")}
      submitTitle={t("appointments.cancelConfirm")}
      variant="danger"
      onClose={onClose}
    >
      <Text color={colors.muted} style={layout.centerText}>
        {t("appointments.cancelMessage", { start: describeStart(t, appointment) })}
      </Text>
      <TextField
        label={t(isStaff ? "appointments.staffReason" : "appointments.clientReason")}
        {...form.getField("reason")}
      />
    </FormModal>
  );
};

export default CancelModal;
