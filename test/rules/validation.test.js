import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createBooleanField,
  createIntegerField,
  createSchema,
  createTextField,
  validateInput,
} from "../../rules/validation.js";

const schema = createSchema({
  text: createTextField(10).nullable(),
  count: createIntegerField(0, 9).nullable(),
  flag: createBooleanField(),
});

test("blank text is null in text and integer fields", () => {
  assert.deepEqual(validateInput(schema, { text: " ", count: "" }).value, {
    text: null,
    count: null,
  });
});

test("query string values are cast", () => {
  assert.deepEqual(validateInput(schema, { count: "5", flag: "false" }).value, {
    count: 5,
    flag: false,
  });
});

test("undeclared keys are dropped", () => {
  assert.deepEqual(validateInput(schema, { constructor: 1, other: 2 }).value, {});
});

for (const input of [
  { text: 5 },
  { text: { toString: 1 } },
  { count: [5] },
  { count: "1 2" },
  { flag: 1 },
]) {
  test(`${JSON.stringify(input)} is refused instead of coerced`, () => {
    assert.deepEqual(Object.keys(validateInput(schema, input).errors), Object.keys(input));
  });
}
