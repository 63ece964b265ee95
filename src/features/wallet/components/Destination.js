import { describeNetwork } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../shared/components";
import { CodeCard } from "./CodeCard";

export const MemoCard = ({ payment: { network, memo }, copyable }) => {
  const { t } = useTranslation("wallet");

  return (
    Boolean(memo) && (
      <CodeCard
        label={t("memo", { context: network })}
        value={memo}
        copyLabel={copyable && t("copyMemo", { context: network })}
      />
    )
  );
};

/** Where a payment goes: its address and, if it has them, its memo and its transaction. */
export const Destination = ({ payment, copyable }) => {
  const { t } = useTranslation("wallet");
  const { address, txHash, internal } = payment;
  const context = internal ? "internal" : undefined;

  return (
    <>
      <CodeCard
        label={t("address")}
        value={address}
        copyLabel={copyable && t("copyAddress")}
      />
      <MemoCard payment={payment} copyable={copyable} />
      {Boolean(txHash) && (
        <CodeCard
          label={t("txHash", { context })}
          value={txHash}
          copyLabel={t("copyTxHash", { context })}
        />
      )}
    </>
  );
};

/** Says that a typing mistake in an address would not have been noticed, and why. */
export const DoubtNotice = ({ doubt, terms }) => {
  const { t } = useTranslation("wallet");
  const { name } = describeNetwork(terms);

  return (
    doubt && (
      <Notice
        tone="warning"
        message={t("noChecksum", { context: doubt, name })}
      />
    )
  );
};
