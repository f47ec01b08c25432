import { useTranslation } from "react-i18next";
import CaseCard from "../../components/cases/CaseCard.js";
import PendingCaseCard from "../../components/cases/PendingCaseCard.js";
import EmptyState from "../../components/common/EmptyState.js";
import SegmentedTabs from "../../components/common/SegmentedTabs.js";
import ListScreen from "../../components/layout/ListScreen.js";
import { useUnsentItems } from "../../context/SyncContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { CASE_TYPES } from "../../rules/cases.js";
import { NEW_CASE_QUEUE_KEY, useCases } from "../../services/queries/cases.js";
import { buildEnumOptions } from "../../utils/lists.js";
import NewCaseButton from "./NewCaseButton.js";

const CasesScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const type = CASE_TYPES.includes(params.type) ? params.type : CASE_TYPES[0];
  const query = useCases({ type });
  const unsentItems = useUnsentItems(NEW_CASE_QUEUE_KEY, query.data).filter(
    (item) => item.body.type === type,
  );

  return (
    <ListScreen
      title={t("cases.title")}
      query={query}
      items={[...unsentItems.reverse(), ...(query.data ?? [])]}
      renderItem={(item) =>
        item.queueKey ? <PendingCaseCard item={item} /> : <CaseCard caseRecord={item} />
      }
      header={
        <SegmentedTabs
          options={buildEnumOptions(t, "cases.tabs", CASE_TYPES)}
          columnCount={isWide ? 4 : 2}
          value={type}
          onChange={(value) => setParams({ type: value })}
        />
      }
      empty={
        <EmptyState
          icon="construct-outline"
          title={t(`cases.emptyTitles.${type}`)}
          message={t(`cases.typeHints.${type}`)}
        />
      }
      footer={<NewCaseButton type={type} />}
    />
  );
};

export default CasesScreen;
