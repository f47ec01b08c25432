import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { joinDetails } from "../../utils/format.js";

/** The heading over one day's slots, such as "Thursday 21 · Medellín time". */
export const useDayHeading = (date, city) => {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  return joinDetails(
    date && formatPattern(date, "EEEE d"),
    city && t("appointments.cityTime", { city }),
  );
};
