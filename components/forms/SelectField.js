import { useModal } from "../../hooks/useModal.js";
import { toggleItem } from "../../utils/lists.js";
import Field from "../common/Field.js";
import InputButton from "../common/InputButton.js";
import SelectModal from "../modals/SelectModal.js";

/** Picks from `options` in a SelectModal. With `multiple`, `value` is an array. */
const SelectField = ({
  options,
  value,
  onChange,
  multiple,
  query,
  search,
  placeholder,
  ...fieldProps
}) => {
  const modal = useModal();
  const selectedValues = multiple ? value : [value];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));
  return (
    <Field {...fieldProps}>
      <InputButton
        label={fieldProps.label}
        text={selectedOptions.map((option) => option.label).join(", ")}
        placeholder={placeholder}
        isInvalid={Boolean(fieldProps.error)}
        onPress={modal.open}
      />
      <SelectModal
        visible={modal.visible}
        title={fieldProps.label}
        options={options}
        selectedValues={selectedValues}
        multiple={multiple}
        query={query}
        search={search}
        onSelect={(option) => onChange(multiple ? toggleItem(value, option.value) : option.value)}
        onClose={modal.close}
      />
    </Field>
  );
};

export default SelectField;
