import { useTranslation } from "react-i18next";

import { CodeCard } from "./CodeCard";

/** Where a payment goes: its address and, if it has them, its memo and its transaction. */
export const Destination = ({
  payment: { network, address, memo, txHash },
  copyable,
}) => {
  const { t } = useTranslation("wallet");

  return (
    <>
      <CodeCard
        label={t("address")}
        value={address}
        copyLabel={copyable && t("copyAddress")}
      />
      {Boolean(memo) && (
        <CodeCard
          label={t("memo", { context: network })}
          value={memo}
          copyLabel={copyable && t("copyMemo", { context: network })}
        />
      )}
      {Boolean(txHash) && (
        <CodeCard
          label={t("txHash")}
          value={txHash}
          copyLabel={t("copyTxHash")}
        />
      )}
    </>
  );
};
