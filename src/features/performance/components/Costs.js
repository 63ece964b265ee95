import { COLLATERAL, parseUnits, symbolOf } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  formatBrief,
  formatPrice,
  UNKNOWN,
} from "../../../helpers/formatNumber";
import { useInstrument, useMask } from "../../../hooks";
import {
  AmountRow,
  CoinIcon,
  GradualList,
  QueryView,
  Section,
  Text,
  ValueRow,
} from "../../../shared/components";
import { useIsCramped } from "../../../theme";
import { useGain } from "../hooks/useGain";
import { useCosts } from "../queries";

function useCostTexts({ asset, averageCostUsd, costUsd, gainUsd }) {
  const mask = useMask();
  const gainOf = useGain();
  const { data: market } = useInstrument(symbolOf("spot", asset));

  const price = market
    ? formatPrice(averageCostUsd, market)
    : formatBrief(averageCostUsd);

  return {
    average: averageCostUsd && mask(`${price} ${COLLATERAL}`),
    gain: gainUsd
      ? gainOf(gainUsd, parseUnits(costUsd))
      : { value: UNKNOWN, color: "muted" },
  };
}

const UnknownPart = ({ cost: { asset, unknownQuantity } }) => {
  const { t } = useTranslation("performance");
  const amount = useMask()(formatBrief(unknownQuantity, { asset }));

  return (
    unknownQuantity !== "0" && (
      <Text variant="caption" color="muted">
        {t("partUnknown", { amount })}
      </Text>
    )
  );
};

const CostLine = ({ cost }) => {
  const { t } = useTranslation("performance");
  const mask = useMask();
  const isCramped = useIsCramped();
  const { average, gain } = useCostTexts(cost);

  return (
    <View>
      <AmountRow
        small={isCramped}
        left={<CoinIcon asset={cost.asset} />}
        title={cost.asset}
        caption={
          average ? t("averageOf", { price: average }) : t("costUnknown")
        }
        amount={gain.value}
        color={gain.color}
        note={mask(formatBrief(cost.quantity))}
      />
      <UnknownPart cost={cost} />
    </View>
  );
};

export const Costs = ({ subaccountId }) => {
  const { t } = useTranslation("performance");

  return (
    <QueryView
      compact
      query={useCosts(subaccountId)}
      isEmpty={(costs) => costs.length === 0}
      empty={null}
    >
      {(costs) => (
        <Section title={t("coins")} explanation={t("coinsHint")}>
          <GradualList>
            {costs.map((cost) => (
              <CostLine key={cost.asset} cost={cost} />
            ))}
          </GradualList>
        </Section>
      )}
    </QueryView>
  );
};

const CostRows = ({ cost }) => {
  const { t } = useTranslation("performance");
  const { average, gain } = useCostTexts(cost);

  return (
    <>
      <ValueRow label={t("averageCost")} value={average ?? UNKNOWN} />
      <ValueRow label={t("gain")} {...gain} />
      <UnknownPart cost={cost} />
    </>
  );
};

/** Two more lines for a list of one asset's figures, once its cost is known. */
export const CostOfAsset = ({ asset, subaccountId }) => {
  const cost = useCosts(subaccountId).data?.find((row) => row.asset === asset);

  return cost && <CostRows cost={cost} />;
};
