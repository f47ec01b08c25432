import Button from "../../components/common/Button.js";
import Text from "../../components/common/Text.js";
import { useRouter } from "../../context/RouterContext.js";
import { useIsOnline } from "../../context/SyncContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";
import { appendQuery } from "../../utils/queryString.js";

/** `projectId` and `type`, if given, are preselected in the booking form. */
const BookButton = ({ title, projectId, type }) => {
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
        onPress={() => openLink(appendQuery("/appointments/book", { projectId, type }))}
      />
    </>
  );
};

export default BookButton;
