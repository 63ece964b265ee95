import { TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { AmountField, Button, Sheet } from "../../../shared/components";
import { WriteStatus } from "../../../shared/status";

/** The frame that Stake and Unstake share. `source` goes above the amount, and `children` below it. */
export const StakeFormSheet = ({
  form,
  submitLabel,
  source,
  children,
  ...sheet
}) => {
  const { t } = useTranslation("staking");

  const footer = (
    <>
      <WriteStatus write={form.write} />
      <Button
        label={submitLabel}
        busy={form.write.isSending}
        disabled={!form.canSubmit}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet gap={12} footer={footer} {...sheet}>
      {source}
      <AmountField label={t("amount")} unit={TOKEN} {...form.field} />
      {children}
    </Sheet>
  );
};
