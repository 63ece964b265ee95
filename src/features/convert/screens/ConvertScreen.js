import { COLLATERAL, FREQUENCIES } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { toTyped } from "../../../helpers/amounts";
import {
  formatAmount,
  formatBrief,
  formatPercent,
} from "../../../helpers/formatNumber";
import {
  useAssets,
  useBalances,
  useInstruments,
  useMask,
  useRestriction,
  useStake,
  useSubaccounts,
} from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import {
  AmountField,
  Button,
  Chips,
  IconButton,
  Page,
  QueryView,
  Row,
} from "../../../shared/components";
import { HeaderWithBanner, RestrictionHero } from "../../../shared/status";
import { StopWarning, SubaccountField } from "../../../shared/subaccounts";
import { wordRefusal } from "../../trade";
import { AssetEnds } from "../components/AssetEnds";
import { Quote } from "../components/Quote";
import {
  ConversionReview,
  RecurringBuyReview,
  ReviewButton,
} from "../components/Review";
import { Aftermath } from "../components/ReviewSheet";
import { SmallBalances } from "../components/SmallBalances";
import { ONCE, useConvertForm } from "../hooks/useConvertForm";

const USUAL_SUMS = ["25", "50", "100", "500"];
const USUAL_PERCENTS = [10, 25, 50, 75];

const ConvertPage = ({ subaccountId, ...page }) => {
  const { t } = useTranslation("convert");

  const links = (
    <>
      <IconButton
        icon="calendar"
        label={t("recurring.title")}
        onPress={() => openScreen(ROUTES.RECURRING_BUYS)}
      />
      <IconButton
        icon="clock"
        label={t("history.title")}
        onPress={() => openScreen(ROUTES.CONVERSIONS, { subaccountId })}
      />
    </>
  );
  const header = <HeaderWithBanner title={t("title")} right={links} />;

  return (
    <Page
      scroll
      header={header}
      gutter="form"
      gap={12}
      contentStyle={styles.content}
      {...page}
    />
  );
};

/** Round sums of USDT, or shares of a coin's balance. */
const QuickAmounts = ({ form: { from, available, setText } }) => {
  const choices =
    from === COLLATERAL
      ? USUAL_SUMS.map((sum) => [formatAmount(sum), sum])
      : USUAL_PERCENTS.map((percent) => [
          formatPercent(percent),
          available && (available * BigInt(percent)) / 100n,
        ]);

  return (
    <Row>
      {choices.map(([label, amount]) => (
        <Button
          key={label}
          variant="soft"
          size="small"
          label={label}
          disabled={amount === undefined}
          onPress={() => setText(toTyped(amount))}
          style={styles.fill}
        />
      ))}
    </Row>
  );
};

const Repeat = ({ form }) => {
  const { t } = useTranslation("convert");
  const options = [ONCE, ...FREQUENCIES].map((value) => ({
    value,
    label: t(`frequencies.${value}`),
  }));

  return (
    <Chips
      options={options}
      value={form.frequency}
      onChange={(frequency) => form.choose({ frequency })}
    />
  );
};

const ConvertForm = ({ instruments }) => {
  const { t } = useTranslation("convert");
  const mask = useMask();
  const form = useConvertForm(instruments);
  const { subaccountId, from, available, conversion, recurringBuy } = form;
  const balances = useBalances(subaccountId);

  const footer = (
    <>
      <Aftermath confirmation={conversion} />
      <Aftermath confirmation={recurringBuy} />
      <ReviewButton form={form} />
    </>
  );

  return (
    <ConvertPage subaccountId={subaccountId} footer={footer}>
      <AssetEnds form={form} />
      <SubaccountField
        label={t("common:subaccount.label")}
        value={subaccountId}
        asset={from}
        onChange={form.setSubaccount}
      />
      <View style={styles.amount}>
        <AmountField
          label={t("pay")}
          unit={from}
          value={form.text}
          error={wordRefusal(form.shortfall, mask)}
          hint={t("common:subaccount.available", {
            amount: mask(formatBrief(available, { asset: from })),
          })}
          onChangeText={form.setText}
          isMaxKnown={available !== undefined}
          onMax={() => form.setText(toTyped(available))}
        />
        <QuickAmounts form={form} />
        {form.canRepeat && <Repeat form={form} />}
      </View>
      {!form.isUnsettled && (
        <StopWarning
          subaccountId={subaccountId}
          asset={from}
          amount={form.amount}
        />
      )}
      {subaccountId && (
        <>
          <QueryView compact query={balances}>
            {() => <Quote form={form} />}
          </QueryView>
          <SmallBalances subaccountId={subaccountId} />
        </>
      )}

      <ConversionReview confirmation={conversion} />
      <RecurringBuyReview
        confirmation={recurringBuy}
        title={t("recurring.review")}
        submitLabel={t("recurring.submit")}
        noteOn={({ frequency }) =>
          t("recurring.starts", { every: t(`every.${frequency}`) })
        }
      />
    </ConvertPage>
  );
};

const ConvertScreen = () => {
  const instruments = useInstruments();
  const restriction = useRestriction();
  const awaited = [instruments, useAssets(), useSubaccounts(), useStake()].find(
    ({ data }) => data === undefined,
  );

  if (!awaited && !restriction)
    return <ConvertForm instruments={instruments.data} />;

  return (
    <ConvertPage>
      {restriction ? <RestrictionHero /> : <QueryView query={awaited} />}
    </ConvertPage>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingBottom: 16 },
  amount: { gap: 4 },
  fill: { flex: 1 },
});

export default ConvertScreen;
