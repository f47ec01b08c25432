import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import DeleteButton from "../../components/forms/DeleteButton.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useBlockDay, useClearDay } from "../../services/queries/slots.js";

/** The bulk actions of one day's `slots`. `onAction` runs before each change. */
const DayActions = ({ project, type, date, slots, onAction }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const { openLink } = useRouter();
  const day = { projectId: project.id, type, date };
  const blockDay = useBlockDay(day);
  const clearDay = useClearDay(day);
  const isBlocked = slots.every((slot) => slot.blocked);
  const blockedBookingCount = slots
    .filter((slot) => slot.blocked)
    .reduce((total, slot) => total + slot.booked, 0);

  const handleToggleBlocked = () => {
    onAction();
    blockDay.mutate(!isBlocked);
  };

  const handleClear = () => {
    onAction();
    return clearDay.mutateAsync();
  };

  return (
    <>
      <ButtonRow>
        <Button
          title={t(isBlocked ? "availability.unblockDay" : "availability.blockDay")}
          variant="secondary"
          loading={blockDay.isPending}
          onPress={handleToggleBlocked}
        />
        {slots.some((slot) => slot.booked === 0) && (
          <DeleteButton
            title={t("availability.clearDay")}
            message={t("availability.clearDayMessage")}
            onDelete={handleClear}
          />
        )}
      </ButtonRow>
      {blockedBookingCount > 0 && (
        <Banner message={t("availability.bookingsKept", { count: blockedBookingCount })}>
          {hasPermission("appointment.manage") && (
            <Button
              title={t("availability.seeBookings")}
              variant="secondary"
              onPress={() => openLink(`/agenda?projectId=${project.id}&date=${date}`)}
            />
          )}
        </Banner>
      )}
    </>
  );
};

export default DayActions;
