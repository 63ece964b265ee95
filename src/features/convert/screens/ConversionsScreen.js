import { useTranslation } from "react-i18next";

import { formatBrief } from "../../../helpers/formatNumber";
import { formatDateTime } from "../../../helpers/formatTime";
import { useActiveSubaccount, useMask, useSubaccounts } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import {
  AmountRow,
  CoinIcon,
  Page,
  EmptyState,
  QueryList,
  QueryView,
} from "../../../shared/components";
import { HeaderWithBanner } from "../../../shared/status";
import { SubaccountChips } from "../../../shared/subaccounts";
import { gutter } from "../../../theme";
import { useConversions } from "../queries";

const ConversionRow = ({ conversion }) => {
  const { t } = useTranslation("convert");
  const mask = useMask();
  const { from, to, spent, received, recurringBuyId } = conversion;
  const orderId = conversion.buyOrderId ?? conversion.sellOrderId;
  const time = formatDateTime(conversion.createdAt);

  return (
    <AmountRow
      left={<CoinIcon asset={to} />}
      title={t(recurringBuyId ? "history.recurring" : "history.pair", {
        from,
        to,
      })}
      caption={time}
      amount={mask(formatBrief(received, { asset: to, signed: true }))}
      note={t("history.paid", {
        amount: mask(formatBrief(spent, { asset: from })),
      })}
      onPress={() => openScreen(ROUTES.ORDER_DETAIL, { orderId })}
    />
  );
};

const Conversions = ({ subaccountId, onChoose }) => {
  const { t } = useTranslation("convert");

  return (
    <QueryList
      query={useConversions(subaccountId)}
      renderItem={({ item }) => <ConversionRow conversion={item} />}
      inset={gutter.form}
      ListHeaderComponent={
        <SubaccountChips value={subaccountId} onChange={onChoose} />
      }
      empty={
        <EmptyState title={t("history.empty")} hint={t("history.emptyHint")} />
      }
    />
  );
};

const ConversionsScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation("convert");
  const subaccounts = useSubaccounts();
  const active = useActiveSubaccount();

  const header = <HeaderWithBanner title={t("history.title")} />;

  return (
    <Page header={header}>
      <QueryView query={subaccounts}>
        {() => (
          <Conversions
            subaccountId={params?.subaccountId ?? active.subaccountId}
            onChoose={(subaccountId) => navigation.setParams({ subaccountId })}
          />
        )}
      </QueryView>
    </Page>
  );
};

export default ConversionsScreen;
