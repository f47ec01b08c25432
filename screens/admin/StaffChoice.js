import { View } from "react-native";
import CheckRow from "../../components/common/CheckRow.js";
import Field from "../../components/common/Field.js";
import QueryState from "../../components/layout/QueryState.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useStaff } from "../../services/queries/users.js";
import { formatRoleName } from "../../utils/format.js";

/** Picks one active member of staff who handles cases. `noneLabel` adds a choice whose value is null. */
const StaffChoice = ({ excludedId, noneLabel, value, onChange, ...fieldProps }) => {
  const { t } = useTranslation();

  const renderChoices = (staff) => (
    <View role="radiogroup" aria-label={fieldProps.label}>
      {staff
        .filter((person) => person.id !== excludedId)
        .map((person) => (
          <CheckRow
            key={person.id}
            role="radio"
            label={person.fullName}
            detail={formatRoleName(t, person.roleKey, person.roleName)}
            value={value === person.id}
            onChange={() => onChange(person.id)}
          />
        ))}
      {Boolean(noneLabel) && (
        <CheckRow
          role="radio"
          label={noneLabel}
          value={value === null}
          onChange={() => onChange(null)}
        />
      )}
    </View>
  );

  return (
    <Field {...fieldProps}>
      <QueryState query={useStaff("case.manage")}>{renderChoices}</QueryState>
    </Field>
  );
};

export default StaffChoice;
