import Text from "../../components/common/Text.js";
import TextField from "../../components/common/TextField.js";
import DateTimeField from "../../components/forms/DateTimeField.js";
import DeleteButton from "../../components/forms/DeleteButton.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { phaseSchema, scheduleSchema } from "../../rules/phases.js";
import {
  useCreateStandardPhases,
  useDeletePhase,
  useSavePhase,
} from "../../services/queries/phases.js";
import { colors } from "../../styles/index.js";

const EMPTY_SCHEDULE = { plannedStart: null, plannedEnd: null };

const ScheduleFields = ({ form }) => {
  const { t } = useTranslation();
  return (
    <>
      <DateTimeField label={t("phases.plannedStart")} {...form.getField("plannedStart")} />
      <DateTimeField label={t("phases.plannedEnd")} {...form.getField("plannedEnd")} />
    </>
  );
};

export const StandardPhasesModal = ({ projectId, onClose }) => {
  const { t } = useTranslation();
  const createPhases = useCreateStandardPhases(projectId);
  const form = useForm({
    schema: scheduleSchema,
    initialValues: EMPTY_SCHEDULE,
    onSubmit: (input) => createPhases.mutateAsync(input),
  });
  return (
    <FormModal form={form} title={t("phases.useStandard")} onClose={onClose}>
      <Text color={colors.muted}>{t("phases.standardHint")}</Text>
      <ScheduleFields form={form} />
    </FormModal>
  );
};

/** Edits `phase`, or adds one when `phase` has only a `projectId`. */
export const PhaseModal = ({ phase, onClose }) => {
  const { t } = useTranslation();
  const savePhase = useSavePhase(phase.id);
  const deletePhase = useDeletePhase(phase.id);
  const form = useForm({
    schema: phaseSchema,
    initialValues: { name: "", ...EMPTY_SCHEDULE, ...phase },
    onSubmit: (input) => savePhase.mutateAsync(input),
  });
  return (
    <FormModal form={form} title={phase.name ?? t("phases.add")} onClose={onClose}>
      <TextField label={t("common.name")} {...form.getField("name")} />
      <ScheduleFields form={form} />
      {phase.id && (
        <DeleteButton
          title={t("phases.delete")}
          message={t("phases.deleteMessage")}
          onDelete={() => deletePhase.mutateAsync().then(onClose)}
        />
      )}
    </FormModal>
  );
};
