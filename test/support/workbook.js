import { strToU8, zipSync } from "fflate";

const NAMESPACE = "http://schemas.openxmlformats.org";
const RELATIONSHIPS = `${NAMESPACE}/officeDocument/2006/relationships`;
const CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const DAYS_BEFORE_UNIX_EPOCH = 25_569;

/** The styles of `{number, style}` cells. Style 1 is a date. */
export const NUMBER_STYLES = { padded: 2, prefixed: 3, grouped: 4 };
const STYLES_XML = `<styleSheet><numFmts count="2">
  <numFmt numFmtId="164" formatCode="0000"/><numFmt numFmtId="165" formatCode="&quot;T2-&quot;0"/>
  </numFmts><cellXfs count="5">${[0, 14, 164, 165, 4].map((id) => `<xf numFmtId="${id}"/>`).join("")}</cellXfs>
  </styleSheet>`;

const buildCell = (value, address) => {
  if (value.style) return `<c r="${address}" s="${value.style}"><v>${value.number}</v></c>`;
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
    "[Content_Types].xml": `<Types xmlns="${NAMESPACE}/package/2006/content-types"><Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/><Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE}.styles+xml"/></Types>`,
    "xl/workbook.xml": `<workbook xmlns="${NAMESPACE}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}"><sheets>${joinSheets((id) => `<sheet name="Sheet${id}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="s" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>${joinSheets((id) => `<Relationship Id="r${id}" Type="${RELATIONSHIPS}/worksheet" Target="sheet${id}.xml"/>`)}</Relationships>`,
    "xl/styles.xml": STYLES_XML,
  };
  sheetRowsXml.forEach((xml, index) => {
    entries[`xl/sheet${index + 1}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, strToU8(xml)]))),
  );
};
