import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import {
  Button,
  Checkbox,
  Notice,
  Row,
  Sheet,
  Text,
} from "../../../../shared/components";
import { Destination } from "../Destination";
import { WithdrawalSummary } from "./WithdrawalSummary";
import { SendStep } from "../ConfirmSheet";

const stepsFor = (preview) =>
  preview?.doubt === "off_curve"
    ? ["summary", "again", "code"]
    : ["summary", "code"];

/** The whole request to look over, a second look at an address that no wallet has, and then the 2FA code. */
export const ConfirmWithdrawalSheet = ({ withdrawal }) => {
  const { t } = useTranslation("wallet", { keyPrefix: "confirm" });
  const { request, shown: preview, visible, close } = withdrawal;

  const [passed, setPassed] = useState({ count: 0 });
  const count = passed.request === request ? passed.count : 0;
  const step = stepsFor(preview)[count];

  const choices = step !== "code" && (
    <Row gap={12}>
      <Button
        variant="soft"
        label={t(`${step}.back`)}
        onPress={close}
        style={styles.half}
      />
      <Button
        label={t(`${step}.next`)}
        disabled={step === "again" && !passed.isSure}
        onPress={() => setPassed({ request, count: count + 1 })}
        style={styles.half}
      />
    </Row>
  );

  return (
    <Sheet
      visible={visible}
      title={t(`${step}.title`)}
      gap={12}
      footer={choices}
      onClose={close}
    >
      {step === "summary" && (
        <WithdrawalSummary request={request} preview={preview} />
      )}
      {step === "again" && (
        <>
          <Notice tone="error" message={t("again.warning")} />
          <Destination payment={request} />
          <Checkbox
            label={t("again.sure")}
            checked={Boolean(passed.isSure)}
            onChange={(isSure) => setPassed({ ...passed, isSure })}
          />
        </>
      )}
      {step === "code" && (
        <>
          <Text color="muted">
            {t("code.hint", {
              context: request.maxFee === "0" ? "free" : undefined,
              amount: formatAmount(request.amount, { asset: request.asset }),
              fee: formatAmount(request.maxFee, { asset: request.asset }),
            })}
          </Text>
          <SendStep
            needsCode
            autoFocus
            confirmation={withdrawal}
            submitLabel={t("code.send")}
          />
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  half: { flex: 1 },
});
