import { useState } from "react";
import { View } from "react-native";
import Avatar from "../../components/common/Avatar.js";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import EmptyState from "../../components/common/EmptyState.js";
import Text from "../../components/common/Text.js";
import ListScreen from "../../components/layout/ListScreen.js";
import ConfirmModal from "../../components/modals/ConfirmModal.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useAnonymizeUser, useDeletionRequests } from "../../services/queries/privacy.js";
import { layout } from "../../styles/index.js";
import RetentionSummary from "./RetentionSummary.js";

const RequestCard = ({ client, onAnonymize }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { openLink } = useRouter();
  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <Avatar name={client.fullName} />
        <View style={layout.fill}>
          <Text variant="cardTitle">{client.fullName}</Text>
          <Text variant="meta">{client.email}</Text>
        </View>
      </View>
      <DetailRow label={t("deletionRequests.requestedOn")} value={formatDate(client.requestedAt)} />
      <ButtonRow>
        <Button
          title={t("deletionRequests.viewClient")}
          variant="secondary"
          onPress={() => openLink(`/admin/users/${client.id}`)}
        />
        <Button title={t("deletionRequests.anonymize")} variant="danger" onPress={onAnonymize} />
      </ButtonRow>
    </Card>
  );
};

const DeletionRequestsScreen = () => {
  const { t } = useTranslation();
  const anonymizeUser = useAnonymizeUser();
  const [selectedClient, setSelectedClient] = useState(null);

  return (
    <>
      <ListScreen
        title={t("deletionRequests.title")}
        query={useDeletionRequests()}
        renderItem={(client) => (
          <RequestCard client={client} onAnonymize={() => setSelectedClient(client)} />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t("deletionRequests.emptyTitle")}
            message={t("deletionRequests.emptyMessage")}
          />
        }
      />
      {selectedClient && (
        <ConfirmModal
          visible
          title={t("deletionRequests.confirmTitle", { name: selectedClient.fullName })}
          message={t("deletionRequests.confirmMessage")}
          confirmTitle={t("deletionRequests.anonymize")}
          variant="danger"
          onConfirm={() => anonymizeUser.mutateAsync(selectedClient.id)}
          onClose={() => setSelectedClient(null)}
        >
          <RetentionSummary />
        </ConfirmModal>
      )}
    </>
  );
};

export default DeletionRequestsScreen;
