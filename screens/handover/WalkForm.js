import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import Button from "../../components/common/Button.js";
import ErrorBanner from "../../components/common/ErrorBanner.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import StepFooter from "../../components/layout/StepFooter.js";
import DiscardModal from "../../components/modals/DiscardModal.js";
import { useRouter } from "../../context/RouterContext.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { amendWalk, findIncompleteStep, listDefects, listWalkSteps } from "../../rules/handover.js";
import { useSubmitHandover } from "../../services/queries/handover.js";
import { getErrorMessage } from "../../utils/errors.js";
import { joinDetails } from "../../utils/format.js";
import { showErrorToast } from "../../utils/toasts.js";
import KeysStep from "./KeysStep.js";
import MetersStep from "./MetersStep.js";
import OutcomeStep from "./OutcomeStep.js";
import RoomStep from "./RoomStep.js";
import { ClientSignatureStep, StaffSignatureStep } from "./SignatureSteps.js";
import WalkProgress from "./WalkProgress.js";

/**
 * Each step gets `onAmend(getChanges)` for the content, which clears the signatures, and
 * `onPatch(changes)` for every other field of the draft.
 */
const STEP_COMPONENTS = {
  room: RoomStep,
  meters: MetersStep,
  keys: KeysStep,
  outcome: OutcomeStep,
  clientSignature: ClientSignatureStep,
  staffSignature: StaffSignatureStep,
};

const getNextTitleKey = (nextStep) => {
  if (!nextStep) return "handover.finish";
  return nextStep.name === "room" ? "handover.nextRoom" : "handover.next";
};

const WalkForm = ({ walk, owners, warning, onUpdate, onClear }) => {
  const { t } = useTranslation();
  const { goBack } = useRouter();
  const navigation = useNavigation();
  const submitHandover = useSubmitHandover();
  const discardModal = useModal();
  const [showsErrors, setShowsErrors] = useState(false);

  // The iOS back swipe would take over a left-to-right stroke of a signature.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const { stepIndex } = walk;
  const steps = listWalkSteps(walk);
  const nextStep = steps[stepIndex + 1];
  const StepComponent = STEP_COMPONENTS[steps[stepIndex].name];
  const incompleteStep = findIncompleteStep(walk);
  const stepError =
    showsErrors && incompleteStep?.stepIndex === stepIndex && incompleteStep.message;

  const handlePatch = (changes) => onUpdate((current) => ({ ...current, ...changes }));
  const handleAmend = (getChanges) =>
    onUpdate((current) => amendWalk(current, getChanges(current)));

  const openStep = (index, { isIncomplete = false } = {}) => {
    setShowsErrors(isIncomplete);
    if (index !== stepIndex) handlePatch({ stepIndex: index, editedItemIndex: null });
  };

  const submitWalk = async () => {
    try {
      await submitHandover(walk);
      onClear();
    } catch (error) {
      showErrorToast(getErrorMessage(error, t));
    }
  };

  const handleNext = () => {
    if (incompleteStep?.stepIndex <= stepIndex) {
      openStep(incompleteStep.stepIndex, { isIncomplete: true });
    } else if (nextStep) {
      openStep(stepIndex + 1);
    } else {
      submitWalk();
    }
  };

  const handleDiscard = () => {
    onClear();
    goBack();
  };

  const footer = (
    <>
      <ErrorBanner message={stepError ? t(stepError.key, stepError.values) : warning} />
      <StepFooter
        detail={joinDetails(
          t("handover.defectCount", { count: listDefects(walk).length }),
          !warning && t("handover.savedOnDevice"),
        )}
        onBack={stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined}
      >
        <Button title={t(getNextTitleKey(nextStep))} onPress={handleNext} />
      </StepFooter>
    </>
  );

  return (
    <ScrollScreen
      // Remounting scrolls each step to its top.
      key={stepIndex}
      hasHero
      isRefreshable={false}
      title={t("handover.unitTitle", { unitCode: walk.unit.code })}
      actions={
        <HeaderButton
          isIconOnly
          icon="trash-outline"
          label={t("handover.discard")}
          onPress={discardModal.open}
        />
      }
      footer={footer}
      footerVariant="ink"
    >
      <WalkProgress walk={walk} steps={steps} />
      <StepComponent
        walk={walk}
        owners={owners}
        step={steps[stepIndex]}
        showsErrors={showsErrors}
        onAmend={handleAmend}
        onPatch={handlePatch}
      />
      <DiscardModal
        visible={discardModal.visible}
        onConfirm={handleDiscard}
        onClose={discardModal.close}
      />
    </ScrollScreen>
  );
};

export default WalkForm;
