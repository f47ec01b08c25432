import { View } from "react-native";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import EmptyState from "../../components/common/EmptyState.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import ProjectSwitcher from "../../components/forms/ProjectSwitcher.js";
import ChecklistButton from "../../components/handover/ChecklistButton.js";
import OwnHandovers from "../../components/handover/OwnHandovers.js";
import QueryState from "../../components/layout/QueryState.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import NoProjects from "../../components/projects/NoProjects.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useProjectSelection } from "../../hooks/useProjectSelection.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { PHASE_EDIT_PERMISSIONS } from "../../rules/permissions.js";
import { useProjectPhases } from "../../services/queries/phases.js";
import { colors, layout } from "../../styles/index.js";
import { joinDetails, joinUnitCodes } from "../../utils/format.js";
import PhaseCard from "./PhaseCard.js";

const ProjectSummary = ({ project }) => {
  const { t } = useTranslation();
  const units = useSession().user.units.filter((unit) => unit.projectId === project.id);
  const unitsText =
    units.length > 0 &&
    t("projects.yourUnits", { count: units.length, codes: joinUnitCodes(units) });
  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="cardTitle">{project.name}</Text>
          <Text variant="meta">{joinDetails(project.city, unitsText)}</Text>
        </View>
        <Text variant="headline" color={colors.teal}>
          {t("common.percent", { percent: project.percent })}
        </Text>
      </View>
      <ProgressBar percent={project.percent} label={project.name} />
    </Card>
  );
};

const MyProjectScreen = (screenProps) => {
  const { t } = useTranslation();
  const { isStaff, hasPermission } = useSession();
  const { openLink } = useRouter();
  const selection = useProjectSelection(screenProps);
  const { project } = selection;
  const phasesQuery = useProjectPhases(project?.id);

  const renderPhases = (phases) =>
    phases.length > 0 ? (
      phases.map((phase) => <PhaseCard key={phase.id} phase={phase} />)
    ) : (
      <EmptyState
        icon="layers-outline"
        title={t("phases.emptyTitle")}
        message={t("phases.emptyMessage")}
      />
    );

  const renderProject = () => (
    <>
      <ProjectSummary project={project} />
      <ProjectSwitcher selection={selection} />
      <OwnHandovers projectId={project.id} />
      <SectionLabel>{t("phases.title")}</SectionLabel>
      <QueryState query={phasesQuery}>{renderPhases}</QueryState>
      {hasPermission(PHASE_EDIT_PERMISSIONS) && (
        <Button
          title={t("phases.plan")}
          icon="layers-outline"
          variant="secondary"
          onPress={() => openLink(`/projects/${project.id}/phases`)}
        />
      )}
      <ChecklistButton project={project} icon="list-outline" />
    </>
  );

  return (
    <ScrollScreen
      title={t(isStaff ? "projects.title" : "projects.myProject")}
      query={selection.query}
      hasHero={Boolean(project)}
    >
      {() => (project ? renderProject() : <NoProjects />)}
    </ScrollScreen>
  );
};

export default MyProjectScreen;
