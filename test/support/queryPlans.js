const QUERY_METHODS = ["getRow", "getRows", "getValue", "getValues", "run"];

/**
 * Resolves to the EXPLAIN QUERY PLAN steps of every statement that `operation` runs on `db`.
 * The server never runs ANALYZE, so a plan does not depend on the amount of data.
 */
export const recordPlanSteps = async ({ mock }, db, operation) => {
  const spies = QUERY_METHODS.map((name) => mock.method(db, name));
  await operation();
  return spies
    .flatMap((spy) => spy.mock.calls)
    .flatMap(({ arguments: [sql, params = {}] }) =>
      db.connection.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(params),
    )
    .map((step) => step.detail);
};
