import { useEffect, useEffectEvent } from "react";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import Button from "../common/Button.js";
import ErrorBanner from "../common/ErrorBanner.js";
import { SubmitContext } from "../common/SubmitContext.js";
import DiscardModal from "./DiscardModal.js";
import SheetModal from "./SheetModal.js";

/** A short `useForm` form in a sheet. Mount it to open it. It calls `onClose` once it is saved. */
const FormModal = ({ form, title, submitTitle, variant, onClose, children }) => {
  const { t } = useTranslation();
  const discardModal = useModal();
  const handleSaved = useEffectEvent(onClose);

  useEffect(() => {
    if (form.savedState) handleSaved();
  }, [form.savedState]);

  const footer = (
    <>
      <ErrorBanner message={form.errorMessage} />
      <Button
        title={submitTitle ?? t("common.save")}
        variant={variant}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <SheetModal
      visible
      title={title}
      footer={footer}
      onClose={form.isDirty ? discardModal.open : onClose}
    >
      <SubmitContext value={form.submit}>{children}</SubmitContext>
      <DiscardModal
        visible={discardModal.visible}
        onConfirm={onClose}
        onClose={discardModal.close}
      />
    </SheetModal>
  );
};

export default FormModal;
