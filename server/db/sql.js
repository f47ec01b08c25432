const MAX_SEARCH_TERMS = 8;

/** In every table, these filters match a few rows through an index. */
const SELECTIVE_FILTERS = ["id", "unitId", "clientId", "ownerId", "slotId"];

export const joinConditions = (conditions) =>
  conditions.length === 0 ? "TRUE" : conditions.map((condition) => `(${condition})`).join(" AND ");

/**
 * Selects the entries of `filterConditions` whose key has a value in `query`, so that each
 * combination of filters gets its own statement and query plan.
 */
export const buildFilter = (filterConditions, query) => {
  const conditions = [];
  const params = {};
  for (const [name, condition] of Object.entries(filterConditions)) {
    const value = query[name];
    if (value === undefined || value === null) continue;
    conditions.push(condition);
    params[name] = typeof value === "boolean" ? Number(value) : value;
  }
  return { conditions, params, isSelective: SELECTIVE_FILTERS.some((name) => name in params) };
};

/** Converts user input to an FTS5 query in which each term is a quoted prefix, never an operator. */
export const buildSearchQuery = (text) =>
  text
    ?.split(/\s+/)
    .slice(0, MAX_SEARCH_TERMS)
    .map((term) => `"${term.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")}"*`)
    .join(" ");
