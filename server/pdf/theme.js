import path from "node:path";
import { PALETTE } from "../../rules/palette.js";

const FONT_DIRECTORY = path.join(import.meta.dirname, "../../assets/fonts");

export const FONT_PATHS = {
  medium: path.join(FONT_DIRECTORY, "Jost-Medium.ttf"),
  bold: path.join(FONT_DIRECTORY, "Jost-Bold.ttf"),
};

// Lengths are in points, on an A4 page.
export const PAGE_WIDTH = 595.28;
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const GAP = 10;

const TEXT_STYLES = {
  title: { font: "bold", size: 20, color: PALETTE.ink },
  heading: { font: "bold", size: 14, color: PALETTE.ink },
  section: { font: "bold", size: 12, color: PALETTE.teal },
  strong: { font: "bold", size: 10, color: PALETTE.ink },
  body: { font: "medium", size: 10, color: PALETTE.ink },
  meta: { font: "medium", size: 8.5, color: PALETTE.muted },
};

/** Selects the font, size and colour of `variant`, and returns `document` for chaining. */
export const setTextStyle = (document, variant, color = TEXT_STYLES[variant].color) =>
  document.font(TEXT_STYLES[variant].font).fontSize(TEXT_STYLES[variant].size).fillColor(color);
