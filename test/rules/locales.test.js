import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { RESOURCES } from "../../locales/index.js";

const SOURCE_DIRECTORIES = [
  "components",
  "context",
  "hooks",
  "navigation",
  "rules",
  "screens",
  "server",
  "services",
  "utils",
];
const KEY_PATTERNS = {
  "": /(?:\bt\(|[lL]abelKey: |hintKey: )\s*"([\w.]+)"/g,
  "errors.": /new (?:ApiError\(\s*\d+,|AppError\()\s*"(\w+)"/g,
  "validation.": /createMessage\(\s*"(\w+)"/g,
};

const flattenCatalog = (catalog, prefix = "") =>
  Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );

const mapKeysToPlaceholders = (language) =>
  Object.fromEntries(
    flattenCatalog(RESOURCES[language].translation).map(([key, text]) => [
      key,
      new Set(text.match(/{{\w+/g)),
    ]),
  );

const readSourceText = () =>
  SOURCE_DIRECTORIES.map((name) => path.join(import.meta.dirname, "../..", name))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true })
        .filter((name) => name.endsWith(".js") && !name.includes("node_modules"))
        .map((name) => readFileSync(path.join(directory, name), "utf8")),
    )
    .join("\n");

test("Spanish has the same keys and placeholders as English", () => {
  assert.deepEqual(mapKeysToPlaceholders("es"), mapKeysToPlaceholders("en"));
});

test("every literal key in the source has a translation", () => {
  const definedKeys = Object.keys(mapKeysToPlaceholders("en")).map((key) =>
    key.replace(/_other$/, ""),
  );
  const sourceText = readSourceText();
  const usedKeys = Object.entries(KEY_PATTERNS).flatMap(([prefix, pattern]) =>
    [...sourceText.matchAll(pattern)].map((match) => prefix + match[1]),
  );
  assert.deepEqual(
    usedKeys.filter((key) => !definedKeys.includes(key)),
    [],
  );
});
