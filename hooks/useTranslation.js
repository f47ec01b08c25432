import { createContext, useContext, useMemo } from "react";
import { useTranslation as useI18nextTranslation } from "react-i18next";

const TranslationContext = createContext(null);

/** Wraps `t` so that a text without values is looked up once. */
const cachePlainTexts = (t) => {
  const textsByKey = new Map();
  return (key, values) => {
    if (values) return t(key, values);
    if (!textsByKey.has(key)) textsByKey.set(key, t(key));
    return textsByKey.get(key);
  };
};

/** react-i18next's hook subscribes to `i18n` and copies it on each mount, so it is called once. */
export const TranslationProvider = ({ i18n, children }) => {
  const { t } = useI18nextTranslation(undefined, { i18n });
  const value = useMemo(() => ({ t: cachePlainTexts(t), i18n }), [t, i18n]);
  return <TranslationContext value={value}>{children}</TranslationContext>;
};

/** Returns `{t, i18n}`, and renders again when the language changes. */
export const useTranslation = () => useContext(TranslationContext);
