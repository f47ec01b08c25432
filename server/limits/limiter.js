import { MAX_FILE_BYTES } from "../../rules/files.js";
import { addDuration, DAY_MS, SECOND_MS } from "../../rules/time.js";
import { ApiError } from "../http/errors.js";
import { getNetworkAddress } from "../http/networkAddress.js";
import { createRateCounter, createReservations } from "./counters.js";
import { getUploadUsage } from "./store.js";

const IMPORT_KEY = "import";

/** A chunked request declares no length, so it reserves the size of the largest file. */
const getDeclaredBytes = ({ headers }) =>
  Math.min(Number(headers["content-length"] ?? MAX_FILE_BYTES), MAX_FILE_BYTES);

/** Enforces `limits`. Each method throws a 429 before any work is done for the caller. */
export const createLimiter = ({ db, clock, limits }) => {
  const { rateWindowMs } = limits;
  const admitUser = createRateCounter(limits.userRequestsPerWindow, rateWindowMs);
  const admitAddress = createRateCounter(limits.anonymousRequestsPerWindow, rateWindowMs);
  const uploadBytes = createReservations();
  const taskCounts = createReservations();

  const runBounded = (key, maxCount, errorCode, task) => {
    if (taskCounts.getTotal(key) >= maxCount) throw new ApiError(429, errorCode);
    return taskCounts.runReserved(key, 1, task);
  };

  return {
    /** Counts the request against `actor`, or against its network address without one. */
    countRequest(actor, request, response) {
      const isAdmitted = actor ? admitUser(actor.id) : admitAddress(getNetworkAddress(request));
      if (isAdmitted) return;
      response.setHeader("Retry-After", Math.ceil(rateWindowMs / SECOND_MS));
      throw new ApiError(429, "rate_limited");
    },

    /** Uploads in progress count too, so parallel requests cannot exceed the daily volume. */
    runUpload({ actor, request }, task) {
      const declaredBytes = getDeclaredBytes(request);
      const usage = getUploadUsage(db, actor.id, addDuration(clock.now(), -DAY_MS));
      const byteCount = usage.byteCount + uploadBytes.getTotal(actor.id) + declaredBytes;
      const maxBytes = actor.isStaff ? limits.dailyStaffUploadBytes : limits.dailyClientUploadBytes;
      if (byteCount > maxBytes || usage.fileCount >= limits.dailyUploadCount) {
        throw new ApiError(429, "upload_limit");
      }
      return uploadBytes.runReserved(actor.id, declaredBytes, task);
    },

    runImport: (task) => runBounded(IMPORT_KEY, limits.concurrentImports, "import_busy", task),

    /** Bounds the share of the worker pool's queue that one user holds. */
    runWorkerRequest: (actor, task) =>
      runBounded(actor.id, limits.concurrentWorkerRequestsPerUser, "rate_limited", task),
  };
};
