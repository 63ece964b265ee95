import { COLLATERAL, formatUnits, symbolOf } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatAmount, formatRate } from "../../../helpers/formatNumber";
import { useExchange, useTicker } from "../../../hooks";
import { Button, Text, ValueCard, ValueRow } from "../../../shared/components";
import { AwaitedPrices } from "../../../shared/status";
import { useSubaccountName } from "../../../shared/subaccounts";
import { ONCE } from "../hooks/useConvertForm";
import { useQuote } from "../hooks/useQuote";
import { FigureRows, Note, Warnings } from "./Quote";
import { ReviewSheet } from "./ReviewSheet";

export const ReviewButton = ({ form }) => {
  const { t } = useTranslation("convert");
  const { block, figures, warnings, minReceive } = useQuote(form);
  const { subaccountId, from, to, frequency } = form;
  const isOnce = frequency === ONCE;

  function review() {
    const paying = { subaccountId, amount: formatUnits(form.amount) };

    if (isOnce) {
      const request = {
        ...paying,
        from,
        to,
        minReceive: formatUnits(minReceive),
      };
      form.conversion.review(request, { request, figures, warnings });
    } else {
      const buy = { ...paying, asset: to, frequency };
      form.recurringBuy.review(buy, buy);
    }
  }

  return (
    <>
      <AwaitedPrices block={block} />
      <Button
        size="large"
        label={t(isOnce ? "review" : "recurring.review")}
        disabled={!figures || Boolean(form.shortfall) || form.isUnsettled}
        onPress={review}
      />
    </>
  );
};

const SubaccountRow = ({ subaccountId }) => {
  const { t } = useTranslation();
  const nameOf = useSubaccountName();

  return (
    <ValueRow label={t("subaccount.label")} value={nameOf(subaccountId)} />
  );
};

export const ConversionReview = ({ confirmation }) => {
  const { t } = useTranslation("convert");

  return (
    <ReviewSheet
      confirmation={confirmation}
      title={t("review")}
      submitLabel={t("submit")}
    >
      {({ request: { subaccountId, from, amount }, figures, warnings }) => (
        <>
          <ValueCard>
            <ValueRow
              label={t("atMost")}
              value={formatAmount(amount, { asset: from })}
            />
            <FigureRows figures={figures} names={["minReceive"]} />
          </ValueCard>
          <View>
            <FigureRows
              figures={figures}
              names={["received", "rate", "fee", "cost"]}
            />
            <SubaccountRow subaccountId={subaccountId} />
          </View>
          <Warnings warnings={warnings} />
          <Note>{figures.remainder}</Note>
          <Note>{t("allOrNothing", { least: figures.minReceive })}</Note>
        </>
      )}
    </ReviewSheet>
  );
};

const BuyTerms = ({ buy: { subaccountId, asset, amount, frequency } }) => {
  const { t } = useTranslation("convert");
  const { fairAboveIndex, fairAboveAverage } = useExchange().limits;
  const hasNoIndex = useTicker(
    symbolOf("spot", asset),
    ({ indexPrice }) => indexPrice === null,
  );

  return (
    <>
      <ValueCard>
        <ValueRow label={t("recurring.asset")} value={asset} />
        <ValueRow
          label={t("recurring.amount")}
          value={formatAmount(amount, { asset: COLLATERAL })}
        />
        <ValueRow label={t("repeat")} value={t(`frequencies.${frequency}`)} />
        <SubaccountRow subaccountId={subaccountId} />
      </ValueCard>
      <Note>
        {hasNoIndex
          ? t("recurring.byAverage", { rate: formatRate(fairAboveAverage) })
          : t("recurring.byIndex", { rate: formatRate(fairAboveIndex) })}
      </Note>
    </>
  );
};

/** For a recurring buy that starts or resumes. `noteOn(buy)` says when it buys next. */
export const RecurringBuyReview = ({ noteOn, ...sheet }) => (
  <ReviewSheet {...sheet}>
    {(buy) => (
      <>
        <Text>{noteOn(buy)}</Text>
        <BuyTerms buy={buy} />
      </>
    )}
  </ReviewSheet>
);
