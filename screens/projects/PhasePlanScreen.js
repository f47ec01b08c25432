import { useState } from "react";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import RowActions from "../../components/common/RowActions.js";
import RowCard from "../../components/common/RowCard.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useProjectPhases, useReorderPhases } from "../../services/queries/phases.js";
import { useProject } from "../../services/queries/projects.js";
import { swapItems } from "../../utils/lists.js";
import { PhaseModal, StandardPhasesModal } from "./PhasePlanModals.js";

const PhasePlanScreen = ({ params: { projectId } }) => {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const query = useProjectPhases(projectId);
  const { data: project } = useProject(projectId);
  const reorderPhases = useReorderPhases(projectId);
  const standardModal = useModal();
  const [editedPhase, setEditedPhase] = useState(null);

  const movePhase = (fromIndex, toIndex) => {
    const ids = query.data.map((phase) => phase.id);
    reorderPhases.mutate(swapItems(ids, fromIndex, toIndex));
  };

  const renderPhase = (phase, index, phases) => (
    <RowCard
      key={phase.id}
      title={phase.name}
      subtitle={formatDateRange(phase.plannedStart, phase.plannedEnd)}
      trailing={
        <RowActions
          name={phase.name}
          index={index}
          rowCount={phases.length}
          isMoving={reorderPhases.isPending}
          onMove={(toIndex) => movePhase(index, toIndex)}
          onEdit={() => setEditedPhase(phase)}
        />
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
        primaryAction={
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

export default PhasePlanScreen;
