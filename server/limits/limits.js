import { BYTES_PER_MEGABYTE } from "../../rules/files.js";
import { MINUTE_MS, SECOND_MS } from "../../rules/time.js";

const BYTES_PER_GIGABYTE = 1024 * BYTES_PER_MEGABYTE;

/** The limits on one caller's use of the server. docs/limits.md compares each with real use. */
export const DEFAULT_LIMITS = {
  rateWindowMs: 10 * SECOND_MS,
  userRequestsPerWindow: 3000,
  anonymousRequestsPerWindow: 1000,
  socketFramesPerWindow: 500,
  socketsPerUser: 32,
  dailyClientUploadBytes: 2 * BYTES_PER_GIGABYTE,
  dailyStaffUploadBytes: 10 * BYTES_PER_GIGABYTE,
  dailyUploadCount: 10_000,
  concurrentImports: 2,
  concurrentWorkerRequestsPerUser: 32,
  headersTimeoutMs: 30 * SECOND_MS,
  inactivityTimeoutMs: 2 * MINUTE_MS,
  // Node's default of 5 minutes would abort a 20 MB upload below 70 kB/s.
  requestTimeoutMs: 60 * MINUTE_MS,
};
