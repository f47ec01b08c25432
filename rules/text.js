const NUMBER_WIDTH = 8;

/** Lower-cases `text` and removes its diacritics. */
export const foldText = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** A key whose byte order puts "Álvaro" before "Berta" and "T1-201" before "T1-1104". */
export const buildSortKey = (text) =>
  foldText(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
