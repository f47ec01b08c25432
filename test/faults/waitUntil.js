import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 10;

export const waitUntil = async (predicate) => {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await predicate())) {
    if (timeoutSignal.aborted) throw new Error(`Still false after ${TIMEOUT_MS} ms: ${predicate}`);
    await sleep(POLL_INTERVAL_MS);
  }
};
