import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { buildDefectiveRooms, completeHandover } from "../support/handover.js";
import { readPdf } from "../support/pdfText.js";
import { createJpeg } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";

// A text field of the GPS block, so that a byte search finds the block in any container.
const GPS_DATUM = "TEST-GPS-DATUM";
const GPS_EXIF = {
  IFD3: { GPSLatitudeRef: "N", GPSLatitude: "6/1 14/1 39/1", GPSMapDatum: GPS_DATUM },
};
const GPS_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><GPSMapDatum>${GPS_DATUM}</GPSMapDatum></x:xmpmeta>`;
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const PLAIN_JPEG = await createJpeg();

const createGeotaggedImage = (format) =>
  sharp(PLAIN_JPEG).withExif(GPS_EXIF).toFormat(format).toBuffer();

/** Moves the eXIf chunk behind the pixel data, where a reader of the header does not see it. */
const moveExifToEnd = (png) => {
  const start = png.indexOf("eXIf") - 4;
  const end = start + png.readUInt32BE(start) + PNG_CHUNK_OVERHEAD_BYTES;
  return Buffer.concat([
    png.subarray(0, start),
    png.subarray(end, -PNG_CHUNK_OVERHEAD_BYTES),
    png.subarray(start, end),
    png.subarray(-PNG_CHUNK_OVERHEAD_BYTES),
  ]);
};

const GEOTAGGED_JPEG = await createGeotaggedImage("jpeg");
const GEOTAGGED_IMAGES = {
  "a JPEG with EXIF": GEOTAGGED_JPEG,
  "a JPEG with XMP": await sharp(PLAIN_JPEG).withXmp(GPS_XMP).toBuffer(),
  "a WebP with EXIF": await createGeotaggedImage("webp"),
  "a PNG with EXIF": await createGeotaggedImage("png"),
  "a PNG with trailing EXIF": moveExifToEnd(await createGeotaggedImage("png")),
};

const assertPhotoWithoutPosition = async (pdf) => {
  assert.equal((await readPdf(pdf)).imageCount, 1);
  assert.ok(!pdf.includes(GPS_DATUM));
};

for (const [description, image] of Object.entries(GEOTAGGED_IMAGES)) {
  test(`${description} is served without its GPS position`, async (t) => {
    assert.ok(image.includes(GPS_DATUM));
    const { client } = await startScenario(t);
    const fileKey = await client.uploadFile(image, "leak");
    for (const variant of ["original", "thumbnail"]) {
      const content = await client.getBody(`/files/${fileKey}?variant=${variant}`);
      assert.ok(!content.includes(GPS_DATUM), `the ${variant} has a GPS position`);
    }
  });
}

test("the PDF record of a case has no GPS position", async (t) => {
  const { client, manager, unit } = await startScenario(t);
  const fileKeys = [await client.uploadFile(GEOTAGGED_JPEG, "leak.jpg")];
  const { id } = await client.postBody("/cases", buildCaseInput(unit, { fileKeys }));
  await assertPhotoWithoutPosition(await manager.getBody(`/cases/${id}/record`));
});

test("a handover certificate has no GPS position", async (t) => {
  const scenario = await startScenario(t);
  const fileKey = await scenario.manager.uploadFile(GEOTAGGED_JPEG, "wall.jpg");
  const { certificate } = await completeHandover(scenario, buildDefectiveRooms([[fileKey]]));
  await assertPhotoWithoutPosition(await scenario.client.getBody(`/files/${certificate.fileKey}`));
});
