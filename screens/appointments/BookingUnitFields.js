import ChoiceField from "../../components/common/ChoiceField.js";
import UnitOwnerFields from "../../components/forms/UnitOwnerFields.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { buildRecordOptions } from "../../utils/lists.js";

/** Staff pick a unit and one of its owners. A client picks only among several `ownUnits`. */
const BookingUnitFields = ({ form, projectId, ownUnits }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const { unit } = form.values;

  if (hasPermission("appointment.manage")) {
    return <UnitOwnerFields form={form} projectId={projectId} />;
  }
  return (
    ownUnits.length !== 1 && (
      <ChoiceField
        {...form.getField("unit", "unitId")}
        label={t("projects.unit")}
        options={buildRecordOptions(ownUnits, "code")}
        value={unit?.id}
        onChange={(unitId) =>
          form.setValue(
            "unit",
            ownUnits.find(({ id }) => id === unitId),
          )
        }
      />
    )
  );
};

export default BookingUnitFields;
