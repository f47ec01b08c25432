import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { parseISO } from "date-fns/parseISO";

const DATE_LOCALES = { en: enGB, es };
const KILOBYTE = 1024;

const hasSeparator = (number) => !Number.isInteger(number) || Math.abs(number) >= 1000;

/**
 * Date formatters take an instant, shown in the device's time zone, or a calendar date
 * (YYYY-MM-DD), which never shifts.
 */
export const createFormatters = (language) => {
  const formatPattern = (value, pattern) =>
    format(parseISO(value), pattern, { locale: DATE_LOCALES[language] });
  // The first toLocaleString call loads locale data, which Home's counts rarely need.
  const formatNumber = (value) =>
    hasSeparator(value) ? value.toLocaleString(language, { maximumFractionDigits: 1 }) : `${value}`;
  const formatDate = (value) => formatPattern(value, "d MMM yyyy");
  const formatTime = (value) => formatPattern(value, "HH:mm");
  const formatShortDate = (value) =>
    parseISO(value).getFullYear() === new Date().getFullYear()
      ? formatPattern(value, "d MMM")
      : formatDate(value);

  return {
    formatPattern,
    formatNumber,
    formatDate,
    formatShortDate,
    formatTime,
    formatDateRange: (start, end) => {
      const isOneYear = parseISO(start).getFullYear() === parseISO(end).getFullYear();
      return `${isOneYear ? formatPattern(start, "d MMM") : formatDate(start)} – ${formatDate(end)}`;
    },
    formatDateTime: (value) => `${formatShortDate(value)}, ${formatTime(value)}`,
    formatBytes: (bytes) =>
      bytes < KILOBYTE ** 2
        ? `${Math.ceil(bytes / KILOBYTE)} KB`
        : `${formatNumber(bytes / KILOBYTE ** 2)} MB`,
  };
};

/** The number of midnights between two instants, in the device's time zone. */
export const countCalendarDays = (fromInstant, toInstant) =>
  differenceInCalendarDays(toInstant, fromInstant);

export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");

/** For a date that starts a line: Spanish weekdays are in lower case. */
export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const joinNames = (people) => people.map((person) => person.fullName).join(", ");

export const joinUnitCodes = (units) => units.map((unit) => unit.code).join(", ");

/** Skips lower-case particles such as "de", unless the whole name is in lower case. */
export const getInitials = (name) => {
  const letters = name.split(/\s+/).map(([firstLetter = ""]) => firstLetter);
  const capitals = letters.filter((letter) => letter !== letter.toLowerCase());
  return (capitals.length > 0 ? capitals : letters).slice(0, 2).join("").toUpperCase();
};

/** System roles are translated. Any other role shows the name that an administrator gave it. */
export const formatRoleName = (t, systemKey, name) => (systemKey ? t(`roles.${systemKey}`) : name);

export const formatTimeZone = (timeZone) => timeZone.replaceAll("_", " ").replaceAll("/", " / ");
