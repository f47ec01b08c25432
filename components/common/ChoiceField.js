import Chip from "./Chip.js";
import ChipRow from "./ChipRow.js";
import Field from "./Field.js";

/** One choice among a few `options`, `{value, label}`, shown as chips. */
const ChoiceField = ({ options, value, onChange, ...fieldProps }) => (
  <Field {...fieldProps}>
    <ChipRow role="radiogroup" aria-label={fieldProps.label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  </Field>
);

export default ChoiceField;
