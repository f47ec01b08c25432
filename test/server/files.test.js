import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import contentDisposition from "content-disposition";
import sharp from "sharp";
import { createFileForm } from "../../dev/httpClient.js";
import { MAX_FILE_BYTES } from "../../rules/files.js";
import { createJpeg, createPdf } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";

const createPdfOfSize = async (size) => Buffer.concat([await createPdf()], size);

test("a name with accents and a percent sign survives upload and download", async (t) => {
  const { client } = await startScenario(t);
  const fileKey = await client.uploadFile(await createPdf(), "Garantía ß 50%.pdf");
  const { headers } = await client.get(`/files/${fileKey}`);
  assert.equal(
    contentDisposition.parse(headers.get("content-disposition")).parameters.filename,
    "Garantía ß 50%.pdf",
  );
});

for (const [extraBytes, expectedStatus] of [
  [0, 201],
  [1, 413],
]) {
  test(`a file of 20 MB plus ${extraBytes} bytes gets ${expectedStatus}`, async (t) => {
    const { client } = await startScenario(t);
    const form = createFileForm(await createPdfOfSize(MAX_FILE_BYTES + extraBytes), "large.pdf");
    assert.equal((await client.post("/files", form)).status, expectedStatus);
  });
}

const REFUSED_FILES = [
  ["SVG", '<svg xmlns="http://www.w3.org/2000/svg"/>', "unsupported_file_type"],
  ["HTML", "<!doctype html><p>Text</p>", "unsupported_file_type"],
  ["HEIC", Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"), "heic_unsupported"],
  ["a truncated JPEG header", Buffer.from("ffd8ffe000104a464946", "hex"), "unreadable_image"],
];

for (const [description, content, expectedError] of REFUSED_FILES) {
  test(`${description} named photo.jpg is refused and not kept`, async (t) => {
    const { server, client } = await startScenario(t);
    const { status, body } = await client.post("/files", createFileForm(content, "photo.jpg"));
    assert.deepEqual([status, body.error], [415, expectedError]);
    assert.deepEqual(await readdir(server.fileStore.temporaryDirectory), []);
  });
}

test("a download honours Range", async (t) => {
  const { client } = await startScenario(t);
  const fileKey = await client.uploadFile(await createPdf(), "plan.pdf");
  const { status, body } = await client.get(`/files/${fileKey}`, { Range: "bytes=1-3" });
  assert.deepEqual([status, body.toString()], [206, "PDF"]);
});

test("a thumbnail fits in 480 pixels", async (t) => {
  const { client } = await startScenario(t);
  const fileKey = await client.uploadFile(
    await createJpeg({ width: 2000, height: 1000 }),
    "site.jpg",
  );
  const { width, height } = await sharp(
    await client.getBody(`/files/${fileKey}?variant=thumbnail`),
  ).metadata();
  assert.deepEqual([width, height], [480, 240]);
});

test("a file becomes readable by those who can read its case", async (t) => {
  const { client, manager, neighbor, unit } = await startScenario(t);
  const fileKey = await client.uploadFile(await createJpeg(), "leak.jpg");
  assert.equal((await manager.get(`/files/${fileKey}`)).status, 404);
  await client.postBody("/cases", buildCaseInput(unit, { fileKeys: [fileKey] }));
  assert.equal((await manager.get(`/files/${fileKey}`)).status, 200);
  assert.equal((await neighbor.get(`/files/${fileKey}`)).status, 404);
});
