import { useEffect, useEffectEvent } from "react";
import Button from "../../components/common/Button.js";
import { useSession } from "../../context/SessionContext.js";
import { useBiometricLock } from "../../hooks/useBiometricLock.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import WelcomeLayout from "./WelcomeLayout.js";

const UnlockScreen = () => {
  const { t } = useTranslation();
  const { user } = useSession();
  const { isPending, errorMessage, unlockSession, endLockedSession } = useBiometricLock();

  const handleMount = useEffectEvent(unlockSession);
  useEffect(() => {
    handleMount();
  }, []);

  return (
    <WelcomeLayout
      title={t("unlock.headline")}
      message={t("unlock.intro", { name: user.fullName })}
      errorMessage={errorMessage}
    >
      <Button
        title={t("unlock.action")}
        icon="finger-print"
        loading={isPending}
        onPress={unlockSession}
      />
      <Button title={t("unlock.useEmail")} variant="secondary" onPress={endLockedSession} />
    </WelcomeLayout>
  );
};

export default UnlockScreen;
