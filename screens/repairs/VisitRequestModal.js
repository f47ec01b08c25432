import TextField from "../../components/common/TextField.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { visitRequestSchema } from "../../rules/appointmentSchemas.js";
import { useRequestVisit } from "../../services/queries/repairs.js";

const VisitRequestModal = ({ caseId, onClose }) => {
  const { t } = useTranslation();
  const requestVisit = useRequestVisit(caseId);
  const form = useForm({
    schema: visitRequestSchema,
    initialValues: { text: "" },
    onSubmit: (input) => requestVisit.mutateAsync(input),
  });
  return (
    <FormModal
      form={form}
      title={t("repairs.request")}
      submitTitle={t("repairs.sendRequest")}
      onClose={onClose}
    >
      <TextField
        label={t("repairs.requestMessage")}
        hint={t("repairs.requestHint")}
        multiline
        {...form.getField("text")}
      />
    </FormModal>
  );
};

export default VisitRequestModal;
