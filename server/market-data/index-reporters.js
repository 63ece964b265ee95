/** The engine keeps the reports behind an index without their senders. This gives each its `providerId` and `venues` back. */
export function createIndexReporters(engine) {
  const lastReportsByAsset = new Map();
  const attributed = new WeakMap();

  /** Two providers may have said the same at the same time, and then each gets one of the two. */
  function attribute(sources, lastReports) {
    const unclaimed = new Set(lastReports.values());

    return sources.map((source) => {
      const report = [...unclaimed].find(
        ({ price, publishedAt }) =>
          price === source.price && publishedAt === source.publishedAt,
      );

      unclaimed.delete(report);
      return report ?? source;
    });
  }

  return {
    /** Follows each `publishIndex` that the engine has accepted. */
    note({ userId: providerId, prices, venues: venuesByAsset }) {
      const { indexes, now: publishedAt } = engine.state;

      for (const [asset, price] of Object.entries(prices)) {
        const sources = indexes.get(asset)?.sources;
        if (!sources) continue;

        const lastReports = lastReportsByAsset.get(asset) ?? new Map();
        const venues = venuesByAsset?.[asset] ?? [];
        lastReports.set(providerId, { providerId, price, publishedAt, venues });
        lastReportsByAsset.set(asset, lastReports);

        if (!attributed.has(sources))
          attributed.set(sources, attribute(sources, lastReports));
      }
    },

    addTo(records) {
      for (const record of records)
        record.indexSources =
          attributed.get(record.indexSources) ?? record.indexSources;
    },
  };
}
