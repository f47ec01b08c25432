export const LANGUAGES = ["en", "es"];
export const DEFAULT_LANGUAGE = "en";
