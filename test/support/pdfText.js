import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs";

/** Resolves to `{text, pageCount, imageCount}`. Whitespace in `text` is collapsed. */
export const readPdf = async (bytes) => {
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pageCount = document.numPages;
  const textItems = [];
  let imageCount = 0;
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    textItems.push(...(await page.getTextContent()).items);
    const { fnArray } = await page.getOperatorList();
    imageCount += fnArray.filter((operator) => operator === OPS.paintImageXObject).length;
  }
  await document.destroy();
  const text = textItems.map((item) => item.str).join(" ");
  return { text: text.replace(/\s+/g, " "), pageCount, imageCount };
};
