// A report is one process's metrics, as plain data.

import { AggregatorRegistry } from "prom-client";

export const addUp = (reports) =>
  AggregatorRegistry.aggregate(
    reports.map((report) =>
      report.map((metric) => ({ ...metric, aggregator: "sum" })),
    ),
  );

const countsOf = ({ report }) => report.filter(({ type }) => type !== "gauge");

/**
 * Prometheus takes a counter that falls for one that began again, and all that is left of it for new. So a child's
 * counts stay in the sum while it is silent, and after it has been replaced. `read()` gives its `{ pid, report }`, or
 * nothing; the function that this gives lists the reports to add.
 */
export function keepingCounts(read) {
  let ofPastLives = Promise.resolve([]);
  let latest = { report: [] };

  return async () => {
    const fresh = await read();
    if (!fresh) return Promise.all([ofPastLives, countsOf(latest)]);

    if (fresh.pid !== latest.pid) {
      ofPastLives = Promise.all([ofPastLives, countsOf(latest)]).then(
        (reports) => addUp(reports).getMetricsAsJSON(),
      );
    }
    latest = fresh;
    return Promise.all([ofPastLives, fresh.report]);
  };
}
