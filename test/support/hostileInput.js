import fc from "fast-check";

const NESTING_DEPTH = 100_000;
const encodeCursor = (json) => Buffer.from(json).toString("base64url");

export const ODD_UNICODE = [
  "a\u0000b",
  "\ud800",
  "\u202eabc",
  "e\u0301\u0301\u0301",
  "👩‍👩‍👧‍👦",
  "\ufeff",
  "İẞ",
  "日本語",
  "مرحبا",
  "\uffff",
];

const SYNTAX = [
  "",
  " ",
  '"',
  "*",
  "' OR 1=1 --",
  "a NEAR(b",
  "%",
  "%E0%A4%A",
  "../../x",
  "__proto__",
  "constructor",
  "$t(errors.internal)",
  "{{name}}",
  "a\r\nX-Injected: 1",
  "NaN",
  "1e999",
];

const DATES = [
  "2027-02-30",
  "2027-13-01",
  "0000-00-00",
  "1900-01-01",
  "2199-12-31",
  "9999-12-31",
  "+275760-09-13",
  "2027-01-11T24:61:00Z",
  "1900-01-01T00:00:00Z",
  "24:00",
  "00:00",
  "23:59",
];

const CURSORS = [
  "{",
  "null",
  "[]",
  "[1e999]",
  "[{}]",
  '["a"]',
  "[-1]",
  '["\\ud800",1e300]',
  '[0,"a",0.5]',
].map(encodeCursor);

export const hostileText = fc.oneof(
  fc.constantFrom(...ODD_UNICODE),
  fc.constantFrom(...SYNTAX),
  fc.constantFrom(...DATES),
  fc.constantFrom(...CURSORS),
  fc.string({ unit: "binary" }),
  fc.uuid(),
  fc.constant("a ".repeat(3000)),
);

/** `undefined` removes the field. */
export const hostileValue = fc.oneof(
  { weight: 3, arbitrary: hostileText },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      undefined,
      null,
      true,
      0,
      -1,
      0.5,
      2 ** 53,
      1e308,
      [],
      {},
      [null],
      [[]],
      { toString: 1 },
      { length: 1e9 },
    ),
  },
  fc.jsonValue({ maxDepth: 3 }),
  fc.constantFrom("x".repeat(300_000), JSON.parse("[".repeat(1000) + "]".repeat(1000))),
);

export const hostileRawBody = fc.oneof(
  fc.constantFrom(
    "",
    "{",
    "null",
    "[]",
    "7",
    '"text"',
    '{"__proto__":{"permissions":["reach.all"]}}',
    "email[]=a&email[]=b&code[a]=1&code=2&code=3",
    "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH),
    `${'{"text":'.repeat(NESTING_DEPTH)}1${"}".repeat(NESTING_DEPTH)}`,
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
    '--b\r\nContent-Disposition: form-data; name=""\r\n\r\nx\r\n--b--\r\n',
  ),
  fc.uint8Array(),
);

export const hostileHeaders = fc.record(
  {
    "Content-Type": fc.constantFrom(
      "application/json; charset=x",
      "application/x-www-form-urlencoded",
      "multipart/form-data",
      "multipart/form-data; boundary=b",
      ";;",
    ),
    "Content-Encoding": fc.constantFrom("identity", "gzip", "x"),
    "Accept-Language": fc.constantFrom("*;q=0", "__proto__", "es;q=x"),
    Range: fc.constantFrom("bytes=99999999-", "bytes=5-1", "x"),
  },
  { requiredKeys: [] },
);

/** The key path of each value nested in `value`. An array is represented by its first item. */
export const listKeyPaths = (value) => {
  if (typeof value !== "object" || value === null) return [];
  const entries = Object.entries(Array.isArray(value) ? value.slice(0, 1) : value);
  return entries.flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keys) => [key, ...keys]),
  ]);
};

export const replaceAtKeyPath = (source, [key, ...remainingKeys], value) => {
  if (key === undefined) return value;
  const copy = Array.isArray(source) ? [...source] : { ...source };
  copy[key] = replaceAtKeyPath(copy[key], remainingKeys, value);
  return copy;
};
