import { View } from "react-native";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import EmptyState from "../../components/common/EmptyState.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import PhotoGrid from "../../components/files/PhotoGrid.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { PHASE_EDIT_PERMISSIONS } from "../../rules/permissions.js";
import { useMarkLinkRead } from "../../services/queries/notifications.js";
import { usePhase } from "../../services/queries/phases.js";
import { colors, layout } from "../../styles/index.js";
import PhaseStatusTag from "./PhaseStatusTag.js";

const PhaseSummary = ({ phase }) => {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const { name, status, percent, plannedStart, plannedEnd, actualEnd } = phase;
  return (
    <Card style={layout.stack}>
      <View style={layout.tightRow}>
        <Text variant="headline" color={colors.teal} style={layout.fill}>
          {t("common.percent", { percent })}
        </Text>
        <PhaseStatusTag status={status} />
      </View>
      <ProgressBar percent={percent} label={name} />
      <DetailRow label={t("phases.planned")} value={formatDateRange(plannedStart, plannedEnd)} />
      {actualEnd && <DetailRow label={t("phases.finished")} value={formatDate(actualEnd)} />}
    </Card>
  );
};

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
          <PhaseSummary phase={phase} />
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
