import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import Button from "../common/Button.js";
import ConfirmModal from "../modals/ConfirmModal.js";

/** A button that shows `message` in a confirmation sheet before it calls `onDelete`. */
const DeleteButton = ({ title, message, onDelete }) => {
  const { t } = useTranslation();
  const modal = useModal();
  return (
    <>
      <Button title={title} variant="danger" onPress={modal.open} />
      <ConfirmModal
        visible={modal.visible}
        title={title}
        message={message}
        confirmTitle={t("common.delete")}
        variant="danger"
        onConfirm={onDelete}
        onClose={modal.close}
      />
    </>
  );
};

export default DeleteButton;
