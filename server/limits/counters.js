/** Returns `(key) => boolean`: counts a call, and is false above `maxCount` calls in one window. */
export const createRateCounter = (maxCount, windowMs) => {
  const counts = new Map();
  let windowEnd = 0;

  return (key) => {
    const now = performance.now();
    if (now >= windowEnd) {
      counts.clear();
      windowEnd = now + windowMs;
    }
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count <= maxCount;
  };
};

/** Sums, by key, the amounts that running tasks have reserved. */
export const createReservations = () => {
  const totals = new Map();
  const getTotal = (key) => totals.get(key) ?? 0;

  return {
    getTotal,

    async runReserved(key, amount, task) {
      totals.set(key, getTotal(key) + amount);
      try {
        return await task();
      } finally {
        const remainder = getTotal(key) - amount;
        if (remainder > 0) totals.set(key, remainder);
        else totals.delete(key);
      }
    },
  };
};
