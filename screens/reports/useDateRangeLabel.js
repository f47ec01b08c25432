import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isCalendarDate } from "../../rules/validation.js";

/** Describes a range whose ends are optional. An invalid date from a link counts as absent. */
export const useDateRangeLabel = (range) => {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const [from, to] = [range.from, range.to].map((date) => isCalendarDate(date) && date);
  if (from && to) return from === to ? formatDate(from) : formatDateRange(from, to);
  if (from) return t("reports.since", { date: formatDate(from) });
  return to ? t("reports.until", { date: formatDate(to) }) : t("reports.periods.allTime");
};
