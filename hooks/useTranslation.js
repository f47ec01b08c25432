import { createContext, useContext } from "react";
import { useTranslation as useI18nextTranslation } from "react-i18next";

const TranslationContext = createContext(null);

/** react-i18next's hook subscribes to `i18n` and copies it on each mount, so it is called once. */
export const TranslationProvider = ({ i18n, children }) => (
  <TranslationContext value={useI18nextTranslation(undefined, { i18n })}>
    {children}
  </TranslationContext>
);

/** Returns `{t, i18n}`, and renders again when the language changes. */
export const useTranslation = () => useContext(TranslationContext);
