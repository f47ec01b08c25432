import { useTranslation } from "react-i18next";
import Card from "../../components/common/Card.js";
import EmptyState from "../../components/common/EmptyState.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import PhotoGrid from "../../components/files/PhotoGrid.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import PhaseSummary from "../../components/projects/PhaseSummary.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { PHASE_EDIT_PERMISSIONS } from "../../rules/phases.js";
import { useMarkLinkRead } from "../../services/queries/notifications.js";
import { usePhase } from "../../services/queries/phases.js";

const PhaseScreen = ({ params: { phaseId } }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { openLink } = useRouter();
  const canEdit = useSession().hasPermission(PHASE_EDIT_PERMISSIONS);
  const query = usePhase(phaseId);
  useMarkLinkRead(`/phases/${phaseId}`);

  return (
    <ScrollScreen
      hasHero
      title={query.data?.name ?? t("phases.phase")}
      query={query}
      actions={
        canEdit &&
        query.data && (
          <HeaderButton
            icon="create-outline"
            label={t("common.edit")}
            onPress={() => openLink(`/phases/${phaseId}/edit`)}
          />
        )
      }
    >
      {(phase) => (
        <>
          <Card>
            <PhaseSummary phase={phase} />
          </Card>
          {phase.notes !== "" && (
            <>
              <SectionLabel>{t("phases.notes")}</SectionLabel>
              <Card>
                <Text selectable>{phase.notes}</Text>
                <Text variant="meta">
                  {t("phases.updated", { date: formatDateTime(phase.updatedAt) })}
                </Text>
              </Card>
            </>
          )}
          <SectionLabel>{t("phases.photos")}</SectionLabel>
          {phase.photos.length > 0 ? (
            <PhotoGrid photos={phase.photos} isLarge />
          ) : (
            <EmptyState
              icon="images-outline"
              title={t("phases.noPhotosTitle")}
              message={t("phases.noPhotosMessage")}
            />
          )}
        </>
      )}
    </ScrollScreen>
  );
};

export default PhaseScreen;
