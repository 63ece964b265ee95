import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ValueRow } from "../../../../shared/components";
import { estimatesOf } from "../../helpers/estimates";

export const EstimateRows = ({ order, preview, instrument, small }) => {
  const { t } = useTranslation("trade");

  return (
    <View>
      {estimatesOf(order, preview, instrument).map(({ name, value }) => (
        <ValueRow
          key={name}
          small={small}
          label={t(`estimates.${name}`)}
          value={value}
        />
      ))}
    </View>
  );
};
