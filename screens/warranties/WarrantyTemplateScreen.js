import { useState } from "react";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import EmptyState from "../../components/common/EmptyState.js";
import RowCard from "../../components/common/RowCard.js";
import Text from "../../components/common/Text.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import ConfirmModal from "../../components/modals/ConfirmModal.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useProject } from "../../services/queries/projects.js";
import {
  useApplyTemplate,
  useCreateStandardTemplate,
  useWarrantyTemplate,
} from "../../services/queries/warranties.js";
import { showToast } from "../../utils/toasts.js";
import { TemplateItemModal } from "./WarrantyModals.js";

const ApplyButton = ({ projectId }) => {
  const { t } = useTranslation();
  const applyTemplate = useApplyTemplate(projectId);
  const modal = useModal();

  const handleConfirm = async () => {
    const { changedUnits } = await applyTemplate.mutateAsync();
    showToast(
      changedUnits === 0
        ? t("warrantyTemplate.alreadyApplied")
        : t("warrantyTemplate.applied", { count: changedUnits }),
    );
  };

  return (
    <>
      <Button title={t("warrantyTemplate.apply")} variant="secondary" onPress={modal.open} />
      <ConfirmModal
        visible={modal.visible}
        title={t("warrantyTemplate.apply")}
        message={t("warrantyTemplate.applyMessage")}
        confirmTitle={t("warrantyTemplate.confirmApply")}
        onConfirm={handleConfirm}
        onClose={modal.close}
      />
    </>
  );
};

const EmptyTemplate = ({ projectId }) => {
  const { t } = useTranslation();
  const createStandardTemplate = useCreateStandardTemplate(projectId);
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t("warrantyTemplate.emptyTitle")}
      message={t("warrantyTemplate.emptyMessage")}
    >
      <Button
        title={t("warrantyTemplate.useStandard")}
        variant="secondary"
        loading={createStandardTemplate.isPending}
        onPress={() => createStandardTemplate.mutate()}
      />
    </EmptyState>
  );
};

const WarrantyTemplateScreen = ({ params: { projectId } }) => {
  const { t } = useTranslation();
  const query = useWarrantyTemplate(projectId);
  const { data: project } = useProject(projectId);
  const [editedItem, setEditedItem] = useState(null);

  const renderItem = (item) => (
    <RowCard
      key={item.id}
      icon="shield-checkmark-outline"
      title={item.component}
      subtitle={t("warranties.monthCount", { count: item.months })}
      onPress={() => setEditedItem(item)}
    />
  );

  return (
    <>
      <ScrollScreen
        hasHero
        title={t("warrantyTemplate.title")}
        subtitle={project?.name}
        query={query}
        primaryAction={
          query.data && (
            <Button
              title={t("warrantyTemplate.add")}
              icon="add"
              onPress={() => setEditedItem({ projectId })}
            />
          )
        }
      >
        {(items) => (
          <>
            <Card>
              <Text>{t("warrantyTemplate.hint")}</Text>
              {items.length > 0 && <ApplyButton projectId={projectId} />}
            </Card>
            {items.length > 0 ? items.map(renderItem) : <EmptyTemplate projectId={projectId} />}
          </>
        )}
      </ScrollScreen>
      {editedItem && <TemplateItemModal item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
};

export default WarrantyTemplateScreen;
