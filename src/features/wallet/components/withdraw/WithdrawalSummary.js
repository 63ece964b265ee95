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

  const marks = [
    isFirst && { label: t("confirm.first"), tone: "warning" },
    internal && { label: t("confirm.internal"), tone: "gold" },
    underReview && { label: t("confirm.reviewed") },
  ].filter(Boolean);

  return (
    <>
      <View accessible>
        <Text variant="label" color="muted" align="center">
          {name ? t("confirm.namedReceives", { name }) : t("confirm.receives")}
        </Text>
        <BigAmount value={formatAmount(amount, { asset })} align="center" />
      </View>
      {marks.length > 0 && (
        <Row gap={6} style={styles.marks}>
          {marks.map((mark) => (
            <Tag key={mark.label} {...mark} />
          ))}
        </Row>
      )}

      <Destination payment={request} />
      {describeNetwork(terms).takesMemo && !memo && (
        <ValueRow
          label={t("memo", { context: network })}
          value={t("confirm.none")}
          color="warningText"
          style={styles.noMemo}
        />
      )}
      <DoubtNotice doubt={doubt} terms={terms} />
      <View>
        <ValueRow label={t("network")} value={formatNetwork(terms)} />
        <ValueRow label={t("from")} value={nameOf(subaccountId)} />
        <CostRows
          asset={asset}
          amount={parseUnits(amount)}
          fee={parseUnits(maxFee)}
          freeLabel={maxFee === "0" && t("withdraw.free")}
        />
      </View>
      {underReview && (
        <Notice icon="clock" message={t("confirm.underReview")} />
      )}
      <Text variant="caption" color="muted">
        {t("confirm.warning")}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  noMemo: { marginVertical: -6 },
  marks: { flexWrap: "wrap", justifyContent: "center", marginTop: -4 },
});
