import { roundUpTo } from "@tare/rules";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { CENT, toTyped } from "../../../helpers/amounts";
import {
  formatAmount,
  formatRounded,
  UNKNOWN,
} from "../../../helpers/formatNumber";
import { openScreen, ROUTES } from "../../../routes";
import { Notice, Text, ValueCard, ValueRow } from "../../../shared/components";
import { ONCE } from "../hooks/useConvertForm";
import { useQuote } from "../hooks/useQuote";

export const Note = ({ children }) =>
  Boolean(children) && (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );

export const Warnings = ({ warnings = [] }) =>
  warnings.map((warning) => (
    <Notice key={warning} tone="warning" message={warning} />
  ));

export const FigureRows = ({ figures, names }) => {
  const { t } = useTranslation("convert");

  return names.map((name) => (
    <ValueRow
      key={name}
      label={t(`figures.${name}`)}
      value={figures?.[name] ?? UNKNOWN}
    />
  ));
};

const DepositNotice = ({ form: { from, subaccountId }, message }) => {
  const { t } = useTranslation("wallet");
  const deposit = () =>
    openScreen(ROUTES.DEPOSIT, { asset: from, subaccountId });

  return (
    <Notice
      message={message}
      action={{ label: t("deposit.title"), onPress: deposit }}
    />
  );
};

/**
 * The form's live figures. It also fills in the price of a quantity that was asked for, once the book tells it. A price
 * above the balance is only named, since the user has made no mistake.
 */
export const Quote = ({ form }) => {
  const { t } = useTranslation("convert");
  const { figures, warnings, refusal, amountNeeded } = useQuote(form);
  const { from, to, receive, available } = form;

  const price = amountNeeded && roundUpTo(amountNeeded, CENT);
  const fill = useEffectEvent(form.setText);
  useEffect(() => {
    if (price && price <= available) fill(toTyped(price));
  }, [price, available]);

  function wordLack() {
    if (price && price > available)
      return t(available === 0n ? "pricedWithoutFunds" : "tooDear", {
        quantity: formatAmount(receive, { asset: to }),
        price: `${formatRounded(price)} ${from}`,
      });
    return available === 0n && t("noFunds", { from });
  }

  const least = form.frequency === ONCE ? ["minReceive"] : [];

  return (
    <>
      {!form.isUnsettled && <DepositNotice form={form} message={wordLack()} />}
      <Notice
        tone={receive ? "info" : "error"}
        message={!form.shortfall && refusal?.reason}
      />
      <ValueCard>
        <FigureRows
          figures={figures}
          names={["received", ...least, "rate", "fee", "cost"]}
        />
      </ValueCard>
      <Warnings warnings={warnings} />
      <Note>{t("explanation")}</Note>
    </>
  );
};
