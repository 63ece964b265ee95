import { useTranslation } from "react-i18next";

import { formatPrice } from "../../../helpers/formatNumber";
import { formatTime } from "../../../helpers/formatTime";
import {
  Notice,
  QueryView,
  Section,
  SkeletonRows,
  ValueRow,
} from "../../../shared/components";
import { IndexSourceRow } from "../../../shared/IndexSourceRow";
import { useIndex } from "../queries";

export const IndexSources = ({ instrument }) => {
  const { t } = useTranslation("marketDetail");
  const query = useIndex(instrument.symbol);

  return (
    <Section title={t("index.title")} explanation={t("index.explanation")}>
      <QueryView
        compact
        query={query}
        skeleton={<SkeletonRows count={2} />}
        isEmpty={({ fresh }) => !fresh}
        empty={<Notice tone="warning" message={t("index.stale")} />}
      >
        {({ price, sources, updatedAt }) => (
          <>
            {sources.map((source, place) => (
              <IndexSourceRow
                key={place}
                source={source}
                place={place}
                instrument={instrument}
              />
            ))}
            <ValueRow
              label={t("index.median", { time: formatTime(updatedAt) })}
              value={formatPrice(price, instrument)}
            />
          </>
        )}
      </QueryView>
    </Section>
  );
};
