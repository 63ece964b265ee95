import { readAmount } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import { AmountField } from "../../../../shared/components";
import { WriteButton, WriteStatus } from "../../../../shared/status";
import { carriesMemo } from "../../helpers/withdrawalForm";
import { useWithdrawal } from "../../hooks/useWithdrawal";
import { ConfirmWithdrawalSheet } from "../../sheets/ConfirmWithdrawalSheet";
import { AddressField } from "./AddressField";
import { CostRows } from "./CostRows";
import { MemoField } from "./MemoField";
import { WithdrawPage } from "./WithdrawPage";

/** `children` are the fields that chose the route. */
export const WithdrawalForm = ({ choices, children }) => {
  const { t } = useTranslation("wallet");
  const { asset, subaccountId, available, freeLeft, route } = choices;
  const withdrawal = useWithdrawal(route, subaccountId);
  const { fields, write } = withdrawal;

  const footer = (
    <>
      {!withdrawal.visible && <WriteStatus write={write} />}
      <View>
        <CostRows
          small
          asset={asset}
          amount={readAmount(fields.values.amount).units}
          fee={route.fee}
          freeLabel={freeLeft > 0 && t("withdraw.freeLeft", { left: freeLeft })}
        />
      </View>
      <WriteButton
        write={write}
        size="large"
        label={t("withdraw.review")}
        disabled={!fields.request}
        onPress={withdrawal.review}
      />
    </>
  );

  return (
    <WithdrawPage footer={footer}>
      {children}
      <AddressField route={route} fields={fields} />
      {carriesMemo(route) && <MemoField route={route} fields={fields} />}
      <AmountField
        label={t("amount")}
        unit={asset}
        placeholder={t("withdraw.minimum", {
          amount: formatAmount(route.minWithdrawal),
        })}
        value={fields.values.amount}
        error={fields.problems.amount}
        hint={t("common:subaccount.available", {
          amount: formatAmount(available, { asset }),
        })}
        onChangeText={(amount) => fields.change({ amount })}
        onMax={fields.fillMax}
      />
      <ConfirmWithdrawalSheet withdrawal={withdrawal} />
    </WithdrawPage>
  );
};
