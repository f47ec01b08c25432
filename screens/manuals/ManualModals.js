import { useState } from "react";
import ProgressBar from "../../components/common/ProgressBar.js";
import TextField from "../../components/common/TextField.js";
import FileLabel from "../../components/files/FileLabel.js";
import DeleteButton from "../../components/forms/DeleteButton.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { manualChangesSchema } from "../../rules/manuals.js";
import {
  useDeleteManual,
  useRenameManual,
  useUploadManual,
} from "../../services/queries/manuals.js";

const suggestTitle = (filename) => filename.replace(/\.pdf$/i, "").replaceAll("_", " ");

/** Names and uploads the local `file`. */
export const UploadManualModal = ({ project, file, onClose }) => {
  const { t } = useTranslation();
  const uploadManual = useUploadManual();
  const [progress, setProgress] = useState(0);
  const form = useForm({
    schema: manualChangesSchema,
    initialValues: { title: suggestTitle(file.name) },
    onSubmit: ({ title }) =>
      uploadManual.mutateAsync({ projectId: project.id, title, file, onProgress: setProgress }),
  });
  return (
    <FormModal
      form={form}
      title={t("manuals.upload")}
      submitTitle={t("manuals.publish")}
      onClose={onClose}
    >
      <FileLabel file={file} />
      <TextField
        label={t("common.title")}
        hint={t("manuals.audienceHint", { project: project.name })}
        {...form.getField("title")}
      />
      {uploadManual.isPending && (
        <ProgressBar percent={progress * 100} label={t("files.uploading")} />
      )}
    </FormModal>
  );
};

export const EditManualModal = ({ manual, onClose }) => {
  const { t } = useTranslation();
  const renameManual = useRenameManual(manual.id);
  const deleteManual = useDeleteManual(manual.id);
  const form = useForm({
    schema: manualChangesSchema,
    initialValues: { title: manual.title },
    onSubmit: (input) => renameManual.mutateAsync(input),
  });
  return (
    <FormModal form={form} title={t("manuals.edit")} onClose={onClose}>
      <TextField label={t("common.title")} {...form.getField("title")} />
      <DeleteButton
        title={t("manuals.delete")}
        message={t("manuals.deleteMessage")}
        onDelete={() => deleteManual.mutateAsync().then(onClose)}
      />
    </FormModal>
  );
};
