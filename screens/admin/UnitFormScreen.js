import TextField from "../../components/common/TextField.js";
import DateTimeField from "../../components/forms/DateTimeField.js";
import FormScreen from "../../components/layout/FormScreen.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { unitSchema } from "../../rules/projects.js";
import { useProject, useSaveUnit, useUnit } from "../../services/queries/projects.js";
import OwnersField, { buildUnitInput } from "./OwnersField.js";

const UnitForm = ({ unit }) => {
  const { t } = useTranslation();
  const saveUnit = useSaveUnit(unit.id);
  const project = useProject(unit.projectId).data;
  const form = useForm({
    schema: unitSchema,
    initialValues: unit,
    buildInput: buildUnitInput,
    onSubmit: (input) => saveUnit.mutateAsync(input),
  });
  return (
    <FormScreen
      form={form}
      title={unit.code || t("adminProjects.newUnit")}
      subtitle={unit.projectName ?? project?.name}
    >
      <TextField
        label={t("adminProjects.unitCode")}
        hint={t("adminProjects.unitCodeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getField("code")}
      />
      <OwnersField savedOwners={unit.owners} {...form.getField("owners", "ownerIds")} />
      <DateTimeField
        isOptional
        label={t("adminProjects.deliveryDate")}
        hint={t("adminProjects.deliveryDateHint")}
        {...form.getField("deliveredAt")}
      />
    </FormScreen>
  );
};

const UnitFormScreen = ({ params: { unitId, projectId } }) => {
  const { t } = useTranslation();
  const blankUnit = { projectId, code: "", owners: [], deliveredAt: null };
  return (
    <RecordLoader title={t("projects.unit")} query={useUnit(unitId)}>
      {(unit = blankUnit) => <UnitForm unit={unit} />}
    </RecordLoader>
  );
};

export default UnitFormScreen;
