import { strToU8, zipSync } from "fflate";

const NAMESPACE = "http://schemas.openxmlformats.org";
const RELATIONSHIPS = `${NAMESPACE}/officeDocument/2006/relationships`;
const DAYS_BEFORE_UNIX_EPOCH = 25_569;

const buildCell = (value, address) => {
  if (value instanceof Date)
    return `<c r="${address}" s="1"><v>${DAYS_BEFORE_UNIX_EPOCH + value / 86_400_000}</v></c>`;
  if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
};

export const buildRowsXml = (rows) =>
  rows
    .map((cells, rowIndex) => {
      const cellsXml = cells.map((value, index) =>
        buildCell(value, "ABCDEFGHIJ"[index] + (rowIndex + 1)),
      );
      return `<row r="${rowIndex + 1}">${cellsXml.join("")}</row>`;
    })
    .join("");

/** An XLSX file with one sheet for each entry of `sheetRowsXml`. */
export const createWorkbook = (...sheetRowsXml) => {
  const joinSheets = (buildXml) => sheetRowsXml.map((_xml, index) => buildXml(index + 1)).join("");
  const entries = {
    "[Content_Types].xml": `<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>`,
    "xl/workbook.xml": `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${joinSheets((id) => `<sheet name="Sheet${id}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="s" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>${joinSheets((id) => `<Relationship Id="r${id}" Type="${RELATIONSHIPS}/worksheet" Target="sheet${id}.xml"/>`)}</Relationships>`,
    "xl/styles.xml":
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  sheetRowsXml.forEach((xml, index) => {
    entries[`xl/sheet${index + 1}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, strToU8(xml)]))),
  );
};
