import { useTranslation } from "../../hooks/useTranslation.js";
import { APPOINTMENT_TYPES } from "../../rules/appointments.js";
import { buildEnumOptions } from "../../utils/lists.js";
import SegmentedTabs from "../common/SegmentedTabs.js";

export const parseTypeParam = ({ type }) =>
  APPOINTMENT_TYPES.includes(type) ? type : APPOINTMENT_TYPES[0];

const TypeTabs = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <SegmentedTabs
      options={buildEnumOptions(t, "appointmentTypes", APPOINTMENT_TYPES)}
      columnCount={APPOINTMENT_TYPES.length}
      value={value}
      onChange={onChange}
    />
  );
};

export default TypeTabs;
