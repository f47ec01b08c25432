import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import sharp from "sharp";

export const createJpeg = ({ width = 640, height = 480, background = "teal" } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** A PDF with one page per entry of `pageTexts`. */
export const createPdf = (pageTexts = ["Page 1"]) => {
  const document = new PDFDocument({ autoFirstPage: false });
  for (const text of pageTexts) document.addPage().fontSize(32).text(text);
  document.end();
  return buffer(document);
};
