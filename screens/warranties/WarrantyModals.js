import TextField from "../../components/common/TextField.js";
import DateTimeField from "../../components/forms/DateTimeField.js";
import DeleteButton from "../../components/forms/DeleteButton.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { templateItemSchema, warrantySchema } from "../../rules/warranties.js";
import {
  useDeleteTemplateItem,
  useDeleteWarranty,
  useSaveTemplateItem,
  useSaveWarranty,
} from "../../services/queries/warranties.js";

const BLANK_COVER = { component: "", months: "" };

const CoverFields = ({ form }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t("warranties.component")}
        placeholder={t("warranties.componentExample")}
        {...form.getField("component")}
      />
      <TextField label={t("warranties.months")} inputMode="numeric" {...form.getField("months")} />
    </>
  );
};

/** Edits `item`, or adds one when it has only a `unitId` and a `startDate`. */
export const WarrantyModal = ({ item, onClose }) => {
  const { t } = useTranslation();
  const saveWarranty = useSaveWarranty(item.id);
  const deleteWarranty = useDeleteWarranty(item.id);
  const form = useForm({
    schema: warrantySchema,
    initialValues: { ...BLANK_COVER, ...item },
    onSubmit: (input) => saveWarranty.mutateAsync(input),
  });
  return (
    <FormModal form={form} title={item.component ?? t("warranties.add")} onClose={onClose}>
      <CoverFields form={form} />
      <DateTimeField
        label={t("warranties.startDate")}
        hint={item.followsTemplate && t("warranties.detachHint")}
        {...form.getField("startDate")}
      />
      {item.id && (
        <DeleteButton
          title={t("warranties.delete")}
          message={t("warranties.deleteMessage")}
          onDelete={() => deleteWarranty.mutateAsync().then(onClose)}
        />
      )}
    </FormModal>
  );
};

/** Edits the template's `item`, or adds one when it has only a `projectId`. */
export const TemplateItemModal = ({ item, onClose }) => {
  const { t } = useTranslation();
  const saveItem = useSaveTemplateItem(item);
  const deleteItem = useDeleteTemplateItem(item);
  const form = useForm({
    schema: templateItemSchema,
    initialValues: { ...BLANK_COVER, ...item },
    onSubmit: (input) => saveItem.mutateAsync(input),
  });
  return (
    <FormModal form={form} title={item.component ?? t("warrantyTemplate.add")} onClose={onClose}>
      <CoverFields form={form} />
      {item.id && (
        <DeleteButton
          title={t("warrantyTemplate.delete")}
          message={t("warrantyTemplate.deleteMessage")}
          onDelete={() => deleteItem.mutateAsync().then(onClose)}
        />
      )}
    </FormModal>
  );
};
