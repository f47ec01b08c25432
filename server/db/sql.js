/** SQL for the values of the JSON array `@rowKeys`. */
export const ROW_KEYS_SQL = "SELECT value FROM json_each(@rowKeys)";

/** In every table, these filters match a few rows through an index. */
const SELECTIVE_FILTERS = ["id", "unitId", "clientId", "ownerId", "slotId"];

/** These match many rows. Unless told so, the planner can prefer their index to that of a tie. */
const BROAD_FILTERS = ["projectId", "assigneeId", "status"];

export const joinConditions = (conditions) =>
  conditions.length === 0 ? "TRUE" : conditions.map((condition) => `(${condition})`).join(" AND ");

/** UNION ALL of `selects`, each of which may have its own ORDER BY and LIMIT. */
export const concatenateSelects = (selects) =>
  selects.map((select) => `SELECT * FROM (${select})`).join(" UNION ALL ");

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
    conditions.push(BROAD_FILTERS.includes(name) ? `likelihood(${condition}, 0.05)` : condition);
    params[name] = typeof value === "boolean" ? Number(value) : value;
  }
  return { conditions, params, isSelective: SELECTIVE_FILTERS.some((name) => name in params) };
};

export const extendFilter = (filter, conditions, params) => ({
  ...filter,
  conditions: [...filter.conditions, ...conditions],
  params: { ...filter.params, ...params },
});
