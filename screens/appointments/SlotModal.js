import { getStartTitle } from "../../components/appointments/appointmentText.js";
import Button from "../../components/common/Button.js";
import RowCard from "../../components/common/RowCard.js";
import Text from "../../components/common/Text.js";
import TextField from "../../components/common/TextField.js";
import ErrorBanner from "../../components/common/ErrorBanner.js";
import QueryState from "../../components/layout/QueryState.js";
import FormModal from "../../components/modals/FormModal.js";
import SheetModal from "../../components/modals/SheetModal.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { slotChangeSchema } from "../../rules/slotSchemas.js";
import { useSlotBookings } from "../../services/queries/appointments.js";
import { useDeleteSlot, useEditSlot } from "../../services/queries/slots.js";
import { colors, layout } from "../../styles/index.js";
import { getErrorMessage } from "../../utils/errors.js";
import { joinDetails } from "../../utils/format.js";
import TimeRangeFields from "./TimeRangeFields.js";

const SlotBookings = ({ slotId, onOpen }) => {
  const query = useSlotBookings(slotId);
  return (
    <QueryState query={query}>
      {(bookings) =>
        bookings.map(({ id, clientName, unitCode, note }) => (
          <RowCard
            key={id}
            variant="flat"
            icon="person-outline"
            title={clientName}
            subtitle={joinDetails(unitCode, note)}
            onPress={() => onOpen(id)}
          />
        ))
      }
    </QueryState>
  );
};

const SlotEditModal = ({ slot: { id, booked, date, startTime, endTime, capacity }, onClose }) => {
  const { t } = useTranslation();
  const editSlot = useEditSlot(id);
  const form = useForm({
    schema: slotChangeSchema,
    initialValues: { date, startTime, endTime, capacity },
    onSubmit: (input) => editSlot.mutateAsync(input),
  });
  return (
    <FormModal form={form} title={t("availability.editSlot")} onClose={onClose}>
      {booked === 0 && <TimeRangeFields form={form} />}
      <TextField
        label={t("availability.capacity")}
        inputMode="numeric"
        {...form.getField("capacity")}
      />
    </FormModal>
  );
};

const SlotModal = ({ slot, onClose }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const { openLink } = useRouter();
  const editSlot = useEditSlot(slot.id);
  const deleteSlot = useDeleteSlot(slot.id);
  const editModal = useModal();
  const { booked, capacity, blocked } = slot;
  const error = editSlot.error ?? deleteSlot.error;

  const handleOpenBooking = (id) => {
    onClose();
    openLink(`/appointments/${id}`);
  };

  return (
    <SheetModal visible title={getStartTitle(t, slot)} onClose={onClose}>
      <Text color={colors.muted} style={layout.centerText}>
        {joinDetails(
          t("availability.occupancy", { booked, capacity }),
          blocked && t("availability.blocked"),
        )}
      </Text>
      {booked > 0 && hasPermission("appointment.manage") && (
        <SlotBookings slotId={slot.id} onOpen={handleOpenBooking} />
      )}
      <ErrorBanner message={error && getErrorMessage(error, t)} />
      <Button
        title={t(blocked ? "availability.unblockSlot" : "availability.blockSlot")}
        loading={editSlot.isPending}
        onPress={() => editSlot.mutate({ blocked: !blocked })}
      />
      <Button title={t("availability.editSlot")} variant="secondary" onPress={editModal.open} />
      {booked === 0 && (
        <Button
          title={t("availability.deleteSlot")}
          variant="danger"
          loading={deleteSlot.isPending}
          onPress={() => deleteSlot.mutate()}
        />
      )}
      {editModal.visible && <SlotEditModal slot={slot} onClose={editModal.close} />}
    </SheetModal>
  );
};

export default SlotModal;
