import { useTranslation } from "react-i18next";
import Banner from "../../components/common/Banner.js";
import TextField from "../../components/common/TextField.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useNow } from "../../hooks/useNow.js";
import { canReopenCase, getReopenDeadline } from "../../rules/cases.js";
import { statusChangeSchema } from "../../rules/caseSchemas.js";
import { useChangeCaseStatus } from "../../services/queries/cases.js";

/** Confirms a move to `status`, with a comment. */
const StatusChangeModal = ({ caseRecord, status, title, onClose }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const now = useNow();
  const changeStatus = useChangeCaseStatus(caseRecord.id);
  const form = useForm({
    schema: statusChangeSchema,
    initialValues: { status, text: "" },
    onSubmit: (input) => changeStatus.mutateAsync(input),
  });
  const isRejection = status === "rejected";

  return (
    <FormModal
      form={form}
      title={title}
      submitTitle={title}
      variant={isRejection ? "danger" : "primary"}
      onClose={onClose}
    >
      {status === "closed" && canReopenCase(caseRecord, now) && (
        <Banner
          message={t("caseQueue.closeWarning", {
            date: formatDateTime(getReopenDeadline(caseRecord)),
          })}
        />
      )}
      <TextField
        label={t(isRejection ? "caseQueue.rejectionReason" : "cases.optionalComment")}
        multiline
        {...form.getField("text")}
      />
    </FormModal>
  );
};

export default StatusChangeModal;
