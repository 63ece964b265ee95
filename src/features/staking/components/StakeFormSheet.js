import { TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { AmountField, Sheet, Text } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";

/**
 * The frame that Stake and Unstake share. `source` goes above the amount, and `children` below it. The `terms` stay
 * beside the button, so that it cannot be pressed without them in view.
 */
export const StakeFormSheet = ({
  form,
  title,
  submitLabel,
  terms,
  source,
  children,
}) => {
  const { t } = useTranslation("staking");

  const footer = (
    <>
      <Text variant="caption" color="muted">
        {terms}
      </Text>
      <WriteStatus write={form.write} />
      <WriteButton
        write={form.write}
        label={submitLabel}
        disabled={!form.isValid}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      visible={form.visible}
      title={title}
      gap={12}
      footer={footer}
      onClose={form.close}
    >
      {source}
      <AmountField label={t("amount")} unit={TOKEN} {...form.field} />
      {children}
    </Sheet>
  );
};
