import { roundUpTo } from "@tare/rules";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { CENT, toTyped } from "../../../helpers/amounts";
import { UNKNOWN } from "../../../helpers/formatNumber";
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

/** The form's live figures. It also fills in the amount for a quantity that was asked for, once the book tells it. */
export const Quote = ({ form }) => {
  const { t } = useTranslation("convert");
  const { figures, warnings, refusal, amountNeeded } = useQuote(form);
  const { from, subaccountId, available } = form;

  const fill = useEffectEvent(form.setText);
  useEffect(() => {
    if (amountNeeded) fill(toTyped(roundUpTo(amountNeeded, CENT)));
  }, [amountNeeded]);

  const least = form.frequency === ONCE ? ["minReceive"] : [];

  return (
    <>
      {available === 0n && !form.isUnsettled && (
        <Notice
          message={t("noFunds", { from })}
          action={{
            label: t("wallet:deposit.title"),
            onPress: () =>
              openScreen(ROUTES.DEPOSIT, { asset: from, subaccountId }),
          }}
        />
      )}
      <Notice tone="error" message={!form.shortfall && refusal?.reason} />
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
