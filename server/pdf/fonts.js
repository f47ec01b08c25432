import { fileURLToPath } from "node:url";
import { openSync } from "fontkit";
import { memoize } from "../memoize.js";

const FONT_FILES = {
  medium: "../../assets/fonts/Jost-Medium.ttf",
  bold: "../../assets/fonts/Jost-Bold.ttf",
  emoji: "@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf",
  // Despite its name, this file covers the whole Basic Multilingual Plane.
  unicode: "@fontsource/unifont/files/unifont-latin-400-normal.woff",
};
const FALLBACK_FONTS = ["emoji", "unicode"];
const REPLACEMENT_RUN = { fontName: "unicode", text: "\uFFFD" };

const segmenter = new Intl.Segmenter();

export const getFontPath = memoize((fontName) =>
  fileURLToPath(import.meta.resolve(FONT_FILES[fontName])),
);

export const loadFont = memoize((fontName) => openSync(getFontPath(fontName)));

const hasGlyphs = (fontName, text) =>
  [...text.replace(/\p{Default_Ignorable_Code_Point}/gu, "")].every((character) =>
    loadFont(fontName).hasGlyphForCodePoint(character.codePointAt(0)),
  );

/** Splits `line` into `{fontName, text}` runs, because pdfkit has no font fallback. */
export const splitIntoRuns = (line, preferredFont) => {
  if (hasGlyphs(preferredFont, line)) return [{ fontName: preferredFont, text: line }];
  const runs = [];
  for (const { segment } of segmenter.segment(line)) {
    const fontName = [preferredFont, ...FALLBACK_FONTS].find((name) => hasGlyphs(name, segment));
    const run = fontName ? { fontName, text: segment } : { ...REPLACEMENT_RUN };
    if (runs.at(-1)?.fontName === run.fontName) runs.at(-1).text += run.text;
    else runs.push(run);
  }
  return runs;
};
