import { PALETTE } from "../../rules/palette.js";
import { splitIntoBatches } from "../batching.js";
import { drawText, measureText } from "./text.js";
import { CONTENT_WIDTH, GAP, MARGIN } from "./theme.js";

/** The space below a heading that keeps it on the same page as its first lines. */
const HEADING_RESERVE = 56;
const PHOTO_COLUMNS = 3;
const PHOTO_HEIGHT = 120;

/** Starts a new page unless `height` points remain on this one. */
export const reserveSpace = (document, height) => {
  if (document.y + height > document.page.maxY()) document.addPage();
};

export const drawRule = (document, x, y, width, color = PALETTE.line) =>
  document.rect(x, y, width, 0.75).fill(color);

/** `contentHeight` is how much of the section must fit on the heading's page. */
export const drawSection = (document, title, contentHeight = HEADING_RESERVE) => {
  document.y += GAP;
  reserveSpace(document, 3 * GAP + contentHeight);
  drawText(document, "section", title);
  drawRule(document, MARGIN, document.y + 2, CONTENT_WIDTH);
  document.y += GAP;
};

/**
 * Lays `cells` out in rows that never split across pages.
 *
 * @param layout.measureCell `(cell, width) => height`
 * @param layout.drawCell `(cell, {x, y, width})`
 */
export const drawGrid = (document, cells, { columnCount, measureCell, drawCell, rowGap = GAP }) => {
  const width = (CONTENT_WIDTH - (columnCount - 1) * GAP) / columnCount;
  for (const row of splitIntoBatches(cells, columnCount)) {
    const height = Math.max(...row.map((cell) => measureCell(cell, width)));
    reserveSpace(document, height);
    const { y } = document;
    row.forEach((cell, column) => drawCell(cell, { x: MARGIN + column * (width + GAP), y, width }));
    document.y = y + height + rowGap;
  }
};

/** Draws `fields`, `{label, value}`, in three columns. A field without a value is left out. */
export const drawFields = (document, fields) =>
  drawGrid(
    document,
    fields.filter((field) => field.value),
    {
      columnCount: 3,
      measureCell: ({ label, value }, width) =>
        measureText(document, "meta", label, width) + measureText(document, "strong", value, width),
      drawCell: ({ label, value }, { x, y, width }) => {
        drawText(document, "meta", label, { x, y, width });
        drawText(document, "strong", value, { x, width });
      },
    },
  );

const drawPhotos = (document, photos) =>
  drawGrid(document, photos, {
    columnCount: PHOTO_COLUMNS,
    measureCell: () => PHOTO_HEIGHT,
    drawCell: (photo, { x, y, width }) => {
      document.save().roundedRect(x, y, width, PHOTO_HEIGHT, 6).clip();
      document.rect(x, y, width, PHOTO_HEIGHT).fill(PALETTE.page);
      document.image(photo, x, y, {
        fit: [width, PHOTO_HEIGHT],
        align: "center",
        valign: "center",
      });
      document.restore();
    },
  });

/** The space that keeps the start of an entry, with its first row of photos, on one page. */
export const measureEntryStart = ({ photos = [] }) =>
  HEADING_RESERVE + (photos.length > 0 ? PHOTO_HEIGHT : 0);

/** Draws an entry of a list. Every part is optional; `photos` come from `loadEntryPhotos`. */
export const drawEntry = (document, entry) => {
  const { title, detail, text, photos = [] } = entry;
  reserveSpace(document, measureEntryStart(entry));
  if (title) drawText(document, "strong", title);
  if (detail) drawText(document, "meta", detail);
  if (text) drawText(document, "body", text);
  document.y += photos.length > 0 ? GAP / 2 : GAP;
  drawPhotos(document, photos);
};
