import { useState } from "react";
import SelectField from "./SelectField.js";

/**
 * Picks records that the server searches. `value` is a record, or an array with `multiple`, so
 * that a selection keeps its label when it is not among the results.
 *
 * @param props.query a paged query, filtered by `search.q`
 * @param props.describeRecord `(record) => ({label, detail?})`
 */
const RecordField = ({ query, describeRecord, value, onChange, multiple, ...props }) => {
  const selectedRecords = multiple ? value : [value].filter(Boolean);
  // The initial selection stays first, so that it can be unticked without searching.
  const [pinnedRecords] = useState(multiple ? value : []);
  const results = query.data ?? [];
  const unlistedRecords = selectedRecords.filter(
    ({ id }) => !results.some((record) => record.id === id),
  );
  // A Map keeps the first position and the last value of a repeated id.
  const recordsById = new Map(
    [...pinnedRecords, ...unlistedRecords, ...results].map((record) => [record.id, record]),
  );
  const records = [...recordsById.values()];
  const findRecord = (id) => recordsById.get(id);

  return (
    <SelectField
      query={query}
      multiple={multiple}
      options={records.map((record) => ({ value: record.id, ...describeRecord(record) }))}
      value={multiple ? value.map((record) => record.id) : value?.id}
      onChange={(selection) =>
        onChange(multiple ? selection.map(findRecord) : findRecord(selection))
      }
      {...props}
    />
  );
};

export default RecordField;
