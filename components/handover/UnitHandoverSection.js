import { useTranslation } from "../../hooks/useTranslation.js";
import { useWalkDraft } from "../../hooks/useWalkDraft.js";
import { useUnsentHandovers, useWalkSetup } from "../../services/queries/handover.js";
import { colors } from "../../styles/index.js";
import Card from "../common/Card.js";
import SectionLabel from "../common/SectionLabel.js";
import Text from "../common/Text.js";
import QueryState from "../layout/QueryState.js";
import HandoverList from "./HandoverList.js";
import PendingHandoverList from "./PendingHandoverList.js";
import StartHandoverButton from "./StartHandoverButton.js";

const getStartState = (unit, draft) => {
  if (draft) return "inProgress";
  if (unit.owners.length === 0) return "unsold";
  return unit.deliveredAt ? "unrecorded" : "ready";
};

const StartCard = ({ unit }) => {
  const { t } = useTranslation();
  const { draft } = useWalkDraft(unit.id);
  // Caches the checklist, so that the walk can start offline.
  useWalkSetup(unit.id);
  const state = getStartState(unit, draft);
  return (
    <Card>
      <Text color={colors.muted}>{t(`handover.startHints.${state}`)}</Text>
      {state !== "unsold" && (
        <StartHandoverButton
          unitId={unit.id}
          variant={state === "unrecorded" ? "secondary" : "primary"}
        />
      )}
    </Card>
  );
};

/** The handovers of a unit for staff, from `query`, and the way to start or resume one. */
const UnitHandoverSection = ({ unit, query }) => {
  const { t } = useTranslation();
  const unsentItems = useUnsentHandovers().filter((item) => item.body.unitId === unit.id);
  const isAccepted = query.data?.some((handover) => handover.outcome !== "refused");
  return (
    <>
      <SectionLabel>{t("handover.title")}</SectionLabel>
      <PendingHandoverList items={unsentItems} />
      {!query.isLoading && !isAccepted && unsentItems.length === 0 && <StartCard unit={unit} />}
      <QueryState query={query}>{(handovers) => <HandoverList handovers={handovers} />}</QueryState>
    </>
  );
};

export default UnitHandoverSection;
