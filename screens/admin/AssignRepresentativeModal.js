import { useTranslation } from "react-i18next";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { representativeAssignmentSchema } from "../../rules/admin.js";
import { useAssignRepresentative } from "../../services/queries/users.js";
import { showToast } from "../../utils/toasts.js";
import StaffChoice from "./StaffChoice.js";

const representativeSchema = representativeAssignmentSchema.pick(["repUserId"]);

const AssignRepresentativeModal = ({ clientIds, onAssigned, onClose }) => {
  const { t } = useTranslation();
  const assignRepresentative = useAssignRepresentative();
  const count = clientIds.length;
  const form = useForm({
    schema: representativeSchema,
    initialValues: {},
    onSubmit: async ({ repUserId }) => {
      await assignRepresentative.mutateAsync({ clientIds, repUserId });
      showToast(t("assignments.saved", { count }));
      onAssigned();
    },
  });
  return (
    <FormModal
      form={form}
      title={t("assignments.selectedCount", { count })}
      submitTitle={t("assignments.assign")}
      onClose={onClose}
    >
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
