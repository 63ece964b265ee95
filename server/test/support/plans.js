const countInPlan = ({ Plans = [], ...node }) =>
  Plans.map(countInPlan).reduce(
    (sum, count) => sum + count,
    node["Relation Name"]
      ? node["Actual Loops"] *
          (node["Actual Rows"] + (node["Rows Removed by Filter"] ?? 0))
      : 0,
  );

/** How many rows the statements of `work()` that match the `pattern` read, and one more for each of them. */
export async function countRowsRead(t, db, pattern, work) {
  const { mock } = t.mock.method(db.pool, "query");
  await work();
  mock.restore();

  let count = 0;
  for (const {
    arguments: [{ text, values }],
  } of mock.calls) {
    if (!pattern.test(text)) continue;

    const { rows } = await db.query(
      `EXPLAIN (ANALYZE, FORMAT JSON) ${text}`,
      values,
    );
    count += 1 + countInPlan(rows[0]["QUERY PLAN"][0].Plan);
  }
  return count;
}
