import { useTranslation } from "../../hooks/useTranslation.js";
import { buildRecordOptions } from "../../utils/lists.js";
import ChoiceField from "../common/ChoiceField.js";
import UnitField from "./UnitField.js";

/** For staff who act for a client: sets the `unit` of `form`, and `clientId` to one of its owners. */
const UnitOwnerFields = ({ form, projectId }) => {
  const { t } = useTranslation();
  const owners = form.values.unit?.owners;
  return (
    <>
      <UnitField
        {...form.getField("unit", "unitId")}
        label={t("projects.unit")}
        filters={{ projectId, sold: true }}
        onChange={(unit) => form.setValues({ ...form.values, unit, clientId: unit.ownerIds?.[0] })}
      />
      {owners && (
        <ChoiceField
          label={t("cases.client")}
          options={buildRecordOptions(owners, "fullName")}
          {...form.getField("clientId")}
        />
      )}
    </>
  );
};

export default UnitOwnerFields;
