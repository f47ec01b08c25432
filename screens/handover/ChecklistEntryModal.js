import Button from "../../components/common/Button.js";
import ChoiceField from "../../components/common/ChoiceField.js";
import TextField from "../../components/common/TextField.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { buildEnumOptions } from "../../utils/lists.js";
import { ENTRY_KINDS } from "./checklistEntryKinds.js";

const ChecklistEntryModal = ({ kind, entry, isNew, onSave, onDelete, onClose }) => {
  const { t } = useTranslation();
  const { schema, enumField } = ENTRY_KINDS[kind];
  const form = useForm({ schema, initialValues: entry, onSubmit: onSave });

  return (
    <FormModal
      form={form}
      title={isNew ? t(`checklist.add.${kind}`) : t("common.editItem", { name: entry.name })}
      submitTitle={t("common.done")}
      onClose={onClose}
    >
      <TextField label={t("common.name")} {...form.getField("name")} />
      {enumField && (
        <ChoiceField
          label={t(`cases.${enumField.name}`)}
          hint={t("checklist.enumHint")}
          options={buildEnumOptions(t, enumField.section, enumField.values)}
          {...form.getField(enumField.name)}
        />
      )}
      {!isNew && <Button title={t("common.delete")} variant="danger" onPress={onDelete} />}
    </FormModal>
  );
};

export default ChecklistEntryModal;
