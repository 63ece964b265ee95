import { MODES } from "@tare/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Checkbox,
  OptionDropdown,
  Row,
  Text,
} from "../../../../shared/components";
import { timesInForce } from "../../helpers/draft";

/** Reduce-only and time in force, each where the order can have it. */
export const OrderOptions = memo(
  ({ mode, type, reduceOnly, timeInForce, edit }) => {
    const { t } = useTranslation("trade");
    const { hasPositions } = MODES[mode];
    if (!hasPositions && !timeInForce) return null;

    const options = timesInForce({ type }).map((value) => ({
      value,
      label: t(`timeInForce.${value}.name`),
      shortLabel: t(`timeInForce.${value}.short`),
      description: t(`timeInForce.${value}.explanation`),
    }));

    return (
      <Row spread gap={4}>
        {!hasPositions ? (
          <Text variant="caption" color="muted">
            {t("form.timeInForce")}
          </Text>
        ) : (
          <Checkbox
            label={t("form.reduceOnly")}
            checked={reduceOnly}
            onChange={(checked) => edit({ reduceOnly: checked })}
            style={styles.shrink}
          />
        )}

        {timeInForce && (
          <OptionDropdown
            variant="bare"
            label={t("form.timeInForce")}
            options={options}
            value={timeInForce}
            onChange={(chosen) => edit({ timeInForce: chosen })}
          />
        )}
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
