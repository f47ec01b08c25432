import { useMemo } from "react";
import { createFormatters } from "../utils/format.js";
import { useTranslation } from "./useTranslation.js";

export const useFormat = () => {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language), [language]);
};
