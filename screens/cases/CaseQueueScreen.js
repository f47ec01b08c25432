import { useTranslation } from "react-i18next";
import CaseCard from "../../components/cases/CaseCard.js";
import QueueSummary from "../../components/cases/QueueSummary.js";
import EmptyState from "../../components/common/EmptyState.js";
import SearchField from "../../components/common/SearchField.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ListScreen from "../../components/layout/ListScreen.js";
import SplitView from "../../components/layout/SplitView.js";
import { useRouter } from "../../context/RouterContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useSearch } from "../../hooks/useSearch.js";
import { isCaseActive } from "../../rules/cases.js";
import { useCases } from "../../services/queries/cases.js";
import CaseScreen from "./CaseScreen.js";
import QueueFilters from "./QueueFilters.js";

/** Active cases are listed by due date. A search, or a finished status, lists the newest first. */
const buildQueueQuery = (filters, q) => {
  const listsActiveCases = filters.status ? isCaseActive(filters) : !q;
  return { ...filters, q, ...(listsActiveCases && { active: true, sort: "due" }) };
};

const CaseQueueScreen = ({ params: { caseId, ...filters }, setParams }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const isWide = useIsWide();
  const search = useSearch();
  const query = useCases(buildQueueQuery(filters, search.q));
  const isFiltered = Boolean(search.q) || Object.values(filters).some(Boolean);

  const handleOpen = ({ id }) => (isWide ? setParams({ caseId: id }) : openLink(`/cases/${id}`));

  return (
    <SplitView
      detail={caseId && <CaseScreen key={caseId} params={{ caseId }} />}
      placeholder={<EmptyState icon="file-tray-full-outline" title={t("caseQueue.chooseCase")} />}
    >
      <ListScreen
        hasHero
        title={t("caseQueue.title")}
        actions={
          <HeaderButton
            isIconOnly
            icon="add-circle-outline"
            label={t("cases.new")}
            onPress={() => openLink("/cases/new")}
          />
        }
        query={query}
        renderItem={(caseRecord) => (
          <CaseCard
            caseRecord={caseRecord}
            isSelected={isWide && caseRecord.id === caseId}
            onPress={() => handleOpen(caseRecord)}
          />
        )}
        header={
          <>
            <QueueSummary
              selectedView={filters.view}
              onSelect={(view) => setParams({ view: view === filters.view ? undefined : view })}
            />
            <SearchField label={t("caseQueue.search")} {...search.field} />
            <QueueFilters filters={filters} onChange={setParams} />
          </>
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon="search-outline"
              title={t("common.noMatches")}
              message={t("common.noMatchesHint")}
            />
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
