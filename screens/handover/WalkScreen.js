import { useEffect, useEffectEvent, useState } from "react";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import Spinner from "../../components/common/Spinner.js";
import PendingHandoverCard from "../../components/handover/PendingHandoverCard.js";
import { hasUsableData } from "../../components/layout/QueryState.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useWalkDraft } from "../../hooks/useWalkDraft.js";
import { createWalk } from "../../rules/handover.js";
import { useUnsentHandovers, useWalkSetup } from "../../services/queries/handover.js";
import WalkForm from "./WalkForm.js";

const createDraft = ({ unit, checklist }, fields) => ({
  ...createWalk(checklist),
  ...fields,
  unit,
  clientId: unit.ownerIds[0],
  stepIndex: 0,
  editedItemIndex: null,
});

const canStartWalk = ({ unit, acceptedHandoverId }) =>
  !acceptedHandoverId && unit.owners.length > 0;

const UnavailableWalk = ({ setup: { acceptedHandoverId } }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  if (!acceptedHandoverId) {
    return <EmptyState icon="person-add-outline" title={t("handover.startHints.unsold")} />;
  }
  return (
    <EmptyState icon="key-outline" title={t("errors.already_handed_over")}>
      <Button
        title={t("handover.open")}
        onPress={() => openLink(`/handovers/${acceptedHandoverId}`, { replace: true })}
      />
    </EmptyState>
  );
};

/** Shows a signed walk in the outbox, and opens the stored handover once it is sent. */
const SubmittedWalk = ({ item }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const openHandover = useEffectEvent(() => openLink(`/handovers/${item.id}`, { replace: true }));

  useEffect(() => {
    if (item.status === "sent") openHandover();
  }, [item.status]);

  return (
    <ScrollScreen title={t("handover.unitTitle", { unitCode: item.preview.unit.code })}>
      {item.status !== "refused" && (
        <EmptyState
          icon="checkmark-done-outline"
          title={t("handover.savedTitle")}
          message={t("handover.savedMessage")}
        />
      )}
      <PendingHandoverCard item={item} />
    </ScrollScreen>
  );
};

const WalkScreen = ({ params: { unitId, appointmentId } }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const setupQuery = useWalkSetup(unitId);
  const { isLoaded, draft, saveDraft, clearDraft, errorMessage } = useWalkDraft(unitId);
  const outboxItem = useUnsentHandovers().find((item) => item.body.unitId === unitId);
  const [newId] = useState(() => device.createId());

  if (!isLoaded) {
    return (
      <ScrollScreen title={t("handover.title")}>
        <Spinner />
      </ScrollScreen>
    );
  }

  const isCorrectingRefusal = outboxItem?.status === "refused" && draft !== null;
  if (outboxItem && !isCorrectingRefusal) return <SubmittedWalk item={outboxItem} />;

  const setup = hasUsableData(setupQuery) ? setupQuery.data : null;
  if (!draft && !(setup && canStartWalk(setup))) {
    return (
      <ScrollScreen title={t("handover.title")} query={setupQuery}>
        {() => <UnavailableWalk setup={setup} />}
      </ScrollScreen>
    );
  }

  const walk = draft ?? createDraft(setup, { id: newId, appointmentId });
  return (
    <WalkForm
      walk={walk}
      owners={(setup ?? walk).unit.owners}
      warning={errorMessage ?? (setup?.acceptedHandoverId && t("errors.already_handed_over"))}
      onUpdate={(update) => saveDraft((current) => update(current ?? walk))}
      onClear={clearDraft}
    />
  );
};

export default WalkScreen;
