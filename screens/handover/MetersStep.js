import TextField from "../../components/common/TextField.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isMeterReading } from "../../rules/handover.js";
import { MAX_READING_LENGTH } from "../../rules/handoverSchemas.js";
import { patchItemAt } from "../../utils/lists.js";

const MetersStep = ({ walk, showsErrors, onAmend }) => {
  const { t } = useTranslation();
  const setReading = (index, reading) =>
    onAmend(({ meters }) => ({ meters: patchItemAt(meters, index, { reading }) }));

  return walk.meters.map(({ name, reading }, index) => (
    <TextField
      key={name}
      label={name}
      value={reading}
      inputMode="decimal"
      maxLength={MAX_READING_LENGTH}
      error={showsErrors && !isMeterReading(reading) && t("validation.meterReading")}
      onChange={(text) => setReading(index, text)}
    />
  ));
};

export default MetersStep;
