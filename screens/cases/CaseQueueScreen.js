import CaseCard from "../../components/cases/CaseCard.js";
import PendingCaseCard from "../../components/cases/PendingCaseCard.js";
import QueueSummary from "../../components/cases/QueueSummary.js";
import SelectableCaseCard from "../../components/cases/SelectableCaseCard.js";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import NoMatches from "../../components/common/NoMatches.js";
import SearchField from "../../components/common/SearchField.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ListScreen from "../../components/layout/ListScreen.js";
import SplitView from "../../components/layout/SplitView.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useUnsentItems } from "../../context/SyncContext.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useSplitSelection } from "../../hooks/useSplitSelection.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isCaseActive } from "../../rules/cases.js";
import { NEW_CASE_QUEUE_KEY, useCases } from "../../services/queries/cases.js";
import { useMarkLinkRead } from "../../services/queries/notifications.js";
import BulkActions from "./BulkActions.js";
import CasePane from "./CasePane.js";
import QueueFilters from "./QueueFilters.js";
import { useCaseSelection } from "./useCaseSelection.js";

/** Active cases list urgent first, then by due date. Any other query lists the newest first. */
const buildQueueQuery = (filters, q) => {
  const listsActiveCases = filters.status ? isCaseActive(filters) : !q;
  return { ...filters, q, ...(listsActiveCases && { active: true, sort: "due" }) };
};

const CaseQueueScreen = ({ params: { caseId, ...filters }, setParams }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const search = useSearch();
  const query = useCases(buildQueueQuery(filters, search.q));
  const selection = useCaseSelection(query.data);
  const unsentItems = useUnsentItems(NEW_CASE_QUEUE_KEY, query.data);
  const getRowProps = useSplitSelection(query, caseId, (id) => setParams({ caseId: id }));
  const hasFilters = Object.values(filters).some(Boolean);
  useMarkLinkRead(`/queue?assigneeId=${useSession().user.id}`);

  const changeFilters = (changes) => setParams({ ...changes, caseId: undefined });
  const clearFilters = () =>
    changeFilters(Object.fromEntries(Object.keys(filters).map((name) => [name, undefined])));

  const renderItem = (item) => {
    if (item.queueKey) return <PendingCaseCard item={item} />;
    return selection.isActive ? (
      <SelectableCaseCard
        caseRecord={item}
        isSelected={selection.selectedCases.includes(item)}
        onPress={() => selection.toggleCase(item)}
      />
    ) : (
      <CaseCard caseRecord={item} {...getRowProps(item)} />
    );
  };

  return (
    <SplitView detail={caseId && <CasePane caseId={caseId} />}>
      <ListScreen
        hasHero
        title={t("caseQueue.title")}
        actions={
          <>
            <HeaderButton
              isIconOnly
              icon={selection.isActive ? "close-circle-outline" : "checkbox-outline"}
              label={t(selection.isActive ? "caseQueue.endSelection" : "caseQueue.select")}
              onPress={selection.isActive ? selection.end : selection.start}
            />
            <HeaderButton
              isIconOnly
              icon="add-circle-outline"
              label={t("cases.new")}
              onPress={() => openLink("/cases/new")}
            />
          </>
        }
        query={query}
        items={[...unsentItems, ...(query.data ?? [])]}
        renderItem={renderItem}
        footer={selection.isActive && <BulkActions selection={selection} />}
        header={
          <>
            <QueueSummary
              selectedView={filters.view}
              onSelect={(view) => changeFilters({ view: view === filters.view ? undefined : view })}
            />
            <SearchField label={t("caseQueue.search")} {...search.field} />
            <QueueFilters filters={filters} onChange={changeFilters} />
          </>
        }
        empty={
          search.q || hasFilters ? (
            <NoMatches>
              {hasFilters && (
                <Button
                  title={t("caseQueue.clearFilters")}
                  variant="secondary"
                  onPress={clearFilters}
                />
              )}
            </NoMatches>
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t("caseQueue.emptyTitle")}
              message={t("caseQueue.emptyMessage")}
            />
          )
        }
      />
    </SplitView>
  );
};

export default CaseQueueScreen;
