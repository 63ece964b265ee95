import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "../../../hooks";
import { Button, Chips, Notice, Sheet, Text } from "../../../shared/components";
import { OfflineNotice } from "../../../shared/status";
import { useSubaccountName } from "../../../shared/subaccounts";
import { FILES, PERIODS, useExport } from "../hooks/useExport";

const Choice = ({ name, choices, ...chips }) => {
  const { t } = useTranslation("wallet", { keyPrefix: `export.${name}` });
  const options = Object.keys(choices).map((value) => ({
    value,
    label: t(value),
  }));

  return (
    <View>
      <Text variant="label" weight="semibold">
        {t("label")}
      </Text>
      <Chips options={options} {...chips} />
    </View>
  );
};

const ExportForm = ({ subaccountId, onDone }) => {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const isOnline = useIsOnline();
  const { file, setFile, period, setPeriod, sharing } = useExport(
    subaccountId,
    onDone,
  );
  const scope = subaccountId ? nameOf(subaccountId) : t("export.everywhere");

  return (
    <>
      <Choice name="file" choices={FILES} value={file} onChange={setFile} />
      <Choice
        name="period"
        choices={PERIODS}
        value={period}
        onChange={setPeriod}
      />
      <Text variant="label" color="muted">
        {t(`export.about.${file}`, { scope })}
      </Text>

      <OfflineNotice />
      {sharing.isError && (
        <Notice
          tone="error"
          message={sharing.error.reason ?? t("export.failed")}
        />
      )}
      <Button
        icon="share"
        label={t("export.submit")}
        busy={sharing.isPending}
        disabled={!isOnline}
        onPress={() => sharing.mutate()}
      />
    </>
  );
};

export const ExportSheet = ({ visible, subaccountId, onClose }) => {
  const { t } = useTranslation("wallet");

  return (
    <Sheet
      visible={visible}
      title={t("export.title")}
      gap={14}
      onClose={onClose}
    >
      <ExportForm subaccountId={subaccountId} onDone={onClose} />
    </Sheet>
  );
};
