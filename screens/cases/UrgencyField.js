import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import CheckRow from "../../components/common/CheckRow.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useProjects } from "../../services/queries/projects.js";
import { showErrorToast } from "../../utils/toasts.js";

const NO_BREAK_SPACE = "\u00A0";

/** Marks a new case urgent. The emergency number comes from the cached projects when offline. */
const UrgencyField = ({ projectId, value = false, onChange }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const phone = useProjects().data?.find(({ id }) => id === projectId)?.emergencyPhone;

  const handleCall = () =>
    device.dialPhoneNumber(phone).catch(() => showErrorToast(t("urgency.callFailed", { phone })));

  return (
    <>
      <CheckRow
        label={t("urgency.label")}
        detail={t("urgency.hint")}
        value={value}
        onChange={onChange}
      />
      {value && (
        <Banner
          tone="danger"
          title={t("urgency.callTitle")}
          message={t(phone ? "urgency.callMessage" : "urgency.noPhoneMessage")}
        >
          {phone && (
            <Button
              title={t("urgency.call", { phone: phone.replaceAll(" ", NO_BREAK_SPACE) })}
              icon="call-outline"
              variant="danger"
              onPress={handleCall}
            />
          )}
        </Banner>
      )}
    </>
  );
};

export default UrgencyField;
