import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { DEFAULT_LANGUAGE } from "../../rules/languages.js";
import { PALETTE } from "../../rules/palette.js";
import { getTranslator } from "../i18n.js";
import { drawText } from "./text.js";
import { CONTENT_WIDTH, GAP, MARGIN, PAGE_WIDTH } from "./theme.js";

const HEADER_HEIGHT = 84;
const BOTTOM_MARGIN = 64;
const PAGE_NUMBER_WIDTH = 90;

const drawMark = (document, x, y) => {
  document.roundedRect(x, y, 28, 6, 1.5).fill(PALETTE.amber);
  document.roundedRect(x + 3, y + 8, 6, 17, 1.5).fill(PALETTE.onInk);
  document.roundedRect(x + 19, y + 8, 6, 17, 1.5).fill(PALETTE.onInk);
};

const drawHeader = (document, title) => {
  document.rect(0, 0, PAGE_WIDTH, HEADER_HEIGHT).fill(PALETTE.ink);
  drawMark(document, MARGIN, 30);
  drawText(document, "title", "Lintel", { x: MARGIN + 38, y: 28, color: PALETTE.onInk });
  drawText(document, "heading", title, { y: 33, color: PALETTE.onInk, align: "right" });
  document.y = HEADER_HEIGHT + 2 * GAP;
};

const drawFooters = (document, t, reference) => {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    // Without a height, text below the bottom margin would start a new page.
    const line = { y: document.page.height - MARGIN, height: 2 * GAP, ellipsis: true };
    const pageLabel = t("pdf.page", { page: pageIndex + 1, pageCount });
    drawText(document, "meta", reference, { ...line, width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH });
    drawText(document, "meta", pageLabel, { ...line, align: "right" });
  }
};

/**
 * Resolves to the bytes of an A4 PDF with Lintel's header, and `reference` and the page number on
 * every page. `drawContent(document)` gets the pdfkit document.
 */
export const renderDocument = ({ title, reference, language }, drawContent) => {
  const document = new PDFDocument({
    size: "A4",
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN },
    bufferPages: true,
    lang: language ?? DEFAULT_LANGUAGE,
    displayTitle: true,
    info: { Title: `${title} · ${reference}`, Creator: "Lintel" },
  });
  drawHeader(document, title);
  drawContent(document);
  drawFooters(document, getTranslator(language), reference);
  document.end();
  return buffer(document);
};
