import { useTranslation } from "../../hooks/useTranslation.js";
import ConfirmModal from "./ConfirmModal.js";

const DiscardModal = (props) => {
  const { t } = useTranslation();
  return (
    <ConfirmModal
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      confirmTitle={t("common.discard")}
      cancelTitle={t("common.keepEditing")}
      variant="danger"
      {...props}
    />
  );
};

export default DiscardModal;
