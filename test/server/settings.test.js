import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../../server/settings.js";

const VALID_ENVIRONMENT = {
  PUBLIC_URL: "https://homes.example/",
  SMTP_URL: "smtps://mail.example",
  MAIL_FROM: "Lintel <homes@example.com>",
};

const INVALID_VALUES = [
  ["PUBLIC_URL", ""],
  ["PUBLIC_URL", "http://homes.example"],
  ["PUBLIC_URL", "https://homes.example/lintel"],
  ["SMTP_URL", ""],
  ["SMTP_URL", "mail.example:587"],
  ["MAIL_FROM", ""],
  ["MAIL_FROM", "Lintel"],
  ["PORT", "http"],
  ["TRUST_PROXY", "true"],
];

test("the defaults bind to loopback and trust no proxy", () => {
  const { publicUrl, host, port, trustProxy } = readSettings(VALID_ENVIRONMENT);
  assert.deepEqual(
    [publicUrl, host, port, trustProxy],
    ["https://homes.example", "127.0.0.1", 3000, false],
  );
});

for (const [name, value] of INVALID_VALUES) {
  test(`${name}="${value}" is refused by name`, () => {
    assert.throws(() => readSettings({ ...VALID_ENVIRONMENT, [name]: value }), new RegExp(name));
  });
}
