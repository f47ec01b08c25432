import { PALETTE } from "../../rules/palette.js";

// Lengths are in points, on an A4 page.
export const PAGE_WIDTH = 595.28;
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const GAP = 10;

export const TEXT_STYLES = {
  title: { font: "bold", size: 20, color: PALETTE.ink },
  heading: { font: "bold", size: 14, color: PALETTE.ink },
  section: { font: "bold", size: 12, color: PALETTE.teal },
  strong: { font: "bold", size: 10, color: PALETTE.ink },
  body: { font: "medium", size: 10, color: PALETTE.ink },
  meta: { font: "medium", size: 8.5, color: PALETTE.muted },
};
