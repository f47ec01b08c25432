import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import Chip from "../common/Chip.js";
import SelectModal from "../modals/SelectModal.js";

/** A list filter that picks one of `options`. An undefined `value` means no filter. */
const FilterChip = ({ label, allLabel, options, query, value, onChange }) => {
  const { t } = useTranslation();
  const modal = useModal();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption ? `${label}: ${selectedOption.label}` : label}
        isSelected={value !== undefined}
        onPress={modal.open}
      />
      <SelectModal
        visible={modal.visible}
        title={label}
        options={[{ value: undefined, label: allLabel ?? t("common.all") }, ...options]}
        selectedValues={[value]}
        query={query}
        onSelect={(option) => onChange(option.value)}
        onClose={modal.close}
      />
    </>
  );
};

export default FilterChip;
