import assert from "node:assert/strict";
import { describe, test } from "node:test";
import iconv from "iconv-lite";
import { createFileForm } from "../../dev/httpClient.js";
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES } from "../../rules/imports.js";
import { startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";
import { buildRowsXml, createWorkbook, NUMBER_STYLES } from "../support/workbook.js";

const PROJECT = "Mirador del Río";
const HEADINGS = ["Project", "Unit", "Owner name", "Owner e-mail", "Delivered on"];
const ROWS = [
  [PROJECT, "0201", "Inés Ibáñez", "ines@example.com", "2026-04-07"],
  [PROJECT, "0201", "Seán D’Arcy", "sean@example.com", "2026-04-07"],
  [PROJECT, "0202", "Inés Ibáñez", "ines@example.com", "2026-04-21"],
  [PROJECT, "0203", "", "", ""],
];
const EXPECTED_UNITS = [
  ["0201", "2026-04-07", ["Inés Ibáñez", "Seán D’Arcy"]],
  ["0202", "2026-04-21", ["Inés Ibáñez"]],
  ["0203", null, []],
];
const SPANISH_CSV = `Ventas;;;;;\r\n;;;;;\r\nPROYECTO;Apto.;Comprador;Correo electrónico;Fecha de entrega;Notas\r
MIRADOR DEL RIO;0201;Inés Ibáñez; Ines@example.com;7/4/2026;\r\nMIRADOR DEL RÍO;0201;Seán D’Arcy;SEAN@example.com;7/4/2026;\r\n;;;;;\r
MIRADOR DEL RÍO;0202;Inés  Ibáñez;ines@example.com;21/4/2026;\r\nMIRADOR DEL RÍO;0203;;;;\r\n`;

const buildCsv = (rows, headings = HEADINGS, delimiter = ",") =>
  [headings, ...rows].map((row) => row.join(delimiter)).join("\n");

const startImportScenario = async (t) => {
  const scenario = await startScenario(t, { onDisk: true });
  const { admin } = scenario;
  const sendFile = async (content, fields) =>
    (await admin.post("/admin/imports", createFileForm(content, "owners", fields))).body;
  return {
    ...scenario,
    previewFile: sendFile,
    commitFile: (content, fields) => sendFile(content, { ...fields, commit: true }),
    listImportedUnits: async () =>
      (await admin.getItems("/units?q=020")).map((unit) => [
        unit.code,
        unit.deliveredAt,
        unit.owners.map((owner) => owner.fullName),
      ]),
  };
};

describe("file formats", () => {
  const workbookRows = ROWS.map((row) => row.with(4, row[4] && new Date(row[4])));
  const files = {
    "a clean CSV": buildCsv(ROWS),
    "a Spanish Windows-1252 CSV with a title": iconv.encode(SPANISH_CSV, "windows-1252"),
    "a CSV with mixed line endings": buildCsv(ROWS).replaceAll("\n", "\r\n").replace("07\r", "07"),
    "a CSV with NUL padding": buildCsv(ROWS).replaceAll("Ibáñez", "Ibáñez\0"),
    "UTF-16 text with tabs": iconv.encode(buildCsv(ROWS, HEADINGS, "\t"), "utf-16"),
    "a CSV with a bare title and semicolons": `Owners, by unit\n\n${buildCsv(ROWS, HEADINGS, ";")}`,
    "a workbook with a cover sheet": createWorkbook(
      buildRowsXml([["Sales"], ["2026"]]),
      buildRowsXml([HEADINGS, ...workbookRows]),
    ),
  };
  for (const [description, content] of Object.entries(files)) {
    test(`${description} gives the expected units`, async (t) => {
      const { commitFile, listImportedUnits } = await startImportScenario(t);
      const { newUnits, newClients } = await commitFile(content);
      assert.deepEqual([newUnits, newClients], [3, 2]);
      assert.deepEqual(await listImportedUnits(), EXPECTED_UNITS);
    });
  }

  for (const [expectedCode, cell] of [
    ["0101", { number: 101, style: NUMBER_STYLES.padded }],
    ["T2-101", { number: 101, style: NUMBER_STYLES.prefixed }],
    ["1101", { number: 1101, style: NUMBER_STYLES.grouped }],
    ["202600001101", 202_600_001_101],
  ]) {
    test(`a numeric cell gives the unit code ${expectedCode}`, async (t) => {
      const { previewFile } = await startImportScenario(t);
      const workbook = createWorkbook(buildRowsXml([HEADINGS, ROWS[0].with(1, cell)]));
      assert.equal((await previewFile(workbook)).sample[0].unit, expectedCode);
    });
  }

  test("the Spanish template's headings are recognized", async (t) => {
    const { admin, previewFile } = await startImportScenario(t);
    const { body } = await admin.get("/admin/imports/template.csv", { "Accept-Language": "es" });
    const { columns } = await previewFile(`${body}\n${ROWS[0].join(";")};`);
    assert.deepEqual(Object.values(columns), [0, 1, 2, 3, 4, 5]);
  });
});

describe("questions", () => {
  test("ambiguous dates import nothing until dateOrder is given", async (t) => {
    const { commitFile, listImportedUnits } = await startImportScenario(t);
    const csv = buildCsv([[PROJECT, "0201", "", "", "03/04/2026"]]);
    assert.equal((await commitFile(csv)).question, "dateOrder");
    await commitFile(csv, { dateOrder: "mdy" });
    assert.deepEqual(await listImportedUnits(), [["0201", "2026-03-04", []]]);
  });

  test("an unknown heading is matched by the user", async (t) => {
    const { previewFile } = await startImportScenario(t);
    const csv = buildCsv(ROWS, HEADINGS.with(1, "Ref"));
    assert.equal((await previewFile(csv)).question, "columns");
    assert.equal((await previewFile(csv, { unitColumn: 1 })).newUnits, 3);
  });
});

describe("applying", () => {
  test("a preview stores nothing", async (t) => {
    const { previewFile, listImportedUnits } = await startImportScenario(t);
    await previewFile(buildCsv(ROWS));
    assert.deepEqual(await listImportedUnits(), []);
  });

  test("problems are named by spreadsheet row and column, and nothing is stored", async (t) => {
    const { commitFile, listImportedUnits } = await startImportScenario(t);
    const [row] = ROWS;
    const invalidRows = [
      row.with(0, "Mirador"),
      row.with(3, "ines.example.com"),
      row.with(4, "2026-02-30"),
      row.with(1, ""),
      row.with(2, "Other Person"),
    ];
    const { problems } = await commitFile(buildCsv([row, [], ...invalidRows]));
    assert.deepEqual(
      problems.map((problem) => `${problem.row} ${problem.column}`),
      ["4 Project", "5 Owner e-mail", "6 Delivered on", "7 Unit", "8 Owner name"],
    );
    assert.deepEqual(await listImportedUnits(), []);
  });

  test("a repeat changes nothing, even after a spreadsheet dropped the leading zeros", async (t) => {
    const { commitFile } = await startImportScenario(t);
    await commitFile(buildCsv(ROWS));
    const result = await commitFile(buildCsv(ROWS.map((row) => row.with(1, Number(row[1])))));
    assert.deepEqual(
      [
        result.newUnits,
        result.newClients,
        result.newOwnerships,
        result.newDeliveries,
        result.skipped,
      ],
      [0, 0, 0, 0, []],
    );
  });

  test("a new person for a unit with other owners is left out and listed", async (t) => {
    const { commitFile, unit } = await startImportScenario(t);
    const { committed, newClients, newDeliveries, skipped } = await commitFile(
      buildCsv([ROWS[0].with(1, unit.code)]),
    );
    assert.deepEqual(
      [committed, newClients, newDeliveries, skipped.map(({ row }) => row)],
      [true, 0, 0, [2]],
    );
  });

  test("an existing person keeps their role and name", async (t) => {
    const { commitFile, manager } = await startImportScenario(t);
    await commitFile(buildCsv([ROWS[0].with(3, manager.email)]));
    const { user } = await manager.getBody("/me");
    assert.deepEqual(
      [user.roleKey, user.fullName, user.units[0].code],
      ["manager", manager.fullName, "0201"],
    );
  });

  test("the representative column assigns the owner", async (t) => {
    const { admin, commitFile, representative } = await startImportScenario(t);
    await commitFile(
      buildCsv([[...ROWS[0], representative.email]], [...HEADINGS, "Representative's e-mail"]),
    );
    const [owner] = await admin.getItems("/admin/users?q=ines");
    assert.equal(owner.repUserId, representative.id);
  });

  test("an owner who is staff cannot be their own representative", async (t) => {
    const { previewFile, manager } = await startImportScenario(t);
    const row = [...ROWS[0].with(3, manager.email), manager.email];
    const { problems } = await previewFile(buildCsv([row], [...HEADINGS, "Representative"]));
    assert.equal(problems[0].column, "Representative");
  });

  test("progress reaches the administrator's socket", async (t) => {
    const { server, admin, commitFile } = await startImportScenario(t);
    const probe = await openSocketProbe(server, admin);
    await commitFile(
      buildCsv(Array.from({ length: 1000 }, (_row, index) => [PROJECT, `A${index}`])),
    );
    assert.deepEqual((await probe.listEvents("import.progress"))[0], { fraction: 0.5 });
  });
});

describe("refused files", () => {
  const buildersByError = {
    import_empty: () => buildCsv([]),
    import_unreadable: () => createWorkbook("").subarray(0, 300),
    import_unclosed_quote: () => buildCsv([ROWS[0].with(2, '"Inés'), ROWS[1]]),
    import_multiple_sheets: () =>
      createWorkbook(buildRowsXml([HEADINGS, ROWS[0]]), buildRowsXml([HEADINGS, ROWS[2]])),
    import_too_many_rows: () => buildCsv(Array(MAX_IMPORT_ROWS + 1).fill(ROWS[3])),
    import_unpacked_too_large: () => createWorkbook(" ".repeat(MAX_UNPACKED_BYTES)),
    import_too_many_cells: () =>
      createWorkbook(
        Array.from(
          { length: 50_000 },
          (_row, index) => `<row r="${index + 1}"><c r="ALL${index + 1}"><v>1</v></c></row>`,
        ).join(""),
      ),
  };
  for (const [error, buildFile] of Object.entries(buildersByError)) {
    test(error, async (t) => {
      const { previewFile } = await startImportScenario(t);
      assert.equal((await previewFile(buildFile())).error, error);
    });
  }
});
