import { View } from "react-native";
import Card from "../../components/common/Card.js";
import ChoiceField from "../../components/common/ChoiceField.js";
import Text from "../../components/common/Text.js";
import OutcomeTag from "../../components/handover/OutcomeTag.js";
import SignaturePad from "../../components/handover/SignaturePad.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";
import { buildRecordOptions } from "../../utils/lists.js";

const WalkSignature = ({ walk, step, signerName, onPatch }) => (
  <SignaturePad
    signerName={signerName}
    value={walk[step.field]}
    onChange={(path) => onPatch({ [step.field]: path, signedAt: new Date().toISOString() })}
  />
);

const Declaration = ({ outcome, text }) => (
  <Card variant="flat">
    <View style={layout.wrapRow}>
      <OutcomeTag outcome={outcome} />
    </View>
    <Text>{text}</Text>
  </Card>
);

export const ClientSignatureStep = ({ owners, onAmend, ...stepProps }) => {
  const { t } = useTranslation();
  const { clientId, outcome } = stepProps.walk;
  // The unit's owners can change while the walk is a draft.
  const signer = owners.find((owner) => owner.id === clientId);
  return (
    <>
      {(owners.length > 1 || !signer) && (
        <ChoiceField
          label={t("handover.signer")}
          options={buildRecordOptions(owners, "fullName")}
          value={signer?.id}
          onChange={(ownerId) => onAmend(() => ({ clientId: ownerId }))}
        />
      )}
      <Declaration outcome={outcome} text={t(`handover.declarations.${outcome}`)} />
      {signer && <WalkSignature key={clientId} signerName={signer.fullName} {...stepProps} />}
    </>
  );
};

export const StaffSignatureStep = (stepProps) => {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <>
      <Declaration outcome={stepProps.walk.outcome} text={t("handover.finalWarning")} />
      <WalkSignature signerName={user.fullName} {...stepProps} />
    </>
  );
};
