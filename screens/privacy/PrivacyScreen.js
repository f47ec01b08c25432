import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import ConfirmModal from "../../components/modals/ConfirmModal.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useShareDownload } from "../../services/queries/files.js";
import {
  useOwnDeletionRequest,
  useRequestDeletion,
  useWithdrawDeletion,
} from "../../services/queries/privacy.js";
import { colors, layout } from "../../styles/index.js";
import RetentionSummary from "./RetentionSummary.js";

const ExportCard = () => {
  const { t } = useTranslation();
  const download = useShareDownload();
  const handleExport = () =>
    download.mutate({ path: "/me/export", name: t("privacy.fileName"), mime: "application/zip" });

  return (
    <Card style={layout.stack}>
      <Text variant="cardTitle">{t("privacy.exportTitle")}</Text>
      <Text color={colors.muted}>{t("privacy.exportMessage")}</Text>
      <Button
        title={t("privacy.export")}
        icon="download-outline"
        loading={download.isPending}
        onPress={handleExport}
      />
    </Card>
  );
};

const DeletionCard = ({ requestedAt }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const requestDeletion = useRequestDeletion();
  const withdrawDeletion = useWithdrawDeletion();
  const confirmModal = useModal();

  return (
    <Card style={layout.stack}>
      <Text variant="cardTitle">{t("privacy.deletionTitle")}</Text>
      <RetentionSummary />
      {requestedAt ? (
        <Banner
          title={t("privacy.pendingTitle", { date: formatDate(requestedAt) })}
          message={t("privacy.pendingMessage")}
        >
          <Button
            title={t("privacy.withdraw")}
            variant="secondary"
            loading={withdrawDeletion.isPending}
            onPress={() => withdrawDeletion.mutate()}
          />
        </Banner>
      ) : (
        <Button title={t("privacy.request")} variant="danger" onPress={confirmModal.open} />
      )}
      <ConfirmModal
        visible={confirmModal.visible}
        title={t("privacy.requestTitle")}
        message={t("privacy.requestMessage")}
        confirmTitle={t("privacy.sendRequest")}
        variant="danger"
        onConfirm={requestDeletion.mutateAsync}
        onClose={confirmModal.close}
      />
    </Card>
  );
};

const PrivacyScreen = () => {
  const { t } = useTranslation();
  return (
    <ScrollScreen hasHero title={t("privacy.title")} query={useOwnDeletionRequest()}>
      {({ requestedAt }) => (
        <>
          <ExportCard />
          <DeletionCard requestedAt={requestedAt} />
        </>
      )}
    </ScrollScreen>
  );
};

export default PrivacyScreen;
