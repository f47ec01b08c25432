import Button from "../../components/common/Button.js";
import ConfirmModal from "../../components/modals/ConfirmModal.js";
import { useRouter } from "../../context/RouterContext.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useSaveUser } from "../../services/queries/users.js";
import { useTransferableWorkload } from "./useTransferableWorkload.js";

const ActivationButton = ({ user }) => {
  const { t } = useTranslation();
  const saveUser = useSaveUser(user.id);
  const confirmModal = useModal();
  const { openLink } = useRouter();
  const workload = useTransferableWorkload(user.id);

  const handleDeactivate = async () => {
    await saveUser.mutateAsync({ active: false });
    if (workload) openLink(`/admin/users/${user.id}/transfer`);
  };

  return (
    <>
      {user.active ? (
        <Button title={t("users.deactivate")} variant="danger" onPress={confirmModal.open} />
      ) : (
        <Button
          title={t("users.reactivate")}
          variant="secondary"
          loading={saveUser.isPending}
          onPress={() => saveUser.mutate({ active: true })}
        />
      )}
      <ConfirmModal
        visible={confirmModal.visible}
        title={t("users.deactivateTitle", { name: user.fullName })}
        message={t("users.deactivateMessage")}
        confirmTitle={t("users.deactivate")}
        variant="danger"
        onConfirm={handleDeactivate}
        onClose={confirmModal.close}
      />
    </>
  );
};

export default ActivationButton;
