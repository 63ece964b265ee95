import { MODES } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Checkbox,
  OptionDropdown,
  Row,
  Text,
} from "../../../../shared/components";
import { takesTimeInForce, timesInForce } from "../../helpers/draft";

/** Reduce-only and time in force, each where the order can have it. */
export const OrderOptions = ({ form: { mode, draft, terms, edit } }) => {
  const { t } = useTranslation("trade");
  const { hasPositions } = MODES[mode];
  if (!hasPositions && !takesTimeInForce(draft)) return null;

  const options = timesInForce(draft).map((value) => ({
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
          checked={draft.reduceOnly}
          onChange={(reduceOnly) => edit({ reduceOnly })}
          style={styles.shrink}
        />
      )}

      {takesTimeInForce(draft) && (
        <OptionDropdown
          variant="bare"
          label={t("form.timeInForce")}
          options={options}
          value={terms.timeInForce}
          onChange={(timeInForce) => edit({ timeInForce })}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
