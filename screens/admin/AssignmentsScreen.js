import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import CheckRow from "../../components/common/CheckRow.js";
import ChipRow from "../../components/common/ChipRow.js";
import EmptyState from "../../components/common/EmptyState.js";
import SearchField from "../../components/common/SearchField.js";
import FilterChip from "../../components/forms/FilterChip.js";
import ProjectFilter from "../../components/forms/ProjectFilter.js";
import ListScreen from "../../components/layout/ListScreen.js";
import MenuLinkButton from "../../components/layout/MenuLinkButton.js";
import StepFooter from "../../components/layout/StepFooter.js";
import { useModal } from "../../hooks/useModal.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useClients, useFetchClientIds, useStaff } from "../../services/queries/users.js";
import { spacing } from "../../styles/index.js";
import { joinDetails, joinUnitCodes } from "../../utils/format.js";
import { buildRecordOptions, toggleItem } from "../../utils/lists.js";
import AssignRepresentativeModal from "./AssignRepresentativeModal.js";

const NO_REPRESENTATIVE = "none";

const buildFilters = ({ projectId, repUserId }, q) =>
  repUserId === NO_REPRESENTATIVE
    ? { q, projectId, hasRepresentative: false }
    : { q, projectId, repUserId };

const AssignmentsScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const search = useSearch();
  const assignModal = useModal();
  const [selectedIds, setSelectedIds] = useState([]);
  const filters = buildFilters(params, search.q);
  const query = useClients(filters);
  const staffQuery = useStaff("case.manage");
  const fetchClientIds = useFetchClientIds();
  const isFiltered = Object.values(filters).some((value) => value !== undefined);
  const clearSelection = () => setSelectedIds([]);

  const renderClient = (client) => {
    const isSelected = selectedIds.includes(client.id);
    return (
      <Card variant="flat" isSelected={isSelected} style={{ paddingVertical: spacing.xs }}>
        <CheckRow
          label={client.fullName}
          detail={joinDetails(
            joinUnitCodes(client.units),
            client.repName
              ? t("assignments.representedBy", { name: client.repName })
              : t("assignments.none"),
          )}
          value={isSelected}
          onChange={() => setSelectedIds((ids) => toggleItem(ids, client.id))}
        />
      </Card>
    );
  };

  const header = (
    <>
      <SearchField label={t("users.search")} {...search.field} />
      <ChipRow>
        <ProjectFilter params={params} setParams={setParams} />
        <FilterChip
          label={t("users.representative")}
          query={staffQuery}
          options={[
            { value: NO_REPRESENTATIVE, label: t("common.none") },
            ...buildRecordOptions(staffQuery.data, "fullName"),
          ]}
          value={params.repUserId}
          onChange={(repUserId) => setParams({ repUserId })}
        />
      </ChipRow>
      <ButtonRow>
        <Button
          title={t("assignments.selectAll")}
          variant="secondary"
          loading={fetchClientIds.isPending}
          disabled={!query.data?.length}
          onPress={() =>
            fetchClientIds.mutate(filters, { onSuccess: (clientIds) => setSelectedIds(clientIds) })
          }
        />
        <Button
          title={t("assignments.clear")}
          variant="secondary"
          disabled={selectedIds.length === 0}
          onPress={clearSelection}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <ListScreen
        title={t("assignments.title")}
        query={query}
        header={header}
        rowGap={spacing.sm}
        renderItem={renderClient}
        empty={
          <EmptyState
            icon="people-outline"
            title={t(isFiltered ? "common.noMatches" : "assignments.emptyTitle")}
            message={t(isFiltered ? "common.noMatchesHint" : "assignments.emptyMessage")}
          >
            {!isFiltered && <MenuLinkButton name="Import" />}
          </EmptyState>
        }
        footerVariant="ink"
        footer={
          <StepFooter title={t("assignments.selectedCount", { count: selectedIds.length })}>
            <Button
              title={t("assignments.assign")}
              disabled={selectedIds.length === 0}
              onPress={assignModal.open}
            />
          </StepFooter>
        }
      />
      {assignModal.visible && (
        <AssignRepresentativeModal
          clientIds={selectedIds}
          onAssigned={clearSelection}
          onClose={assignModal.close}
        />
      )}
    </>
  );
};

export default AssignmentsScreen;
