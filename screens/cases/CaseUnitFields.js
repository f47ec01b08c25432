import SelectField from "../../components/forms/SelectField.js";
import { describeUnit } from "../../components/forms/UnitField.js";
import UnitOwnerFields from "../../components/forms/UnitOwnerFields.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";

/** Clients pick among their own units, which works offline. Staff pick a unit and its owner. */
const CaseUnitFields = ({ form }) => {
  const { t } = useTranslation();
  const { user, hasPermission } = useSession();
  if (hasPermission("case.manage")) return <UnitOwnerFields form={form} />;

  const { value, onChange, error } = form.getField("unit", "unitId");
  return (
    <SelectField
      label={t("projects.unit")}
      options={user.units.map((unit) => ({ value: unit.id, ...describeUnit(unit) }))}
      value={value?.id}
      error={error}
      onChange={(id) => onChange(user.units.find((unit) => unit.id === id))}
    />
  );
};

export default CaseUnitFields;
