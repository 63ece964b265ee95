/** The first query that has no data yet, for a `QueryView` to wait on. Once all have data, the first of all. */
export const firstUnready = (...queries) =>
  queries.find(({ data }) => data === undefined) ?? queries[0];
