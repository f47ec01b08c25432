import { createI18n } from "../locales/index.js";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../rules/languages.js";

const i18n = createI18n();

/** `language` is null for a user who has not signed in or been given one. */
export const getTranslator = (language) => i18n.getFixedT(language ?? DEFAULT_LANGUAGE);

export const getRequestLanguage = (request) =>
  request.acceptsLanguages(...LANGUAGES) || DEFAULT_LANGUAGE;
