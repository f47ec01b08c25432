import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { representativeAssignmentSchema } from "../../rules/admin.js";
import { useAssignRepresentative } from "../../services/queries/users.js";
import { showToast } from "../../utils/toasts.js";
import StaffChoice from "./StaffChoice.js";

const representativeSchema = representativeAssignmentSchema.pick(["repUserId"]);

/** `repUserId` is the initial choice: null for no representative, undefined for no choice. */
const AssignRepresentativeModal = ({ title, clientIds, repUserId, onAssigned, onClose }) => {
  const { t } = useTranslation();
  const assignRepresentative = useAssignRepresentative();
  const form = useForm({
    schema: representativeSchema,
    initialValues: { repUserId },
    onSubmit: async (input) => {
      await assignRepresentative.mutateAsync({ ...input, clientIds });
      showToast(t("assignments.saved", { count: clientIds.length }));
      onAssigned?.();
    },
  });
  return (
    <FormModal form={form} title={title} submitTitle={t("assignments.assign")} onClose={onClose}>
      <StaffChoice
        label={t("users.representative")}
        hint={t("assignments.hint")}
        noneLabel={t("assignments.none")}
        {...form.getField("repUserId")}
      />
    </FormModal>
  );
};

export default AssignRepresentativeModal;
