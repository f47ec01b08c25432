import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormatters } from "../utils/format.js";

export const useFormat = () => {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language), [language]);
};
