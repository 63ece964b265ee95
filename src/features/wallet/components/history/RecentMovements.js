import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../../shared/components";
import { useMovements } from "../../api";
import { MovementRow } from "./MovementRow";

const SHOWN = 3;

export const RecentMovements = ({ kind, asset }) => {
  const { t } = useTranslation("wallet");
  const { data: movements = [] } = useMovements(kind, { asset });

  if (movements.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="subtitle">
        {t(`history.${kind}.recent`)}
      </Text>
      {movements.slice(0, SHOWN).map((movement) => (
        <MovementRow key={movement.id} kind={kind} movement={movement} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { marginTop: 10 },
});
