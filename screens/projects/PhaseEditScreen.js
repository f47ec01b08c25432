import { useState } from "react";
import ChoiceField from "../../components/common/ChoiceField.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import TextField from "../../components/common/TextField.js";
import AttachmentsField from "../../components/files/AttachmentsField.js";
import FormScreen from "../../components/layout/FormScreen.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { PHASE_STATUSES, phaseChangesSchema, resolvePhaseProgress } from "../../rules/phases.js";
import { useAddPhasePhoto, usePhase, useSavePhase } from "../../services/queries/phases.js";
import { buildEnumOptions } from "../../utils/lists.js";
import { showToast } from "../../utils/toasts.js";
import NewPhotoList from "./NewPhotoList.js";
import PublishedPhotoList from "./PublishedPhotoList.js";

const MAX_NEW_PHOTOS = 20;
const PERCENT_RANGES = { not_started: [0, 0], in_progress: [0, 99], done: [100, 100] };

const PhaseEditForm = ({ phase }) => {
  const { t } = useTranslation();
  const savePhase = useSavePhase(phase.id);
  const addPhoto = useAddPhasePhoto(phase.id);
  const [uploadFraction, setUploadFraction] = useState(0);
  // A retry after a failed upload skips these.
  const [uploadedIds, setUploadedIds] = useState([]);
  const selectUnsent = (files) => files.filter((file) => !uploadedIds.includes(file.id));

  const form = useForm({
    schema: phaseChangesSchema,
    initialValues: { percent: phase.percent, status: phase.status, notes: phase.notes, files: [] },
    onSubmit: async (changes, values) => {
      const files = selectUnsent(values.files);
      for (const [index, file] of files.entries()) {
        await addPhoto.mutateAsync({
          file,
          onProgress: (fraction) => setUploadFraction((index + fraction) / files.length),
        });
        setUploadedIds((ids) => [...ids, file.id]);
      }
      await savePhase.mutateAsync(changes);
      showToast(t("phases.saved"));
    },
  });
  const { values } = form;

  const handlePercentChange = (percent) => {
    const { status } = resolvePhaseProgress(phase, { percent: Number(percent) });
    form.setValues({ ...values, percent, status });
  };

  const handleStatusChange = (status) => {
    const [min, max] = PERCENT_RANGES[status];
    form.setValues({
      ...values,
      status,
      percent: Math.min(max, Math.max(min, Number(values.percent) || 0)),
    });
  };

  return (
    <FormScreen form={form} title={phase.name}>
      <TextField
        label={t("phases.percent")}
        inputMode="numeric"
        {...form.getField("percent")}
        onChange={handlePercentChange}
      />
      <ChoiceField
        label={t("common.status")}
        options={buildEnumOptions(t, "phaseStatuses", PHASE_STATUSES)}
        {...form.getField("status")}
        onChange={handleStatusChange}
      />
      <TextField
        label={t("phases.notes")}
        hint={t("phases.notesHint")}
        multiline
        {...form.getField("notes")}
      />
      <AttachmentsField
        label={t("phases.newPhotos")}
        addTitle={t("phases.addPhotos")}
        kinds={["image"]}
        maxCount={MAX_NEW_PHOTOS}
        ListComponent={NewPhotoList}
        {...form.getField("files")}
        value={selectUnsent(values.files)}
      />
      {addPhoto.isPending && (
        <ProgressBar percent={uploadFraction * 100} label={t("files.uploading")} />
      )}
      <PublishedPhotoList photos={phase.photos} />
    </FormScreen>
  );
};

const PhaseEditScreen = ({ params }) => {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t("phases.phase")} query={usePhase(params.phaseId)}>
      {(phase) => <PhaseEditForm phase={phase} />}
    </RecordLoader>
  );
};

export default PhaseEditScreen;
