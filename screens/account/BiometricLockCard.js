import { View } from "react-native";
import Card from "../../components/common/Card.js";
import ErrorBanner from "../../components/common/ErrorBanner.js";
import Text from "../../components/common/Text.js";
import Toggle from "../../components/common/Toggle.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useSession } from "../../context/SessionContext.js";
import { LOCK_TIMEOUT_MINUTES, useBiometricLock } from "../../hooks/useBiometricLock.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";

const BiometricLockCard = () => {
  const { t } = useTranslation();
  const { biometricStorage } = useDevice();
  const { hasBiometricLock = false } = useSession();
  const { errorMessage, setLockEnabled } = useBiometricLock();

  if (!hasBiometricLock && !errorMessage && !biometricStorage?.isAvailable()) return null;
  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong">{t("unlock.setting")}</Text>
          <Text variant="meta">{t("unlock.settingHint", { minutes: LOCK_TIMEOUT_MINUTES })}</Text>
        </View>
        <Toggle label={t("unlock.setting")} value={hasBiometricLock} onChange={setLockEnabled} />
      </View>
      <ErrorBanner message={errorMessage} />
    </Card>
  );
};

export default BiometricLockCard;
