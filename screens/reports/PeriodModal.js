import ChoiceField from "../../components/common/ChoiceField.js";
import DateTimeField from "../../components/forms/DateTimeField.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { dateRangeSchema, PERIOD_PRESETS } from "../../rules/reports.js";
import { buildEnumOptions } from "../../utils/lists.js";

/** Calls `onChange({period, from, to})` with either a preset's name or two dates. */
const PeriodModal = ({ period, range, onChange, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({
    schema: dateRangeSchema,
    initialValues: { from: range.from ?? null, to: range.to ?? null },
    onSubmit: ({ from, to }) => onChange({ period: undefined, from, to: to ?? undefined }),
  });

  const handlePreset = (name) => {
    onChange({ period: name, from: undefined, to: undefined });
    onClose();
  };

  return (
    <FormModal
      form={form}
      title={t("reports.period")}
      submitTitle={t("reports.apply")}
      onClose={onClose}
    >
      <ChoiceField
        label={t("reports.presets")}
        options={buildEnumOptions(t, "reports.periods", Object.keys(PERIOD_PRESETS))}
        value={period}
        onChange={handlePreset}
      />
      <DateTimeField label={t("reports.from")} {...form.getField("from")} />
      <DateTimeField
        isOptional
        label={t("reports.to")}
        hint={t("reports.periodHint")}
        {...form.getField("to")}
      />
    </FormModal>
  );
};

export default PeriodModal;
