import { foldText } from "../../rules/text.js";

const MAX_PHRASE_COUNT = 8;

/** The folded words of `text`, separated by single spaces. Queries and stored text both use it. */
const extractWords = (text) =>
  foldText(text)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim();

/** Splits user input at white space. "T1-204" is one phrase of two words. */
export const parsePhrases = (text) =>
  text.split(/\s+/).slice(0, MAX_PHRASE_COUNT).map(extractWords).filter(Boolean);

/** The form in which searchable text is stored. The leading space marks the first word's start. */
export const formatStoredWords = (text) => ` ${extractWords(text)} `;

/** Whether each phrase occurs in `storedWords` at the start of a word. */
export const containsPhrases = (storedWords, phrases) =>
  phrases.every((phrase) => storedWords.includes(` ${phrase}`));

/** The FTS5 equivalent of `containsPhrases`. Quoting keeps a phrase from being an operator. */
export const buildPrefixQuery = (text) =>
  parsePhrases(text)
    .map((phrase) => `"${phrase}"*`)
    .join(" ") || '""';
