import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import CheckRow from "../../components/common/CheckRow.js";
import ChipRow from "../../components/common/ChipRow.js";
import EmptyState from "../../components/common/EmptyState.js";
import NoMatches from "../../components/common/NoMatches.js";
import SearchField from "../../components/common/SearchField.js";
import FilterChip from "../../components/forms/FilterChip.js";
import ProjectFilter from "../../components/forms/ProjectFilter.js";
import ListScreen from "../../components/layout/ListScreen.js";
import MenuLinkButton from "../../components/layout/MenuLinkButton.js";
import StepFooter from "../../components/layout/StepFooter.js";
import { useModal } from "../../hooks/useModal.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useClients, useFetchClientIds, useStaff } from "../../services/queries/users.js";
import { layout, spacing } from "../../styles/index.js";
import { joinDetails, joinUnitCodes } from "../../utils/format.js";
import { buildRecordOptions, toggleItem } from "../../utils/lists.js";
import AssignRepresentativeModal from "./AssignRepresentativeModal.js";

const NO_REPRESENTATIVE = "none";

const buildFilters = ({ projectId, repUserId }, q) =>
  repUserId === NO_REPRESENTATIVE
    ? { q, projectId, hasRepresentative: false }
    : { q, projectId, repUserId };

const NoClients = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t("assignments.emptyTitle")}
      message={t("assignments.emptyMessage")}
    >
      <MenuLinkButton name="Import" />
    </EmptyState>
  );
};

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
  const hasSelection = selectedIds.length > 0;
  const selectionTitle = t("assignments.selectedCount", { count: selectedIds.length });

  const clearSelection = () => setSelectedIds([]);
  const selectAllMatches = () =>
    fetchClientIds.mutate(filters, { onSuccess: (clientIds) => setSelectedIds(clientIds) });

  const renderClient = (client) => {
    const isSelected = selectedIds.includes(client.id);
    return (
      <Card variant="flat" isSelected={isSelected} style={styles.card}>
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
      {(hasSelection || query.data?.length > 0) && (
        <View style={[layout.wrapRow, styles.listHeader]}>
          <Button
            title={t("assignments.selectAll")}
            icon="checkmark-done-outline"
            variant="plain"
            loading={fetchClientIds.isPending}
            onPress={selectAllMatches}
          />
          {hasSelection && (
            <Button title={t("assignments.clear")} variant="plain" onPress={clearSelection} />
          )}
        </View>
      )}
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
        empty={isFiltered ? <NoMatches /> : <NoClients />}
        footerVariant="ink"
        footer={
          hasSelection && (
            <StepFooter title={selectionTitle}>
              <Button title={t("assignments.assign")} onPress={assignModal.open} />
            </StepFooter>
          )
        }
      />
      {assignModal.visible && (
        <AssignRepresentativeModal
          title={selectionTitle}
          clientIds={selectedIds}
          onAssigned={clearSelection}
          onClose={assignModal.close}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  listHeader: { justifyContent: "space-between", marginVertical: -spacing.sm },
});

export default AssignmentsScreen;
