import Button from "../../components/common/Button.js";
import NoMatches from "../../components/common/NoMatches.js";
import RowCard from "../../components/common/RowCard.js";
import SearchField from "../../components/common/SearchField.js";
import ProjectSwitcher from "../../components/forms/ProjectSwitcher.js";
import ListScreen from "../../components/layout/ListScreen.js";
import NoUnits from "../../components/projects/NoUnits.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useManagesProject } from "../../hooks/useManagesProject.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useSplitSelection } from "../../hooks/useSplitSelection.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { WARRANTY_TEMPLATE_PERMISSIONS } from "../../rules/permissions.js";
import { useUnits } from "../../services/queries/projects.js";
import { joinDetails, joinNames } from "../../utils/format.js";

/** Staff choose a unit, or open the template, of the project in `selection`. */
const WarrantyUnitList = ({ selection, selectedUnitId, onSelect }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { hasPermission } = useSession();
  const { openLink } = useRouter();
  const search = useSearch();
  const { project } = selection;
  // Until the projects load, the first row could be a unit of any project.
  const query = useUnits(
    { projectId: project?.id, q: search.q },
    { enabled: !selection.query.isLoading },
  );
  const getRowProps = useSplitSelection(query, selectedUnitId, onSelect);
  const canEditTemplate =
    useManagesProject(project) && hasPermission(WARRANTY_TEMPLATE_PERMISSIONS);

  const renderUnit = (unit) => (
    <RowCard
      icon="key-outline"
      title={joinDetails(unit.code, joinNames(unit.owners))}
      subtitle={
        unit.deliveredAt
          ? t("warranties.deliveredOn", { date: formatDate(unit.deliveredAt) })
          : t("warranties.notDelivered")
      }
      onPress={() => openLink(`/warranties?projectId=${unit.projectId}&unitId=${unit.id}`)}
      {...getRowProps(unit)}
    />
  );

  return (
    <ListScreen
      title={t("warranties.title")}
      query={query}
      renderItem={renderUnit}
      header={
        <>
          <ProjectSwitcher selection={selection} />
          {canEditTemplate && (
            <Button
              title={t("warrantyTemplate.title")}
              icon="list-outline"
              variant="secondary"
              onPress={() => openLink(`/projects/${project.id}/warranty-template`)}
            />
          )}
          <SearchField label={t("adminProjects.searchUnits")} {...search.field} />
        </>
      }
      empty={search.q ? <NoMatches /> : <NoUnits />}
    />
  );
};

export default WarrantyUnitList;
