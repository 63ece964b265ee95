/** Of the queries that a view needs, the one to wait for; the first, once all have their data. */
export const firstUnready = (...queries) =>
  queries.find(({ data }) => data === undefined) ?? queries[0];
