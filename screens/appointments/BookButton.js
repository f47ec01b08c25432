import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import Text from "../../components/common/Text.js";
import { useRouter } from "../../context/RouterContext.js";
import { useIsOnline } from "../../context/SyncContext.js";
import { layout } from "../../styles/index.js";

const BookButton = ({ title }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Text variant="meta" style={layout.centerText}>
          {t("appointments.offline")}
        </Text>
      )}
      <Button
        title={title}
        icon="add"
        disabled={!isOnline}
        onPress={() => openLink("/appointments/book")}
      />
    </>
  );
};

export default BookButton;
