import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";
import { readSiteVideo } from "../../dev/demo/chat.js";
import { createFileForm } from "../../dev/httpClient.js";
import { summarizeError } from "../support/admin.js";
import { startScenario } from "../support/scenario.js";

// Each is 0.3 s of one colour and silence, made by FFmpeg with a location tag.
const readVideo = (name) => readFile(new URL(`../support/videos/${name}`, import.meta.url));

const inspectVideo = async (bytes) => {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const countPackets = async (track) => (await track.computePacketStats()).packetCount;
  return {
    tagNames: Object.keys((await input.getMetadataTags()).raw ?? {}),
    packetCounts: await Promise.all((await input.getTracks()).map(countPackets)),
  };
};

for (const [name, tagName] of [
  ["located.mp4", "loci"],
  ["located.mov", "com.apple.quicktime.location.ISO6709"],
  ["locatedXyz.mov", "©xyz"],
]) {
  test(`a video loses its ${tagName} tag and keeps every packet`, async (t) => {
    const { client } = await startScenario(t);
    const video = await readVideo(name);
    const { tagNames, packetCounts } = await inspectVideo(video);
    assert.ok(tagNames.includes(tagName));

    const storedVideo = await client.getBody(`/files/${await client.uploadFile(video, name)}`);
    assert.deepEqual(await inspectVideo(storedVideo), { tagNames: [], packetCounts });
  });
}

test("a video without a location is stored unchanged", async (t) => {
  const { client } = await startScenario(t);
  const video = await readSiteVideo();
  const fileKey = await client.uploadFile(video, "site.mp4");
  assert.deepEqual(await client.getBody(`/files/${fileKey}`), video);
});

test("a video with a location and a codec that cannot be copied is refused", async (t) => {
  const { client } = await startScenario(t);
  const form = createFileForm(await readVideo("locatedH263.3gp"), "old.3gp");
  assert.deepEqual(summarizeError(await client.post("/files", form)), [415, "video_has_location"]);
});
