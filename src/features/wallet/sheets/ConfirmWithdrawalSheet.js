import { parseUnits } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../helpers/formatNumber";
import { CODE_FIELD } from "../../../services";
import {
  BigAmount,
  Button,
  Notice,
  Row,
  Sheet,
  Text,
  ValueRow,
} from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { useSubaccountName } from "../../../shared/subaccounts";
import { TwoFactorField } from "../../auth";
import { Destination } from "../components/Destination";
import { CostRows } from "../components/withdraw/CostRows";
import { formatNetwork } from "../helpers/format";
import { useNetworks } from "../hooks/useNetworks";

const Summary = ({ request }) => {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const { subaccountId, asset, network, memo, amount, maxFee } = request;
  const { terms } = useNetworks(asset, network);

  return (
    <>
      <View accessible>
        <Text variant="label" color="muted" align="center">
          {t("confirm.receives")}
        </Text>
        <BigAmount value={formatAmount(amount, { asset })} align="center" />
      </View>

      <Destination payment={request} />
      <View>
        {terms.needsMemo && !memo && (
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
      <Notice tone="warning" message={t("confirm.warning")} />
    </>
  );
};

const CodeStep = ({ withdrawal: { request, write, confirm } }) => {
  const { t } = useTranslation("wallet");
  const [code, setCode] = useState("");

  const submit = (text) => confirm({ [CODE_FIELD]: text });

  function changeCode(text) {
    write.clearError();
    setCode(text);
  }

  return (
    <>
      <Text color="muted">
        {t("confirm.codeHint", {
          amount: formatAmount(request.amount, { asset: request.asset }),
        })}
      </Text>
      <TwoFactorField
        value={code}
        error={write.errorOf(CODE_FIELD)}
        onChangeText={changeCode}
        onComplete={submit}
      />
      <WriteStatus write={write} ownFields={[CODE_FIELD]} />
      <WriteButton
        write={write}
        label={t("confirm.send")}
        disabled={!code || !write.canSubmit}
        onPress={() => submit(code)}
      />
    </>
  );
};

/** The whole request to look over, and then the 2FA code that sends it. */
export const ConfirmWithdrawalSheet = ({ withdrawal }) => {
  const { t } = useTranslation("wallet");
  const { request, visible, close } = withdrawal;
  const [confirmed, setConfirmed] = useState(undefined);
  const asksCode = confirmed === request;

  const choices = (
    <Row gap={12}>
      <Button
        variant="soft"
        label={t("common:cancel")}
        onPress={close}
        style={styles.half}
      />
      <Button
        label={t("confirm.continue")}
        onPress={() => setConfirmed(request)}
        style={styles.half}
      />
    </Row>
  );

  return (
    <Sheet
      visible={visible}
      title={t(asksCode ? "confirm.codeTitle" : "confirm.title")}
      gap={12}
      footer={!asksCode && choices}
      onClose={close}
    >
      {asksCode ? (
        <CodeStep withdrawal={withdrawal} />
      ) : (
        <Summary request={request} />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  half: { flex: 1 },
});
