import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline, useSheet } from "../../../hooks";
import { Button, Chips, Notice, Sheet, Text } from "../../../shared/components";
import { Download, OfflineNotice } from "../../../shared/status";
import { useSubaccountName } from "../../../shared/subaccounts";
import { DayRangePicker } from "../components/history/DayRangePicker";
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

const ExportForm = ({ sheet }) => {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const isOnline = useIsOnline();
  const { subaccountId, file, period } = sheet.values;
  const { sharing, receivedBytes } = useExport(sheet.values, sheet.close);
  const scope = subaccountId ? nameOf(subaccountId) : t("export.everywhere");
  const choosesDays = period === "chosen";

  function change(values) {
    if (sharing.isPending) return;

    sharing.reset();
    sheet.change(values);
  }

  return (
    <>
      <Choice
        name="file"
        choices={FILES}
        value={file}
        onChange={(chosen) => change({ file: chosen })}
      />
      <Choice
        name="period"
        choices={PERIODS}
        value={period}
        onChange={(chosen) => change({ period: chosen })}
      />
      {choosesDays && <DayRangePicker value={sheet.values} onChange={change} />}
      <Text variant="label" color="muted">
        {t(`export.about.${file}`, { scope })}
      </Text>

      <OfflineNotice />
      {sharing.isPending && <Download bytes={receivedBytes} />}
      {sharing.data === false && (
        <Notice tone="warning" message={t("export.empty")} />
      )}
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
        disabled={!isOnline || (choosesDays && !sheet.values.to)}
        onPress={() => sharing.mutate()}
      />
    </>
  );
};

export const ExportSheet = () => {
  const { t } = useTranslation("wallet");
  const sheet = useSheet("export", { file: "statement", period: "month" });

  return (
    <Sheet
      visible={sheet.visible}
      title={t("export.title")}
      gap={14}
      onClose={sheet.close}
    >
      <ExportForm sheet={sheet} />
    </Sheet>
  );
};
