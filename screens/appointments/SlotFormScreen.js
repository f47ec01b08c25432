import { useEffect, useState } from "react";
import { getStartTitle } from "../../components/appointments/appointmentText.js";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import ErrorBanner from "../../components/common/ErrorBanner.js";
import FormScreen from "../../components/layout/FormScreen.js";
import StepFooter from "../../components/layout/StepFooter.js";
import { useIsOnline } from "../../context/SyncContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";

/** While this holds, live updates reflect the user's own booking and must not raise warnings. */
export const isConfirming = (form) => form.isSubmitting || Boolean(form.savedState);

/** A FormScreen whose ink footer confirms the slot chosen in `selection`. */
const SlotFormScreen = ({ form, selection, summary, submitTitle, isDisabled, ...screenProps }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [submittedSlot, setSubmittedSlot] = useState(null);
  const slot = isConfirming(form) ? submittedSlot : selection.slot;

  // A refusal can mean that the socket missed a change.
  const { refetch } = selection.query;
  useEffect(() => {
    if (form.errorMessage) refetch();
  }, [form.errorMessage, refetch]);

  const getFooterError = () => {
    if (isConfirming(form)) return null;
    if (selection.isSlotTaken) return t("errors.slot_taken");
    return selection.slotId === submittedSlot?.id ? form.errorMessage : null;
  };

  const handleConfirm = () => {
    setSubmittedSlot(slot);
    form.submit();
  };

  const footer = (
    <>
      {isOnline ? (
        <ErrorBanner message={getFooterError()} />
      ) : (
        <Banner message={t("appointments.offline")} />
      )}
      <StepFooter
        title={slot ? getStartTitle(t, slot) : t("appointments.chooseTime")}
        detail={summary}
      >
        <Button
          title={submitTitle ?? t("appointments.confirm")}
          loading={isConfirming(form)}
          disabled={!slot || !isOnline || isDisabled}
          onPress={handleConfirm}
        />
      </StepFooter>
    </>
  );

  return (
    <FormScreen form={form} footer={footer} footerVariant="ink" isRefreshable {...screenProps} />
  );
};

export default SlotFormScreen;
