import Text from "../../components/common/Text.js";
import LanguageField from "../../components/forms/LanguageField.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { invitationSchema } from "../../rules/admin.js";
import { useSendInvitations } from "../../services/queries/users.js";
import { colors, layout } from "../../styles/index.js";
import { showToast } from "../../utils/toasts.js";

const InviteUserModal = ({ user, onClose }) => {
  const { t, i18n } = useTranslation();
  const sendInvitations = useSendInvitations();
  const form = useForm({
    schema: invitationSchema,
    initialValues: { userId: user.id, language: i18n.language },
    onSubmit: async (input) => {
      await sendInvitations.mutateAsync(input);
      showToast(t("invitations.sent", { count: 1 }));
    },
  });
  return (
    <FormModal
      form={form}
      title={t("invitations.inviteUser", { name: user.fullName })}
      submitTitle={t("invitations.send")}
      onClose={onClose}
    >
      <Text color={colors.muted} style={layout.centerText}>
        {t("invitations.userMessage", { email: user.email })}
      </Text>
      {!user.language && <LanguageField {...form.getField("language")} />}
    </FormModal>
  );
};

export default InviteUserModal;
