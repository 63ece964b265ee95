import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDateTime } from "../../../../helpers/formatTime";
import { Card, Text, ValueRow } from "../../../../shared/components";
import { WriteButton } from "../../../../shared/status";
import { LIMIT_NAMES, wordLimit } from "../../helpers/limitWords";

/** A loosening that waits for its time, and can be called off until then. */
export const PendingLimits = ({ limits, form }) => {
  const { t } = useTranslation("trade");
  const { pending } = limits;
  const changing = LIMIT_NAMES.filter((name) => pending[name] !== limits[name]);

  return (
    <Card gap={4}>
      <Text weight="semibold">
        {t("limits.pending", { time: formatDateTime(pending.appliesAt) })}
      </Text>

      <View>
        {changing.map((name) => (
          <ValueRow
            small
            key={name}
            label={t(`limits.names.${name}`)}
            value={t("limits.change", {
              before: wordLimit(name, limits[name]),
              after: wordLimit(name, pending[name]),
            })}
          />
        ))}
      </View>

      <WriteButton
        size="small"
        variant="soft"
        write={form.write}
        label={t("limits.callOff")}
        onPress={form.callOff}
      />
    </Card>
  );
};
