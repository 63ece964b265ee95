import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  formatAmount,
  formatPrice,
  formatQuote,
} from "../../../../helpers/formatNumber";
import { formatExactTime } from "../../../../helpers/formatTime";
import { useMask } from "../../../../hooks";
import { Card, Section, Text, ValueRow } from "../../../../shared/components";
import { IndexSourceRow } from "../../../../shared/IndexSourceRow";
import { isAfterEnd } from "../../../markets";
import { FillLine } from "../FillLine";
import { PositionTitle } from "../PositionTitle";
import { MarginSplit } from "./MarginSplit";

const Loss = ({ receipt, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const lost = mask(formatQuote(receipt.margin, instrument));

  return (
    <Card variant="filled" gap={12}>
      <PositionTitle position={receipt} instrument={instrument} />

      <View
        accessible
        role="group"
        aria-label={`${t("receipt.lost")}: ${lost}`}
      >
        <Text variant="label" color="muted">
          {t("receipt.lost")}
        </Text>
        <Text variant="display">{lost}</Text>
      </View>
      <Text variant="label" color="muted">
        {t("receipt.nothingElse")}
      </Text>
    </Card>
  );
};

const Cause = ({ receipt, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();

  return (
    <Section
      title={t("receipt.cause.title")}
      explanation={t(`receipt.cause.${receipt.side}`)}
    >
      <ValueRow
        label={t("receipt.cause.time")}
        value={formatExactTime(receipt.createdAt)}
      />
      <ValueRow
        label={t("receipt.cause.size")}
        value={mask(formatAmount(receipt.size, { asset: instrument.base }))}
      />
      <ValueRow
        label={t("figures.entry")}
        value={formatPrice(receipt.entryPrice, instrument)}
      />
      <ValueRow
        label={t("receipt.cause.liquidation")}
        value={formatPrice(receipt.liquidationPrice, instrument)}
      />
      <ValueRow
        label={t("receipt.cause.mark")}
        value={formatPrice(receipt.markPrice, instrument)}
      />
    </Section>
  );
};

const PriceSources = ({ receipt, instrument }) => {
  const { t } = useTranslation("positions", { keyPrefix: "receipt.prices" });
  const source = isAfterEnd(receipt.createdAt, instrument)
    ? "settlement"
    : receipt.mode;

  return (
    <Section title={t("title")} explanation={t(source)}>
      <ValueRow
        label={t("index")}
        value={formatPrice(receipt.indexPrice, instrument)}
      />
      {receipt.indexSources.map((report, place) => (
        <IndexSourceRow
          key={place}
          source={report}
          place={place}
          instrument={instrument}
        />
      ))}
    </Section>
  );
};

const Closing = ({ receipt: { fills, takenOverSize }, instrument }) => {
  const { t } = useTranslation("positions", { keyPrefix: "receipt.closing" });
  const mask = useMask();
  const hasFill = (kind) => fills.some(({ liquidity }) => liquidity === kind);

  const sentences = [
    hasFill("takeover") && t("fund"),
    hasFill("taker") && t("book"),
    hasFill("deleverage") && t("deleverage"),
    takenOverSize !== "0" &&
      t("takeover", {
        size: mask(formatAmount(takenOverSize, { asset: instrument.base })),
      }),
  ];

  return (
    <Section
      title={t("title")}
      explanation={sentences.filter(Boolean).join(" ")}
    >
      {fills.map((fill) => (
        <FillLine key={fill.id} fill={fill} instrument={instrument} />
      ))}
    </Section>
  );
};

export const Receipt = ({ receipt, instrument }) => (
  <>
    <Loss receipt={receipt} instrument={instrument} />
    <Cause receipt={receipt} instrument={instrument} />
    <MarginSplit receipt={receipt} />
    <Closing receipt={receipt} instrument={instrument} />
    <PriceSources receipt={receipt} instrument={instrument} />
  </>
);
