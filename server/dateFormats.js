import { DEFAULT_LANGUAGE } from "../rules/languages.js";
import { memoize } from "./memoize.js";

const LOCALES = { en: "en-GB", es: "es-CO" };

/** Formats instants in `timeZone`, and calendar dates (YYYY-MM-DD) as they are. */
export const getDateFormatters = memoize((language, timeZone) => {
  const createFormatter = (options) => {
    const { format } = new Intl.DateTimeFormat(LOCALES[language ?? DEFAULT_LANGUAGE], options);
    return (value) => format(new Date(value));
  };
  const formatDay = createFormatter({ dateStyle: "long", timeZone });
  const formatTime = createFormatter({
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
    timeZone,
  });
  return {
    formatCalendarDate: createFormatter({ dateStyle: "long", timeZone: "UTC" }),
    formatDay,
    formatInstant: (instant) => `${formatDay(instant)}, ${formatTime(instant)}`,
  };
});
