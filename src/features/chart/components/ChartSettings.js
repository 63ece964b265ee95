import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Chips,
  Divider,
  IconButton,
  Row,
  Sheet,
  Switch,
  Text,
  TextLink,
} from "../../../shared/components";
import { INDICATORS } from "../helpers/indicators";
import { DEFAULT_LOOK, useChartChoices } from "../hooks/useChartChoices";
import { PeriodFields } from "./PeriodFields";

const STYLES = ["candles", "line"];

const SwitchRow = ({ label, hint, ...control }) => (
  <Row gap={12} style={styles.row}>
    <View style={styles.words}>
      <Text variant="row" weight="semibold">
        {label}
      </Text>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </View>
    <Switch label={label} {...control} />
  </Row>
);

const Settings = () => {
  const { t } = useTranslation("chart");
  const { style, showsOwn, indicators, periods, studies, change } =
    useChartChoices();

  // A reset also replaces what is typed in the fields.
  const [resetCount, setResetCount] = useState(0);

  function reset() {
    change(DEFAULT_LOOK);
    setResetCount(resetCount + 1);
  }

  return (
    <>
      <Row spread>
        <Text variant="row" weight="semibold">
          {t("settings.style")}
        </Text>
        <Chips
          options={STYLES.map((value) => ({
            value,
            label: t(`settings.styles.${value}`),
          }))}
          value={style}
          onChange={(value) => change({ style: value })}
        />
      </Row>
      <SwitchRow
        label={t("settings.own")}
        hint={t("settings.ownHint")}
        value={showsOwn}
        onChange={(value) => change({ showsOwn: value })}
      />
      <Divider style={styles.divider} />

      {Object.keys(INDICATORS).map((name) => {
        const study = studies.find((each) => each.name === name);

        return (
          <View key={`${name}:${resetCount}`}>
            <SwitchRow
              label={t(`indicators.${name}.name`)}
              hint={t(`indicators.${name}.hint`)}
              value={Boolean(study)}
              onChange={() => change({ indicators: xor(indicators, [name]) })}
            />
            {study?.periods.length > 0 && (
              <PeriodFields
                study={study}
                onChange={(values) =>
                  change({ periods: { ...periods, [name]: values } })
                }
              />
            )}
          </View>
        );
      })}

      <TextLink label={t("settings.reset")} onPress={reset} />
    </>
  );
};

/** The button that opens the chart's settings, with its sheet. */
export const ChartSettings = () => {
  const { t } = useTranslation("chart");
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="sliders"
        size={17}
        label={t("settings.title")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t("settings.title")}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Settings />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  words: { flex: 1 },
  divider: { marginVertical: 8 },
});
