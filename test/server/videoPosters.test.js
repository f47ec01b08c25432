import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { readSiteVideo } from "../../dev/demo/chat.js";
import { createFileForm } from "../../dev/httpClient.js";
import { createJpeg } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";

const VIDEO = await readSiteVideo();
const POSTER = (await createJpeg({ width: 320, height: 240 })).toString("base64");
const PREVIEW = { poster: POSTER, durationSeconds: 24 };

test("a video's poster is served as its thumbnail", async (t) => {
  const { client } = await startScenario(t);
  const fileKey = await client.uploadFile(VIDEO, "site.mp4", PREVIEW);
  const thumbnail = await client.getBody(`/files/${fileKey}?variant=thumbnail`);
  const { format, width } = await sharp(thumbnail).metadata();
  assert.deepEqual({ format, width }, { format: "webp", width: 320 });
});

for (const [description, fields, expectedSeconds] of [
  ["with", PREVIEW, 24],
  ["without", { durationSeconds: 24 }, null],
]) {
  test(`a video ${description} a poster has durationSeconds ${expectedSeconds}`, async (t) => {
    const { client, unit } = await startScenario(t);
    const fileKeys = [await client.uploadFile(VIDEO, "site.mp4", fields)];
    const { id } = await client.postBody("/cases", buildCaseInput(unit, { fileKeys }));
    const { attachments } = await client.getBody(`/cases/${id}`);
    assert.equal(attachments[0].durationSeconds, expectedSeconds);
  });
}

for (const [description, fields, expectedStatus] of [
  ["an SVG poster", { ...PREVIEW, poster: btoa('<svg width="1" height="1"/>') }, 415],
  ["a truncated poster", { ...PREVIEW, poster: POSTER.slice(0, 200) }, 415],
  ["a poster without a duration", { poster: POSTER }, 422],
]) {
  test(`${description} gets ${expectedStatus}`, async (t) => {
    const { client } = await startScenario(t);
    const { status } = await client.post("/files", createFileForm(VIDEO, "site.mp4", fields));
    assert.equal(status, expectedStatus);
  });
}
