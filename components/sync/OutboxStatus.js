import { useServices } from "../../context/ServicesContext.js";
import { useIsOnline } from "../../context/SyncContext.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors } from "../../styles/index.js";
import Banner from "../common/Banner.js";
import Button from "../common/Button.js";
import ButtonRow from "../common/ButtonRow.js";
import ProgressBar from "../common/ProgressBar.js";
import Text from "../common/Text.js";
import DiscardModal from "../modals/DiscardModal.js";

/** The progress of an outbox item, and what the user can do if it failed or was refused. */
const OutboxStatus = ({ item, onEdit }) => {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const isOnline = useIsOnline();
  const discardModal = useModal();

  const discardButton = (
    <Button title={t("common.discard")} variant="danger" onPress={discardModal.open} />
  );
  const discardConfirmation = (
    <DiscardModal
      visible={discardModal.visible}
      cancelTitle={t("common.cancel")}
      onConfirm={() => outbox.removeItem(item.id)}
      onClose={discardModal.close}
    />
  );

  if (item.status === "sent") return null;
  if (item.status === "refused") {
    return (
      <Banner tone="danger" title={t("sync.refused")} message={item.refusalMessage}>
        <ButtonRow>
          {onEdit && <Button title={t("common.edit")} variant="secondary" onPress={onEdit} />}
          {discardButton}
        </ButtonRow>
        {discardConfirmation}
      </Banner>
    );
  }

  const isUploading = item.progress !== null;
  return (
    <>
      <Text variant="meta" color={colors.amberText}>
        {t("sync.notReceived")}
      </Text>
      {isUploading && (
        <ProgressBar percent={item.progress * 100} height={6} label={t("files.uploading")} />
      )}
      {!isUploading && isOnline && item.failureCount > 0 && (
        <ButtonRow>
          <Button title={t("common.retry")} variant="secondary" onPress={outbox.drainAll} />
          {discardButton}
        </ButtonRow>
      )}
      {discardConfirmation}
    </>
  );
};

export default OutboxStatus;
