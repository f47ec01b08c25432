import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import NoMatches from "../../components/common/NoMatches.js";
import RowCard from "../../components/common/RowCard.js";
import SearchField from "../../components/common/SearchField.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import ChecklistButton from "../../components/handover/ChecklistButton.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ListScreen from "../../components/layout/ListScreen.js";
import QueryState from "../../components/layout/QueryState.js";
import NoUnits from "../../components/projects/NoUnits.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useProject, useUnits } from "../../services/queries/projects.js";
import { layout } from "../../styles/index.js";
import { formatTimeZone, joinNames } from "../../utils/format.js";
import UnitStatusTag from "./UnitStatusTag.js";

const ProjectDetails = ({ project }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  return (
    <>
      <DetailRow label={t("adminProjects.city")} value={project.city} />
      <DetailRow label={t("adminProjects.timeZone")} value={formatTimeZone(project.timeZone)} />
      <DetailRow
        label={t("adminProjects.managers")}
        value={joinNames(project.managers) || t("common.none")}
      />
      {Boolean(project.emergencyPhone) && (
        <DetailRow label={t("adminProjects.emergencyPhone")} value={project.emergencyPhone} />
      )}
      <ButtonRow>
        <Button
          title={t("phases.title")}
          variant="secondary"
          onPress={() => openLink(`/projects/${project.id}/phases`)}
        />
        <Button
          title={t("warrantyTemplate.title")}
          variant="secondary"
          onPress={() => openLink(`/projects/${project.id}/warranty-template`)}
        />
        <ChecklistButton project={project} />
      </ButtonRow>
    </>
  );
};

const AdminProjectScreen = ({ params: { projectId } }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const search = useSearch();
  const projectQuery = useProject(projectId);

  const renderUnit = (unit) => (
    <RowCard
      icon="key-outline"
      title={unit.code}
      subtitle={joinNames(unit.owners) || t("adminProjects.unsold")}
      trailing={<UnitStatusTag unit={unit} />}
      onPress={() => openLink(`/units/${unit.id}`)}
    />
  );

  return (
    <ListScreen
      hasHero
      title={projectQuery.data?.name ?? t("projects.project")}
      actions={
        <HeaderButton
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => openLink(`/admin/projects/${projectId}/edit`)}
        />
      }
      query={useUnits({ projectId, q: search.q })}
      renderItem={renderUnit}
      header={
        <>
          <Card style={layout.stack}>
            <QueryState query={projectQuery}>
              {(project) => <ProjectDetails project={project} />}
            </QueryState>
          </Card>
          <SectionLabel>{t("projects.units")}</SectionLabel>
          <SearchField label={t("adminProjects.searchUnits")} {...search.field} />
        </>
      }
      empty={search.q ? <NoMatches /> : <NoUnits />}
      primaryAction={
        <Button
          title={t("adminProjects.newUnit")}
          icon="add"
          onPress={() => openLink(`/admin/projects/${projectId}/units/new`)}
        />
      }
    />
  );
};

export default AdminProjectScreen;
