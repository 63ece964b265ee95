import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatAmount, formatBrief } from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import { AmountField, Notice, Text } from "../../../../shared/components";
import { WriteButton, WriteStatus } from "../../../../shared/status";
import { StopWarning, UnreadBalance } from "../../../../shared/subaccounts";
import { useWithdrawal } from "../../hooks/useWithdrawal";
import { useAllowlist } from "../../queries";
import { ConfirmWithdrawalSheet } from "./ConfirmWithdrawalSheet";
import { DestinationFields } from "../addresses/DestinationFields";
import { FormPage } from "../FormPage";
import { AddressPicker } from "./AddressPicker";
import { CostRows } from "./CostRows";

function useAddressHint(known) {
  const { t } = useTranslation("wallet", { keyPrefix: "withdraw" });
  const { data: allowlist } = useAllowlist();

  if (known?.name) return t("savedAs", { name: known.name });
  if (known?.internal) return t("internal");
  return allowlist?.enabled ? t("onlySaved") : undefined;
}

/** `children` are the fields that chose the route. */
export const WithdrawalForm = ({ choices, children }) => {
  const { t } = useTranslation("wallet");
  const mask = useMask();
  const { asset, subaccountId, available, freeLeft, hasAllowance, route } =
    choices;
  const withdrawal = useWithdrawal(route, subaccountId);
  const { fields, write, preview } = withdrawal;
  const addressHint = useAddressHint(fields.known);

  const freeLabel = fields.known?.internal
    ? t("withdraw.free")
    : freeLeft > 0 && t("withdraw.freeLeft", { left: freeLeft });

  const footer = (
    <>
      {!withdrawal.visible && <WriteStatus write={write} />}
      <Notice tone="error" message={preview.error?.reason} />
      <View>
        <CostRows
          small
          asset={asset}
          amount={fields.amount}
          fee={fields.fee}
          freeLabel={freeLabel}
        />
      </View>
      <WriteButton
        write={write}
        size="large"
        label={t("withdraw.review")}
        busy={preview.isPending}
        disabled={!fields.payment || !subaccountId}
        onPress={withdrawal.review}
      />
    </>
  );

  return (
    <FormPage kind="withdrawals" footer={footer}>
      {children}
      <DestinationFields terms={route} fields={fields} hint={addressHint}>
        <AddressPicker network={route.network} onPick={fields.pick} />
      </DestinationFields>
      <AmountField
        label={t("amount")}
        unit={asset}
        placeholder={t("withdraw.minimum", {
          amount: formatAmount(route.minWithdrawal),
        })}
        value={fields.amountText}
        // The socket may lower the balance before the withdrawal's own answer arrives.
        error={
          write.isUnsettled || available === undefined
            ? undefined
            : fields.problems.amount
        }
        hint={t("common:subaccount.available", {
          amount: mask(formatBrief(available, { asset })),
        })}
        onChangeText={fields.typeAmount}
        isMaxKnown={available !== undefined}
        onMax={fields.fillMax}
      />
      <UnreadBalance subaccountId={subaccountId} />
      {!write.isUnsettled && fields.amount > 0n && (
        <StopWarning
          subaccountId={subaccountId}
          asset={asset}
          amount={fields.amount + fields.fee}
        />
      )}
      {hasAllowance && (
        <Text variant="caption" color="muted">
          {t("withdraw.freeRenews")}
        </Text>
      )}
      <ConfirmWithdrawalSheet withdrawal={withdrawal} />
    </FormPage>
  );
};
