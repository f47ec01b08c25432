import { useEffect, useState } from "react";
import { useDraft } from "../../hooks/useDraft.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import Banner from "../common/Banner.js";
import Button from "../common/Button.js";
import ErrorBanner from "../common/ErrorBanner.js";
import DiscardModal from "../modals/DiscardModal.js";
import FormScreen from "./FormScreen.js";

/** A FormScreen whose values are kept as the draft `draftName` until they are saved or discarded. */
const DraftFormScreen = ({ form, draftName, draftVersion, children, ...screenProps }) => {
  const { t } = useTranslation();
  const { values, setValues, isDirty, savedState } = form;
  const { isLoaded, draft, saveDraft, clearDraft, errorMessage } = useDraft(draftName, {
    version: draftVersion,
  });
  const startOverModal = useModal();
  const [initialValues] = useState(values);
  // Where the form's values came from: "initial", "draft", or null until that is settled.
  const [origin, setOrigin] = useState(null);
  if (!origin && isLoaded && draft === null) setOrigin("initial");
  if (!origin && values === draft) setOrigin("draft");

  useEffect(() => {
    if (!origin && draft) setValues(draft);
  }, [origin, draft, setValues]);

  useEffect(() => {
    if (!origin) return;
    if (isDirty && !savedState) saveDraft(values);
    else clearDraft();
  }, [origin, values, isDirty, savedState, saveDraft, clearDraft]);

  const handleStartOver = () => {
    setValues(initialValues);
    setOrigin("initial");
  };

  return (
    <FormScreen form={form} onDiscard={clearDraft} {...screenProps}>
      {origin === "draft" && (
        <Banner message={t("sync.draftRestored")}>
          <Button title={t("sync.startOver")} variant="secondary" onPress={startOverModal.open} />
        </Banner>
      )}
      <ErrorBanner message={errorMessage !== form.errorMessage && errorMessage} />
      {origin && children}
      <DiscardModal
        visible={startOverModal.visible}
        onConfirm={handleStartOver}
        onClose={startOverModal.close}
      />
    </FormScreen>
  );
};

export default DraftFormScreen;
