import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPercent, formatPrice } from "../../../helpers/formatNumber";
import { marketName } from "../../../helpers/marketName";
import { useMe } from "../../../hooks";
import {
  AmountField,
  Notice,
  Row,
  Section,
  Sheet,
  Text,
  Touchable,
  ValueRow,
} from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { radius, useTheme } from "../../../theme";
import { AlertRow } from "../components/AlertRow";
import {
  describeAlert,
  formatDistance,
  sortAlerts,
} from "../helpers/alertWords";
import { useAlertForm } from "../hooks/useAlertForm";
import { useAlertsIn } from "../queries";

const SHORTCUT_PERCENTS = [-10, -5, -1, 1, 5, 10];

const Shortcuts = ({ onPress }) => {
  const { colors } = useTheme();

  return (
    <Row gap={3} style={styles.shortcuts}>
      {SHORTCUT_PERCENTS.map((percent) => (
        <Touchable
          key={percent}
          onPress={() => onPress(percent)}
          style={styles.shortcut}
        >
          <View style={[styles.chip, { backgroundColor: colors.soft }]}>
            <Text variant="label" weight="semibold" align="center">
              {formatPercent(percent, { signed: true })}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
};

const AlertForm = ({ form }) => {
  const { t } = useTranslation("alerts");
  const { instrument, last, alert, write, submit } = form;
  const { symbol, quote } = instrument;
  const waiting = useAlertsIn(symbol);
  const isMailOff = useMe().data?.notifications.prices?.mail === false;

  const hint = alert
    ? t("form.effect", {
        alert: describeAlert(alert),
        distance: formatDistance(alert, last),
      })
    : t("form.hint");

  return (
    <>
      <ValueRow
        label={t("form.last", { market: marketName(symbol) })}
        value={formatPrice(last, instrument)}
      />
      <AmountField
        label={t("form.price")}
        unit={quote}
        hint={hint}
        onSubmitEditing={submit}
        {...form.field}
      />
      {Boolean(last) && <Shortcuts onPress={form.placeFromLast} />}

      <Notice tone="warning" message={form.limitMessage} />
      <Notice message={isMailOff && t("form.mailOff")} />
      <WriteStatus write={write} ownFields={["price"]} />
      <WriteButton
        write={write}
        label={t("form.submit")}
        disabled={!form.isReady}
        onPress={submit}
      />

      {waiting.length > 0 && (
        <View style={styles.waiting}>
          <Section title={t("form.waiting")}>
            {sortAlerts(waiting).map((each) => (
              <AlertRow key={each.id} alert={each} />
            ))}
          </Section>
        </View>
      )}
    </>
  );
};

export const AlertSheet = () => {
  const { t } = useTranslation("alerts");
  const form = useAlertForm();

  return (
    <Sheet
      visible={form.visible}
      title={t("form.title")}
      gap={8}
      onClose={form.close}
    >
      {form.instrument && <AlertForm form={form} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  shortcuts: { flexWrap: "wrap" },
  shortcut: { flexGrow: 1 },
  chip: { paddingVertical: 7, borderRadius: radius.chip },
  waiting: { marginTop: 12 },
});
