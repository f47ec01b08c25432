import { createInstance } from "i18next";
import { DEFAULT_LANGUAGE } from "../rules/languages.js";
import englishCatalogs from "./en/index.js";
import spanishCatalogs from "./es/index.js";

/** Merges by section, because every area adds to `errors`, `validation` and `notices`. */
const mergeCatalogs = (catalogs) => {
  const sections = {};
  for (const [name, entries] of catalogs.flatMap((catalog) => Object.entries(catalog))) {
    sections[name] = { ...sections[name], ...entries };
  }
  return sections;
};

export const RESOURCES = {
  en: { translation: mergeCatalogs(englishCatalogs) },
  es: { translation: mergeCatalogs(spanishCatalogs) },
};

export const createI18n = (language = DEFAULT_LANGUAGE) => {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React and the HTML templates escape on output.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
