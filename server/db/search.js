import { hasFullReach } from "../access/reach.js";
import { buildPrefixQuery, containsPhrases, parsePhrases } from "./searchText.js";
import { extendFilter, ROW_KEYS_SQL } from "./sql.js";

/*
 * FTS5 reads every match of a prefix before it returns the first, so it is slow for a common word.
 * A page therefore starts as a scan of the list's own rows, which a common word ends early. The
 * scan is abandoned for the index once the matches prove sparse.
 *
 * search: { source, scanCondition?, keyCondition?, buildIndexQuery? }
 *   source           the table of stored words, and its FTS5 index
 *   scanCondition    SQL for whether the row matches, built with `buildScanCondition`
 *   keyCondition     the same, built with ROW_KEYS_SQL, which selects the matches in `source`
 *                    Both are needed only if `source` describes another table than the list's.
 *   buildIndexQuery  `(text) => FTS5 query | undefined`, for input that skips the scan
 */

const INITIAL_SCAN_BUDGET = 300;
const SCAN_BUDGET_PER_MATCH = 50;
// Up to this many matches, testing the ties of each is faster than following the actor's ties.
const MAX_SELECTIVE_MATCH_COUNT = 200;

export const CASE_WORDS = { table: "caseWords", index: "caseSearch", columns: ["text"] };
export const USER_WORDS = {
  table: "userWords",
  index: "userSearch",
  columns: ["fullName", "email"],
};

class ScanBudgetError extends Error {}

/** SQL for whether the row `keySql` of `source` matches the running scan. */
export const buildScanCondition = ({ table, columns }, keySql) =>
  `(SELECT testRow(${columns.join(" || ")}) FROM ${table} WHERE seq = ${keySql})`;

const createScanPredicate = (phrases) => {
  let budget = INITIAL_SCAN_BUDGET;
  return (storedWords) => {
    const isMatch = containsPhrases(storedWords, phrases);
    budget += isMatch ? SCAN_BUDGET_PER_MATCH : -1;
    if (budget === 0) throw new ScanBudgetError();
    return isMatch;
  };
};

/** Narrows `filter` to the rows that the FTS5 index finds for `query.q`. */
export const buildIndexFilter = (db, actor, { view: { reach }, search, filter, query }) => {
  const { index, columns } = search.source;
  const expression = search.buildIndexQuery?.(query.q) ?? buildPrefixQuery(query.q);
  const { rowKeys, matchCount } = db.getRow(
    `SELECT json_group_array(rowid) AS rowKeys, count(*) AS matchCount
     FROM ${index} WHERE ${index} MATCH @match`,
    { match: `{${columns.join(" ")}}: (${expression})` },
  );
  if (search.keyCondition) return extendFilter(filter, [search.keyCondition], { rowKeys });
  if (matchCount <= MAX_SELECTIVE_MATCH_COUNT || hasFullReach(reach, actor)) {
    return { ...extendFilter(filter, [], { rowKeys }), hasRowKeys: true };
  }
  // The unary plus stops the planner from looping over every match for each row of a tie.
  return extendFilter(filter, [`+${reach.alias}.rowid IN (${ROW_KEYS_SQL})`], { rowKeys });
};

/** Returns `selectRows(filter)`, with `options.filter` narrowed to the rows that match `query.q`. */
export const searchRows = (db, actor, options, selectRows) => {
  const { view, search, filter, query } = options;
  const phrases = parsePhrases(query.q);
  if (phrases.length > 0 && !search.buildIndexQuery?.(query.q)) {
    const { scanCondition = buildScanCondition(search.source, `${view.reach.alias}.rowid`) } =
      search;
    try {
      return db.withRowPredicate(createScanPredicate(phrases), () =>
        selectRows(extendFilter(filter, [scanCondition])),
      );
    } catch (error) {
      if (!(error instanceof ScanBudgetError)) throw error;
    }
  }
  return selectRows(buildIndexFilter(db, actor, options));
};
