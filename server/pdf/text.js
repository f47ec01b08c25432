import { getFontPath, loadFont, splitIntoRuns } from "./fonts.js";
import { MARGIN, TEXT_STYLES } from "./theme.js";

/** At least as wide as any character of a fallback font. */
const FALLBACK_PLACEHOLDER = "OO";

/** pdfkit skips an empty string, so an empty line becomes a space. */
const splitIntoLines = (text) =>
  text
    .normalize("NFC")
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => line.replace(/\p{Control}/gu, " ") || " ");

/**
 * Draws `text` in the style `variant`, over as many pages as it needs. By default it starts at the
 * left margin, below the previous text.
 *
 * @param options `{x, y, color}` and pdfkit's text options
 */
export const drawText = (document, variant, text, options = {}) => {
  const style = TEXT_STYLES[variant];
  const { x = MARGIN, y = document.y, color = style.color, ...textOptions } = options;
  const selectFont = (fontName) => document.font(getFontPath(fontName), style.size);
  // Every run takes the baseline and line height of the style's own font.
  const { ascent, unitsPerEm } = loadFont(style.font);
  const baseline = (-ascent / unitsPerEm) * style.size;
  const lineHeight = selectFont(style.font).currentLineHeight(true);

  document.fillColor(color);
  Object.assign(document, { x, y });
  for (const line of splitIntoLines(text)) {
    const runs = splitIntoRuns(line, style.font);
    for (const run of runs) {
      const lineGap = lineHeight - selectFont(run.fontName).currentLineHeight(true);
      document.text(run.text, {
        ...textOptions,
        baseline,
        lineGap,
        continued: run !== runs.at(-1),
      });
    }
  }
};

/** The height of `text` in a column of `width`. It is an upper bound if a fallback font is used. */
export const measureText = (document, variant, text, width) => {
  const { font, size } = TEXT_STYLES[variant];
  const replaceFallbackRuns = (line) =>
    splitIntoRuns(line, font)
      .map((run) =>
        run.fontName === font ? run.text : run.text.replace(/./gu, FALLBACK_PLACEHOLDER),
      )
      .join("");
  const measuredText = splitIntoLines(text).map(replaceFallbackRuns).join("\n");
  return document.font(getFontPath(font), size).heightOfString(measuredText, { width });
};
