import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import IconButton from "../../components/common/IconButton.js";
import RowCard from "../../components/common/RowCard.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useProjectPhases, useReorderPhases } from "../../services/queries/phases.js";
import { useProject } from "../../services/queries/projects.js";
import { PhaseModal, StandardPhasesModal } from "./PhasePlanModals.js";

const PhasePlanScreen = ({ params: { projectId } }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const query = useProjectPhases(projectId);
  const { data: project } = useProject(projectId);
  const reorderPhases = useReorderPhases(projectId);
  const standardModal = useModal();
  const [editedPhase, setEditedPhase] = useState(null);

  const movePhase = (fromIndex, toIndex) => {
    const ids = query.data.map((phase) => phase.id);
    [ids[fromIndex], ids[toIndex]] = [ids[toIndex], ids[fromIndex]];
    reorderPhases.mutate(ids);
  };

  const renderPhase = (phase, index, phases) => (
    <RowCard
      key={phase.id}
      title={phase.name}
      subtitle={`${formatDate(phase.plannedStart)} – ${formatDate(phase.plannedEnd)}`}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon="arrow-up"
            size={20}
            label={t("common.moveUp", { name: phase.name })}
            disabled={index === 0 || reorderPhases.isPending}
            onPress={() => movePhase(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            size={20}
            label={t("common.moveDown", { name: phase.name })}
            disabled={index === phases.length - 1 || reorderPhases.isPending}
            onPress={() => movePhase(index, index + 1)}
          />
          <IconButton
            icon="create-outline"
            label={t("common.editItem", { name: phase.name })}
            onPress={() => setEditedPhase(phase)}
          />
        </View>
      }
    />
  );

  const emptyState = (
    <EmptyState
      icon="layers-outline"
      title={t("phases.emptyTitle")}
      message={t("phases.planEmptyMessage")}
    >
      <Button title={t("phases.useStandard")} variant="secondary" onPress={standardModal.open} />
    </EmptyState>
  );

  return (
    <>
      <ScrollScreen
        title={t("phases.title")}
        subtitle={project?.name}
        query={query}
        footer={
          <Button
            title={t("phases.add")}
            icon="add"
            onPress={() => setEditedPhase({ projectId })}
          />
        }
      >
        {(phases) => (phases.length > 0 ? phases.map(renderPhase) : emptyState)}
      </ScrollScreen>
      {editedPhase && <PhaseModal phase={editedPhase} onClose={() => setEditedPhase(null)} />}
      {standardModal.visible && (
        <StandardPhasesModal projectId={projectId} onClose={standardModal.close} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ actions: { flexDirection: "row" } });

export default PhasePlanScreen;
