import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatPrice } from "../../../helpers/formatNumber";
import { formatDateTime } from "../../../helpers/formatTime";
import { useIsOnline } from "../../../hooks";
import {
  Notice,
  QueryView,
  Row,
  Section,
  SkeletonRows,
  Text,
  TextLink,
} from "../../../shared/components";
import { formatFundingRate } from "../../markets";
import { useFundings } from "../queries";

const Line = ({ cells: [time, mark, rate], ...text }) => (
  <Row accessible style={styles.line}>
    <Text variant="caption" color="muted" style={styles.time}>
      {time}
    </Text>
    <Text variant="caption" align="right" style={styles.figure} {...text}>
      {mark}
    </Text>
    <Text variant="caption" align="right" style={styles.figure} {...text}>
      {rate}
    </Text>
  </Row>
);

const Fundings = ({ query, instrument }) => {
  const { t } = useTranslation("marketDetail");
  const isOnline = useIsOnline();

  return (
    <>
      <Line
        color="muted"
        cells={[t("funding.time"), t("funding.mark"), t("funding.rate")]}
      />
      {query.data.map(({ id, fundedAt, markPrice, rate }) => (
        <Line
          key={id}
          weight="medium"
          cells={[
            formatDateTime(fundedAt),
            formatPrice(markPrice, instrument),
            formatFundingRate(rate),
          ]}
        />
      ))}

      <Notice
        tone="error"
        message={query.isFetchNextPageError && query.error.reason}
      />
      {query.hasNextPage && isOnline && (
        <TextLink
          underline
          label={t("funding.earlier")}
          disabled={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
};

export const FundingHistory = ({ instrument }) => {
  const { t } = useTranslation("marketDetail");
  const query = useFundings(instrument.symbol);

  return (
    <Section title={t("funding.title")} explanation={t("funding.explanation")}>
      <QueryView
        compact
        query={query}
        skeleton={<SkeletonRows count={2} />}
        isEmpty={(fundings) => fundings.length === 0}
        empty={<Notice message={t("funding.empty")} />}
      >
        {() => <Fundings query={query} instrument={instrument} />}
      </QueryView>
    </Section>
  );
};

const styles = StyleSheet.create({
  line: { minHeight: 28 },
  time: { flex: 3 },
  figure: { flex: 2 },
});
