import Banner from "../../components/common/Banner.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { describeStart } from "../../rules/appointments.js";
import { rescheduleSchema } from "../../rules/appointmentSchemas.js";
import {
  useAppointment,
  useClientBookings,
  useRescheduleAppointment,
} from "../../services/queries/appointments.js";
import { useCurrentSlots } from "../../services/queries/slots.js";
import { joinDetails } from "../../utils/format.js";
import { showToast } from "../../utils/toasts.js";
import SlotFormScreen from "./SlotFormScreen.js";
import SlotPicker from "./SlotPicker.js";
import { useOpenSlots } from "./useSlotMonth.js";

const RescheduleForm = ({ appointment }) => {
  const { t } = useTranslation();
  const { id, projectId, clientId, type } = appointment;
  const reschedule = useRescheduleAppointment(id);
  const bookings = useClientBookings(projectId, clientId);
  const selection = useOpenSlots({ projectId, type, bookings });
  const form = useForm({
    schema: rescheduleSchema,
    initialValues: {},
    buildInput: () => ({ slotId: selection.slotId }),
    onSubmit: async (input) => {
      const moved = await reschedule.mutateAsync(input);
      showToast(t("appointments.movedTo", { start: describeStart(t, moved) }));
    },
  });

  return (
    <SlotFormScreen
      title={t("appointments.reschedule")}
      subtitle={joinDetails(appointment.clientName, appointment.unitCode)}
      form={form}
      selection={selection}
      summary={joinDetails(t(`appointmentTypes.${type}`), appointment.projectName)}
      submitTitle={t("appointments.confirmMove")}
    >
      <Banner
        tone="success"
        title={t("appointments.currentStart", { start: describeStart(t, appointment) })}
        message={t("appointments.keptUntilMoved")}
      />
      <SlotPicker selection={selection} city={appointment.projectCity} />
    </SlotFormScreen>
  );
};

const RescheduleScreen = ({ params }) => {
  const { t } = useTranslation();
  const query = useAppointment(params.appointmentId);
  // The link names the project and type, so that the slots load together with the appointment.
  useCurrentSlots(params);
  return (
    <RecordLoader query={query} title={t("appointments.reschedule")}>
      {(appointment) => <RescheduleForm appointment={appointment} />}
    </RecordLoader>
  );
};

export default RescheduleScreen;
