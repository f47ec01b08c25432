import ChoiceField from "../../components/common/ChoiceField.js";
import Text from "../../components/common/Text.js";
import TextField from "../../components/common/TextField.js";
import AttachmentsField from "../../components/files/AttachmentsField.js";
import SelectField from "../../components/forms/SelectField.js";
import DraftFormScreen from "../../components/layout/DraftFormScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CASE_CATEGORIES, CASE_LOCATIONS, CASE_TYPES, getResponseDays } from "../../rules/cases.js";
import { caseSchema } from "../../rules/caseSchemas.js";
import { useSubmitCase } from "../../services/queries/cases.js";
import { buildEnumOptions } from "../../utils/lists.js";
import { CASE_DRAFT_VERSION } from "./caseDraft.js";
import CaseUnitFields from "./CaseUnitFields.js";
import CaseWarrantyField from "./CaseWarrantyField.js";
import UrgencyField from "./UrgencyField.js";
import { useCaseWarranty } from "./useCaseWarranty.js";

const buildCaseInput = ({ unit, location, category, ...values }) => ({
  ...values,
  unitId: unit?.id,
  ...(values.type === "technical" && { location, category }),
});

const CaseForm = ({ initialValues, draftName }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { hasPermission } = useSession();
  const submitCase = useSubmitCase();
  const form = useForm({
    schema: caseSchema,
    initialValues,
    buildInput: buildCaseInput,
    onSubmit: (input, { files, unit }) =>
      submitCase({ ...input, ...warranty.caseFields }, files, { unit }),
  });
  const { type } = form.values;
  const warranty = useCaseWarranty(form.values);
  const submittedType = warranty.caseFields.type;

  const handleSaved = (caseId) => {
    const path = hasPermission("case.manage")
      ? `/queue?unitId=${form.values.unit.id}`
      : `/cases?type=${submittedType}`;
    openLink(`${path}&caseId=${caseId}`, { replace: true });
  };

  return (
    <DraftFormScreen
      form={form}
      draftName={draftName}
      draftVersion={CASE_DRAFT_VERSION}
      title={t("cases.new")}
      submitTitle={t(warranty.isOutside ? "warranties.sendAsRequest" : "cases.submit")}
      onSaved={handleSaved}
    >
      <ChoiceField
        label={t("common.type")}
        hint={t(`cases.typeHints.${type}`)}
        options={buildEnumOptions(t, "caseTypes", CASE_TYPES)}
        {...form.getField("type")}
      />
      <CaseUnitFields form={form} />
      {type === "technical" && (
        <UrgencyField projectId={form.values.unit?.projectId} {...form.getField("urgent")} />
      )}
      <CaseWarrantyField warranty={warranty} {...form.getField("warrantyItemId")} />
      <TextField label={t("common.title")} {...form.getField("title")} />
      <TextField label={t("cases.description")} multiline {...form.getField("description")} />
      {type === "technical" && (
        <>
          <SelectField
            label={t("cases.location")}
            options={buildEnumOptions(t, "caseLocations", CASE_LOCATIONS)}
            {...form.getField("location")}
          />
          <SelectField
            label={t("cases.category")}
            options={buildEnumOptions(t, "caseCategories", CASE_CATEGORIES)}
            {...form.getField("category")}
          />
        </>
      )}
      <AttachmentsField
        label={t("files.attachments")}
        hint={t("cases.attachmentsHint")}
        {...form.getField("files")}
      />
      <Text variant="meta">
        {t("cases.responseTime", { days: getResponseDays(submittedType) })}
      </Text>
    </DraftFormScreen>
  );
};

export default CaseForm;
