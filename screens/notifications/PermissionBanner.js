import { useTranslation } from "react-i18next";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";

const PermissionBanner = ({ actionTitle, onPress }) => {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      title={t("notifications.alertsOffTitle")}
      message={t("notifications.alertsOffMessage")}
    >
      <Button title={actionTitle} variant="secondary" onPress={onPress} />
    </Banner>
  );
};

export default PermissionBanner;
