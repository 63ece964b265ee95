import { parseUnits, Refusal } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sumOf } from "../../../helpers/amounts";
import { formatAmount } from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import {
  AmountRow,
  CoinIcon,
  Notice,
  ValueCard,
} from "../../../shared/components";
import { StopWarning } from "../../../shared/subaccounts";
import { formatCost, inUsdt } from "../helpers/words";
import { useSweep } from "../hooks/confirmations";
import { useSmallBalances } from "../queries";
import { FigureRows, Note } from "./Quote";
import { Aftermath, ReviewSheet } from "./ReviewSheet";

const TOTALS = {
  received: inUsdt,
  minReceive: inUsdt,
  fee: formatCost,
  cost: formatCost,
};

const totalOf = (sales, name) =>
  TOTALS[name](sumOf(sales.map((sale) => parseUnits(sale[name]))));

const Sales = ({ subaccountId, sales, refused }) => {
  const { t } = useTranslation("convert");
  const mask = useMask();
  const names = Object.keys(TOTALS);
  const figures = Object.fromEntries(
    names.map((name) => [name, mask(totalOf(sales, name))]),
  );

  return (
    <>
      <View>
        {sales.map(({ from, spent, received }) => (
          <View key={from}>
            <AmountRow
              left={<CoinIcon asset={from} />}
              title={from}
              caption={mask(formatAmount(spent))}
              amount={mask(inUsdt(received))}
            />
            <StopWarning
              subaccountId={subaccountId}
              asset={from}
              amount={parseUnits(spent)}
            />
          </View>
        ))}
      </View>
      <ValueCard>
        <FigureRows figures={figures} names={names} />
      </ValueCard>
      {refused.map(({ from, error }) => (
        <Note key={from}>
          {t("small.leftOut", { from, reason: Refusal.from(error).reason })}
        </Note>
      ))}
      <Note>{t("small.terms")}</Note>
    </>
  );
};

/** Offers to sell all that is too small for an order. */
export const SmallBalances = ({ subaccountId }) => {
  const { t } = useTranslation("convert");
  const mask = useMask();
  const sweep = useSweep();
  const { data: balances = [] } = useSmallBalances(subaccountId);
  const sales = balances.filter(({ error }) => !error);

  function review() {
    const conversions = sales.map(({ from, to, amount, minReceive }) => ({
      from,
      to,
      amount,
      minReceive,
    }));
    const refused = balances.filter(({ error }) => error);

    sweep.review(
      { subaccountId, conversions },
      { subaccountId, sales, refused },
    );
  }

  return (
    <>
      {sales.length > 0 && (
        <Notice
          tone="gold"
          icon="wind"
          message={t("small.offer", {
            count: sales.length,
            amount: mask(totalOf(sales, "received")),
          })}
          action={{ label: t("small.open"), onPress: review }}
        />
      )}
      <Aftermath confirmation={sweep} />
      <ReviewSheet
        confirmation={sweep}
        title={t("small.title")}
        submitLabel={t("small.submit")}
      >
        {(shown) => <Sales {...shown} />}
      </ReviewSheet>
    </>
  );
};
