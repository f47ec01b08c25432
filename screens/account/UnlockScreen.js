import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import ErrorBanner from "../../components/common/ErrorBanner.js";
import Text from "../../components/common/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { useBiometricLock } from "../../hooks/useBiometricLock.js";
import { colors } from "../../styles/index.js";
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
    <WelcomeLayout>
      <Text variant="headline" role="heading">
        {t("unlock.headline")}
      </Text>
      <Text variant="large" color={colors.muted}>
        {t("unlock.intro", { name: user.fullName })}
      </Text>
      <ErrorBanner message={errorMessage} />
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
