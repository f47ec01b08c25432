import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat.js";
import { isCalendarDate } from "../../rules/validation.js";

/** Describes a range whose ends are optional. An invalid date from a link counts as absent. */
export const useDateRangeLabel = (range) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [from, to] = [range.from, range.to].map((date) => isCalendarDate(date) && formatDate(date));
  if (from && to) return from === to ? from : `${from} – ${to}`;
  if (from) return t("reports.since", { date: from });
  return to ? t("reports.until", { date: to }) : t("reports.periods.allTime");
};
