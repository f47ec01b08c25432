import { useSearch } from "../../hooks/useSearch.js";
import { useUnits } from "../../services/queries/projects.js";
import { joinDetails, joinNames } from "../../utils/format.js";
import RecordField from "./RecordField.js";

export const describeUnit = (unit) => ({
  label: joinDetails(unit.code, unit.projectName),
  detail: joinNames(unit.owners ?? []),
});

/** Picks units in the user's reach. `filters` are those of GET /units. */
const UnitField = ({ filters, ...props }) => {
  const search = useSearch();
  const query = useUnits({ ...filters, q: search.q });
  return <RecordField query={query} search={search} describeRecord={describeUnit} {...props} />;
};

export default UnitField;
