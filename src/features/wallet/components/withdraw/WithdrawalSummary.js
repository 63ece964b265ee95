import { describeNetwork, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import {
  BigAmount,
  Notice,
  Row,
  Tag,
  Text,
  ValueRow,
} from "../../../../shared/components";
import { useSubaccountName } from "../../../../shared/subaccounts";
import { formatNetwork } from "../../helpers/format";
import { useNetworks } from "../../hooks/useNetworks";
import { Destination, DoubtNotice } from "../Destination";
import { CostRows } from "./CostRows";

/** A `request`, with what the server's `preview` said of it. */
export const WithdrawalSummary = ({ request, preview }) => {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const { subaccountId, asset, network, memo, amount, maxFee } = request;
  const { terms = request } = useNetworks(asset, network);
  const { name, internal, isFirst, doubt, underReview } = preview;

  return (
    <>
      <View accessible>
        <Text variant="label" color="muted" align="center">
          {name ? t("confirm.namedReceives", { name }) : t("confirm.receives")}
        </Text>
        <BigAmount value={formatAmount(amount, { asset })} align="center" />
      </View>
      {(isFirst || internal) && (
        <Row gap={6} style={styles.marks}>
          {isFirst && <Tag tone="warning" label={t("confirm.first")} />}
          {internal && <Tag tone="gold" label={t("confirm.internal")} />}
        </Row>
      )}

      <Destination payment={request} />
      <DoubtNotice doubt={doubt} terms={terms} />
      {underReview && (
        <Notice icon="clock" message={t("confirm.underReview")} />
      )}
      <View>
        {describeNetwork(terms).takesMemo && !memo && (
          <ValueRow
            label={t("memo", { context: network })}
            value={t("confirm.none")}
            color="warningText"
          />
        )}
        <ValueRow label={t("network")} value={formatNetwork(terms)} />
        <ValueRow label={t("from")} value={nameOf(subaccountId)} />
        <CostRows
          asset={asset}
          amount={parseUnits(amount)}
          fee={parseUnits(maxFee)}
          freeLabel={maxFee === "0" && t("withdraw.free")}
        />
      </View>
      <Text variant="caption" color="muted">
        {t("confirm.warning")}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  marks: { flexWrap: "wrap", justifyContent: "center", marginTop: -4 },
});
