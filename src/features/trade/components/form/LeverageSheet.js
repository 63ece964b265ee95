import { MAINTENANCE_MARGIN_RATE, marginFor, MODES, ONE } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPercent, formatRate } from "../../../../helpers/formatNumber";
import { useSettings } from "../../../../hooks";
import {
  Button,
  IconButton,
  MenuRow,
  Notice,
  Row,
  Sheet,
  Slider,
  Text,
  ValueRow,
} from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";

const MARK_EVERY = 5;
const RISKY_FROM = 10;

const formatShare = (share) => formatPercent(share * 100n, { decimals: 1 });

function marksUpTo(limit) {
  const all = Array.from({ length: limit }, (_, index) => index + 1);
  const isRound = (mark) =>
    mark === 1 || mark === limit || mark % MARK_EVERY === 0;

  return limit <= MARK_EVERY ? all : all.filter(isRound);
}

export const LeverageSheet = ({
  visible,
  leverage,
  limit,
  isOwnLimit,
  mode,
  onChange,
  onConfirm,
  onOpenLimits,
  onClose,
}) => {
  const { t } = useTranslation("trade");
  const { colors } = useTheme();
  const { data: settings } = useSettings();

  const format = (value) => t("leverage.value", { leverage: value });
  const marginShare = marginFor(ONE, leverage);

  return (
    <Sheet
      visible={visible}
      title={t("leverage.title")}
      gap={12}
      onClose={onClose}
      footer={
        <Button
          label={t("leverage.confirm", { leverage })}
          onPress={onConfirm}
        />
      }
    >
      <Row spread style={[styles.stepper, { backgroundColor: colors.field }]}>
        <IconButton
          icon="minus"
          label={t("leverage.less")}
          disabled={leverage <= 1}
          onPress={() => onChange(leverage - 1)}
        />
        <Text variant="hero">{format(leverage)}</Text>
        <IconButton
          icon="plus"
          label={t("leverage.more")}
          disabled={leverage >= limit}
          onPress={() => onChange(leverage + 1)}
        />
      </Row>

      {limit > 1 && (
        <Slider
          variant="ticks"
          label={t("leverage.title")}
          value={leverage}
          min={1}
          max={limit}
          marks={marksUpTo(limit)}
          formatValue={format}
          onChange={onChange}
        />
      )}

      <View>
        <ValueRow
          label={t("leverage.marginShare")}
          value={formatShare(marginShare)}
        />
        {MODES[mode].borrows && (
          <ValueRow
            label={t("leverage.interest")}
            value={formatRate(settings?.hourlyInterestRate)}
          />
        )}
      </View>

      <Notice
        tone={leverage >= RISKY_FROM ? "warning" : "info"}
        message={t("leverage.risk", {
          move: formatShare(marginShare - MAINTENANCE_MARGIN_RATE),
        })}
      />
      <MenuRow
        label={t("limits.title")}
        description={t(isOwnLimit ? "limits.ceiling" : "limits.offer", {
          limit,
        })}
        onPress={onOpenLimits}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  stepper: { padding: 4, borderRadius: radius.field },
});
