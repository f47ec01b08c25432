import { colors, fonts, radii, sizes, spacing } from "../../../styles/index.js";

const INPUT_STYLE = {
  boxSizing: "border-box",
  width: "100%",
  height: sizes.input,
  padding: `0 ${spacing.md}px`,
  borderWidth: 1,
  borderStyle: "solid",
  borderRadius: radii.input,
  backgroundColor: colors.card,
  color: colors.ink,
  font: `16px ${fonts.medium}`,
};

/** The browser's own picker for `mode` "date" (YYYY-MM-DD) or "time" (HH:mm). */
const DateTimeInput = ({ mode, label, value, onChange, isInvalid }) => (
  <input
    type={mode}
    aria-label={label}
    aria-invalid={isInvalid}
    value={value ?? ""}
    onChange={(event) => onChange(event.target.value || null)}
    style={{ ...INPUT_STYLE, borderColor: isInvalid ? colors.red : colors.inputBorder }}
  />
);

export default DateTimeInput;
