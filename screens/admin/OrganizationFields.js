import SelectField from "../../components/forms/SelectField.js";
import Columns from "../../components/layout/Columns.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useDepartments, usePositions } from "../../services/queries/admin.js";
import { buildRecordOptions } from "../../utils/lists.js";

/** The `departmentId` and `positionId` fields of a user `form`. */
const OrganizationFields = ({ form }) => {
  const { t } = useTranslation();
  const departmentsQuery = useDepartments();
  const positionsQuery = usePositions();
  const { departmentId } = form.values;
  const positions = positionsQuery.data?.filter(
    (position) => position.departmentId === departmentId,
  );
  const noneOption = { value: null, label: t("common.none") };

  const handleDepartmentChange = (value) => {
    if (value !== departmentId)
      form.setValues({ ...form.values, departmentId: value, positionId: null });
  };

  return (
    <Columns>
      <SelectField
        label={t("organization.department")}
        query={departmentsQuery}
        options={[noneOption, ...buildRecordOptions(departmentsQuery.data)]}
        {...form.getField("departmentId")}
        onChange={handleDepartmentChange}
      />
      <SelectField
        label={t("organization.position")}
        hint={!departmentId && t("organization.chooseDepartmentFirst")}
        query={positionsQuery}
        options={[noneOption, ...buildRecordOptions(positions)]}
        {...form.getField("positionId")}
      />
    </Columns>
  );
};

export default OrganizationFields;
