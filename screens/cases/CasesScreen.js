import CaseCard from "../../components/cases/CaseCard.js";
import PendingCaseCard from "../../components/cases/PendingCaseCard.js";
import EmptyState from "../../components/common/EmptyState.js";
import SegmentedTabs from "../../components/common/SegmentedTabs.js";
import ListScreen from "../../components/layout/ListScreen.js";
import SplitView from "../../components/layout/SplitView.js";
import { useUnsentItems } from "../../context/SyncContext.js";
import { useSplitSelection } from "../../hooks/useSplitSelection.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CASE_TYPES } from "../../rules/cases.js";
import { NEW_CASE_QUEUE_KEY, useCases } from "../../services/queries/cases.js";
import { useUnreadCaseCounts } from "../../services/queries/notifications.js";
import { buildEnumOptions } from "../../utils/lists.js";
import CasePane from "./CasePane.js";
import NewCaseButton from "./NewCaseButton.js";

/** The type of the user's newest case, sent or not. It is undefined while that is loading. */
const useDefaultType = () => {
  const { data: cases, isLoading } = useCases({ sort: "newest", limit: 1 });
  const newestCase = useUnsentItems(NEW_CASE_QUEUE_KEY).at(-1)?.body ?? cases?.[0];
  if (newestCase) return newestCase.type;
  return isLoading ? undefined : CASE_TYPES[0];
};

/** Loads a tab while the default type is unknown, so that its list is not a second round trip. */
const TabPrefetch = ({ type }) => {
  useCases({ type });
  return null;
};

const CasesScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const defaultType = useDefaultType();
  const type = CASE_TYPES.includes(params.type) ? params.type : defaultType;
  const query = useCases({ type }, { enabled: Boolean(type) });
  const unsentItems = useUnsentItems(NEW_CASE_QUEUE_KEY, query.data).filter(
    (item) => item.body.type === type,
  );

  const { caseId } = params;
  // Setting `type` stops a newer case of another type from switching the tab beside an open case.
  const getRowProps = useSplitSelection(query, caseId, (id) => setParams({ type, caseId: id }));
  const unreadCounts = useUnreadCaseCounts();
  const tabs = buildEnumOptions(t, "cases.tabs", CASE_TYPES).map((option) => ({
    ...option,
    badgeCount: unreadCounts[option.value],
  }));

  return (
    <SplitView detail={caseId && <CasePane caseId={caseId} />}>
      <ListScreen
        title={t("cases.title")}
        query={query}
        items={[...unsentItems.reverse(), ...(query.data ?? [])]}
        renderItem={(item) =>
          item.queueKey ? (
            <PendingCaseCard item={item} />
          ) : (
            <CaseCard caseRecord={item} {...getRowProps(item)} />
          )
        }
        header={
          <>
            {!type && CASE_TYPES.map((tabType) => <TabPrefetch key={tabType} type={tabType} />)}
            <SegmentedTabs
              options={tabs}
              columnCount={2}
              value={type}
              onChange={(value) => setParams({ type: value, caseId: undefined })}
            />
          </>
        }
        empty={
          <EmptyState
            icon="construct-outline"
            title={t(`cases.emptyTitles.${type}`)}
            message={t(`cases.typeHints.${type}`)}
          />
        }
        primaryAction={<NewCaseButton type={type ?? CASE_TYPES[0]} />}
      />
    </SplitView>
  );
};

export default CasesScreen;
