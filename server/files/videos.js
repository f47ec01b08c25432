import { stat, writeFile } from "node:fs/promises";
import {
  BufferTarget,
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from "mediabunny";
import { ApiError } from "../http/errors.js";

const OUTPUT_FORMATS = new Map([
  [MP4, Mp4OutputFormat],
  [QTFF, MovOutputFormat],
  [WEBM, WebMOutputFormat],
]);

// Android writes ©xyz, 3GPP loci, and iOS com.apple.quicktime.location.ISO6709.
const LOCATION_TAG_PATTERN = /xyz|loci|location|gps/i;

// The library would write its warnings between the server's JSON log lines.
Logging.level = LogLevel.Silent;

/** A video that cannot be parsed has no readable tags. */
const hasLocationTag = async (input) => {
  const tags = await input.getMetadataTags().catch(() => ({}));
  return Object.keys(tags.raw ?? {}).some((name) => LOCATION_TAG_PATTERN.test(name));
};

/** Resolves to the bytes of a new container with the same encoded frames and no tags. */
const remuxVideo = async (input) => {
  const OutputFormat = OUTPUT_FORMATS.get(await input.getFormat());
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new OutputFormat(), target }),
    tags: {},
    copy: { mode: "forced", shiftTolerance: Infinity },
  });
  // An alternate track, such as an iPhone's spatial audio, may be dropped. The only one may not.
  const keptTypes = conversion.utilizedTracks.map((track) => track.type);
  const loss = conversion.discardedTracks.find(({ track }) => !keptTypes.includes(track.type));
  if (loss) throw new Error(`The ${loss.track.type} track cannot be copied: ${loss.reason}`);
  await conversion.execute();
  return Buffer.from(target.buffer);
};

/** A worker task that removes a video's GPS position in place, and resolves to its final size. */
export const removeVideoLocation = async (_db, filePath) => {
  const input = new Input({
    source: new FilePathSource(filePath),
    formats: [...OUTPUT_FORMATS.keys()],
  });
  try {
    if (await hasLocationTag(input)) await writeFile(filePath, await remuxVideo(input));
    return (await stat(filePath)).size;
  } catch (error) {
    // A failed system call is the server's fault. Any other error is the file's.
    throw error.syscall ? error : new ApiError(415, "video_has_location");
  } finally {
    input.dispose();
  }
};
