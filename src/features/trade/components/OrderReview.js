import { isStopType, MODES } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { unitsOrNull } from "../../../helpers/amounts";
import {
  directionColor,
  formatAmount,
  formatPrice,
  formatQuote,
} from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import { Notice, ValueCard, ValueRow } from "../../../shared/components";
import { StopWarning } from "../../../shared/subaccounts";
import { isPricedFromBook } from "../helpers/draft";
import { orderNotes } from "../helpers/orderNotes";
import { gapWarning } from "../helpers/riskSize";
import { orderWarnings } from "../helpers/warnings";
import { useLimits } from "../queries";
import { EstimateRows } from "./form/EstimateRows";
import { OrderHeading } from "./orders/OrderHeading";
import { PriceRows } from "./orders/PriceRows";
import { StopsReview } from "./StopsReview";

const PositionAfter = ({ preview: { position, realizedPnl }, instrument }) => {
  const { t } = useTranslation("trade");
  const mask = useMask();
  const size = mask(formatAmount(position?.size, { asset: instrument.base }));

  return (
    <>
      <ValueRow
        label={t("confirm.positionAfter")}
        value={t(`position.${position?.side ?? "none"}`, { size })}
      />
      {realizedPnl !== 0n && (
        <ValueRow
          label={t("confirm.realizedPnl")}
          value={formatQuote(realizedPnl, instrument, { signed: true })}
          color={directionColor(realizedPnl)}
        />
      )}
    </>
  );
};

const OverDailyLimit = ({ preview, subaccount, instrument }) => {
  const { t } = useTranslation("trade");
  const mask = useMask();
  const left = unitsOrNull(useLimits(subaccount.id).data?.lossLeft);
  if (left === null || !(preview.bracket.loss > left)) return null;

  return (
    <Notice
      tone="warning"
      icon="shield"
      message={t("limits.overLeft", {
        left: mask(formatQuote(left, instrument)),
      })}
    />
  );
};

export const OrderReview = (shown) => {
  const { t } = useTranslation("trade");
  const { request, preview, risk, instrument, subaccount, funds } = shown;
  const order = { ...request, ...preview };

  return (
    <>
      <OrderHeading order={order} instrument={instrument} />
      <Notice message={orderNotes(request, preview, instrument).join("\n")} />
      <Notice tone="warning" message={orderWarnings(shown).join("\n")} />
      {!isStopType(order.type) && (
        <StopWarning
          subaccountId={subaccount.id}
          asset={funds.asset}
          amount={preview.hold}
        />
      )}

      <View>
        <ValueRow
          label={t("terms.quantity")}
          value={formatAmount(order.quantity, { asset: instrument.base })}
        />
        <PriceRows order={order} instrument={instrument} />
        {isPricedFromBook(order) && (
          <ValueRow
            label={t(`confirm.priceLimit.${order.side}`)}
            value={formatPrice(order.limitPrice, instrument)}
          />
        )}
        <ValueRow
          label={t("common:subaccount.label")}
          value={subaccount.name}
        />
      </View>

      {preview.bracket && <StopsReview {...shown} />}
      {preview.bracket && funds.limits && <OverDailyLimit {...shown} />}
      {risk && (
        <Notice
          tone="warning"
          message={gapWarning(risk, request, instrument)}
        />
      )}

      <ValueCard>
        <EstimateRows order={order} preview={preview} instrument={instrument} />
        {MODES[order.mode].hasPositions && (
          <PositionAfter preview={preview} instrument={instrument} />
        )}
      </ValueCard>
    </>
  );
};
