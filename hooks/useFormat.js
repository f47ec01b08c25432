import { LANGUAGES } from "../rules/languages.js";
import { createFormatters } from "../utils/format.js";
import { useTranslation } from "./useTranslation.js";

const FORMATTERS_BY_LANGUAGE = Object.fromEntries(
  LANGUAGES.map((language) => [language, createFormatters(language)]),
);

export const useFormat = () => FORMATTERS_BY_LANGUAGE[useTranslation().i18n.language];
