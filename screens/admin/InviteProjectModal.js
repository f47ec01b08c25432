import CheckRow from "../../components/common/CheckRow.js";
import LanguageField from "../../components/forms/LanguageField.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { invitationSchema } from "../../rules/admin.js";
import { useSendInvitations } from "../../services/queries/users.js";
import { showToast } from "../../utils/toasts.js";

const InviteProjectModal = ({ project, summary, onClose }) => {
  const { t, i18n } = useTranslation();
  const sendInvitations = useSendInvitations();
  const isEveryoneInvited = summary.notInvited === 0;
  const form = useForm({
    schema: invitationSchema,
    initialValues: {
      projectId: project.id,
      language: i18n.language,
      includeInvited: isEveryoneInvited,
    },
    onSubmit: async (input) => {
      const { invitedCount } = await sendInvitations.mutateAsync(input);
      showToast(t("invitations.sent", { count: invitedCount }));
    },
  });
  const count = summary.notInvited + (form.values.includeInvited ? summary.invited : 0);

  return (
    <FormModal
      form={form}
      title={project.name}
      submitTitle={t("invitations.sendCount", { count })}
      onClose={onClose}
    >
      <LanguageField hint={t("invitations.languageHint")} {...form.getField("language")} />
      {summary.invited > 0 && !isEveryoneInvited && (
        <CheckRow
          label={t("invitations.includeInvited", { count: summary.invited })}
          {...form.getField("includeInvited")}
        />
      )}
    </FormModal>
  );
};

export default InviteProjectModal;
