// Warranties span more than ten years, and each of their dates takes an entry.
const MAX_ENTRY_COUNT = 8000;

/** Caches a pure function of strings and numbers. The cache is emptied when it is full. */
export const memoize = (compute) => {
  const results = new Map();
  return (...args) => {
    const key = args.join(" ");
    if (!results.has(key)) {
      if (results.size >= MAX_ENTRY_COUNT) results.clear();
      results.set(key, compute(...args));
    }
    return results.get(key);
  };
};
