import { TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount, formatUsd } from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import { openScreen } from "../../../routes";
import {
  Button,
  CoinIcon,
  Row,
  Sheet,
  Text,
  ValueRow,
} from "../../../shared/components";
import { useHolderOf, useSubaccountName } from "../../../shared/subaccounts";
import { CostOfAsset } from "../../performance";
import { useSpotMarket } from "../../trade";
import { Shortcuts } from "../components/overview/Shortcuts";

const ALWAYS_SHOWN = ["available", "locked"];

const TradeButton = ({ asset, subaccountId, onLeave }) => {
  const { t } = useTranslation("wallet");
  const market = useSpotMarket(asset);

  function trade() {
    onLeave();
    market.open(subaccountId);
  }

  return (
    market.isListed && (
      <Button label={t("holding.trade", { asset })} onPress={trade} />
    )
  );
};

const Holding = ({
  holding: { asset, parts, total, valueUsd },
  subaccountId,
  holderId,
  onClose,
}) => {
  const { t } = useTranslation("wallet");
  const mask = useMask();
  const nameOf = useSubaccountName();

  const shownParts = Object.entries(parts).filter(
    ([part, amount]) => amount !== 0n || ALWAYS_SHOWN.includes(part),
  );

  function open(route) {
    onClose();
    openScreen(route, { asset, subaccountId: holderId });
  }

  return (
    <>
      <Row gap={12}>
        <CoinIcon asset={asset} size={40} />
        <View accessible style={styles.total}>
          <Text variant="hero" weight="semibold">
            {`${mask(formatAmount(total))} ${asset}`}
          </Text>
          <Text variant="label" color="muted">
            {valueUsd === null
              ? t("overview.noPrice")
              : mask(formatUsd(valueUsd))}
          </Text>
        </View>
      </Row>

      <View>
        {subaccountId && (
          <ValueRow
            label={t("common:subaccount.label")}
            value={nameOf(subaccountId)}
          />
        )}
        {shownParts.map(([part, amount]) => (
          <ValueRow
            key={part}
            label={t(`holding.${part}`)}
            value={mask(formatAmount(amount))}
          />
        ))}
        <CostOfAsset asset={asset} subaccountId={subaccountId} />
      </View>

      <Shortcuts withStaking={asset === TOKEN} onOpen={open} />
      <TradeButton asset={asset} subaccountId={holderId} onLeave={onClose} />
    </>
  );
};

export const HoldingSheet = ({ holding, subaccountId, onClose }) => {
  const holderOf = useHolderOf();

  return (
    <Sheet
      visible={Boolean(holding)}
      title={holding?.name}
      gap={16}
      onClose={onClose}
    >
      {holding && (
        <Holding
          holding={holding}
          subaccountId={subaccountId}
          holderId={subaccountId ?? holderOf(holding.asset)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  total: { flex: 1 },
});
