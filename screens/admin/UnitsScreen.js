import ChipRow from "../../components/common/ChipRow.js";
import NoMatches from "../../components/common/NoMatches.js";
import RowCard from "../../components/common/RowCard.js";
import SearchField from "../../components/common/SearchField.js";
import FilterChip from "../../components/forms/FilterChip.js";
import ProjectFilter from "../../components/forms/ProjectFilter.js";
import MenuLinkButton from "../../components/layout/MenuLinkButton.js";
import TableScreen from "../../components/layout/TableScreen.js";
import NoUnits from "../../components/projects/NoUnits.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useUnits } from "../../services/queries/projects.js";
import { joinDetails, joinNames } from "../../utils/format.js";
import { buildEnumOptions } from "../../utils/lists.js";
import UnitStatusTag from "./UnitStatusTag.js";

const STATUS_FILTERS = {
  unsold: { sold: false },
  sold: { sold: true, delivered: false },
  delivered: { sold: true, delivered: true },
};

const UnitsScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { openLink } = useRouter();
  const search = useSearch();
  const { projectId, status } = params;
  const openUnit = (unit) => openLink(`/units/${unit.id}`);

  const columns = [
    { key: "code", title: t("projects.unit"), variant: "strong" },
    { key: "projectName", title: t("projects.project"), flex: 2 },
    {
      key: "owners",
      title: t("adminProjects.owners"),
      flex: 3,
      render: (unit) => joinNames(unit.owners),
    },
    {
      key: "deliveredAt",
      title: t("units.delivery"),
      width: 100,
      render: (unit) => unit.deliveredAt && formatDate(unit.deliveredAt),
    },
    {
      key: "status",
      title: t("common.status"),
      width: 92,
      render: (unit) => <UnitStatusTag unit={unit} />,
    },
  ];

  const renderUnit = (unit) => (
    <RowCard
      title={unit.code}
      subtitle={joinDetails(unit.projectName, joinNames(unit.owners))}
      trailing={<UnitStatusTag unit={unit} />}
      onPress={() => openUnit(unit)}
    />
  );

  return (
    <TableScreen
      title={t("projects.units")}
      query={useUnits({ q: search.q, projectId, ...STATUS_FILTERS[status] })}
      columns={columns}
      onRowPress={openUnit}
      renderItem={renderUnit}
      header={
        <>
          <SearchField label={t("units.search")} {...search.field} />
          <ChipRow>
            <ProjectFilter params={params} setParams={setParams} />
            <FilterChip
              label={t("common.status")}
              options={buildEnumOptions(t, "unitStatuses", Object.keys(STATUS_FILTERS))}
              value={status}
              onChange={(value) => setParams({ status: value })}
            />
          </ChipRow>
        </>
      }
      empty={
        search.q || projectId || status ? (
          <NoMatches />
        ) : (
          <NoUnits>
            <MenuLinkButton name="AdminProjects" />
          </NoUnits>
        )
      }
    />
  );
};

export default UnitsScreen;
