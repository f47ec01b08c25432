import Banner from "../../components/common/Banner.js";
import TextField from "../../components/common/TextField.js";
import AttachmentsField from "../../components/files/AttachmentsField.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { canReopenCase, getReopenDeadline } from "../../rules/cases.js";
import { statusChangeSchema } from "../../rules/caseSchemas.js";

const CloseWarning = ({ cases }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const now = useNow();
  const count = cases.filter((caseRecord) => canReopenCase(caseRecord, now)).length;
  if (count === 0) return null;
  const message =
    cases.length === 1
      ? t("caseQueue.closeWarning", { date: formatDateTime(getReopenDeadline(cases[0])) })
      : t("caseQueue.bulkCloseWarning", { count });
  return <Banner message={message} />;
};

/** Confirms a move of `cases` to `status`, then calls `onSubmit({status, text, files})`. */
const StatusChangeModal = ({ cases, status, title, acceptsPhotos, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({
    schema: statusChangeSchema,
    initialValues: { status, text: "", files: [] },
    onSubmit: ({ text }, { files }) => onSubmit({ status, text, files }),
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
      {status === "closed" && <CloseWarning cases={cases} />}
      <TextField
        label={t(isRejection ? "caseQueue.rejectionReason" : "cases.optionalComment")}
        multiline
        {...form.getField("text")}
      />
      {acceptsPhotos && (
        <AttachmentsField
          label={t(status === "resolved" ? "caseOutcome.afterPhotos" : "caseOutcome.photos")}
          addTitle={t("caseOutcome.addPhoto")}
          kinds={["image"]}
          {...form.getField("files")}
        />
      )}
    </FormModal>
  );
};

export default StatusChangeModal;
