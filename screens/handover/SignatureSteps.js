import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Banner from "../../components/common/Banner.js";
import Card from "../../components/common/Card.js";
import ChoiceField from "../../components/common/ChoiceField.js";
import Text from "../../components/common/Text.js";
import { OutcomeTag } from "../../components/handover/HandoverCard.js";
import SignaturePad from "../../components/handover/SignaturePad.js";
import { useSession } from "../../context/SessionContext.js";
import { layout } from "../../styles/index.js";
import { buildRecordOptions } from "../../utils/lists.js";

const WalkSignature = ({ walk, step, signerName, onPatch }) => {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="flat">
        <View style={layout.wrapRow}>
          <OutcomeTag outcome={walk.outcome} />
        </View>
        <Text>{t(`handover.declarations.${walk.outcome}`)}</Text>
      </Card>
      <SignaturePad
        signerName={signerName}
        value={walk[step.field]}
        onChange={(path) => onPatch({ [step.field]: path, signedAt: new Date().toISOString() })}
      />
    </>
  );
};

export const ClientSignatureStep = ({ owners, onAmend, ...stepProps }) => {
  const { t } = useTranslation();
  // The unit's owners can change while the walk is a draft.
  const signer = owners.find((owner) => owner.id === stepProps.walk.clientId);
  return (
    <>
      {(owners.length > 1 || !signer) && (
        <ChoiceField
          label={t("handover.signer")}
          options={buildRecordOptions(owners, "fullName")}
          value={signer?.id}
          onChange={(clientId) => onAmend(() => ({ clientId }))}
        />
      )}
      {signer && <WalkSignature signerName={signer.fullName} {...stepProps} />}
    </>
  );
};

export const StaffSignatureStep = (stepProps) => {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <>
      <WalkSignature signerName={user.fullName} {...stepProps} />
      <Banner message={t("handover.finalWarning")} />
    </>
  );
};
