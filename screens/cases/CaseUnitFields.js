import { useTranslation } from "react-i18next";
import SelectField from "../../components/forms/SelectField.js";
import UnitField, { describeUnit } from "../../components/forms/UnitField.js";
import { useSession } from "../../context/SessionContext.js";
import { buildRecordOptions } from "../../utils/lists.js";

const SOLD_UNITS = { sold: true };

/** Clients pick among their own units, which works offline. Staff pick a unit and its owner. */
const CaseUnitFields = ({ form }) => {
  const { t } = useTranslation();
  const { user, hasPermission } = useSession();
  const unitField = { label: t("projects.unit"), ...form.getField("unit", "unitId") };

  if (!hasPermission("case.manage")) {
    return (
      <SelectField
        {...unitField}
        options={user.units.map((unit) => ({ value: unit.id, ...describeUnit(unit) }))}
        value={unitField.value?.id}
        onChange={(id) => unitField.onChange(user.units.find((unit) => unit.id === id))}
      />
    );
  }

  const owners = unitField.value?.owners;
  return (
    <>
      <UnitField
        {...unitField}
        filters={SOLD_UNITS}
        onChange={(unit) => form.setValues({ ...form.values, unit, clientId: unit.ownerIds?.[0] })}
      />
      {owners && (
        <SelectField
          label={t("cases.client")}
          options={buildRecordOptions(owners, "fullName")}
          {...form.getField("clientId")}
        />
      )}
    </>
  );
};

export default CaseUnitFields;
