import { maxLeverage } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Dropdown,
  IconDisc,
  OptionDropdown,
  Row,
} from "../../../../shared/components";
import { leverageOf } from "../../helpers/draft";
import { LeverageSheet } from "../../sheets/LeverageSheet";

const TYPE_ICONS = {
  limit: "target",
  market: "zap",
  stop: "flag",
  trailing_stop: "trending-up",
};

const LeveragePicker = ({ form }) => {
  const { t } = useTranslation("trade");
  const leverage = leverageOf(form.draft, form);
  const [tried, setTried] = useState(null);

  function confirm() {
    form.edit({ leverage: tried });
    setTried(null);
  }

  return (
    <>
      <Dropdown
        label={t("leverage.title")}
        value={t("leverage.value", { leverage })}
        onPress={() => setTried(leverage)}
      />
      <LeverageSheet
        visible={tried !== null}
        leverage={tried ?? leverage}
        limit={maxLeverage(form.mode, form.instrument)}
        mode={form.mode}
        onChange={setTried}
        onConfirm={confirm}
        onClose={() => setTried(null)}
      />
    </>
  );
};

export const TypeRow = ({ form }) => {
  const { t } = useTranslation("trade");

  const options = Object.entries(TYPE_ICONS).map(([value, icon]) => ({
    value,
    label: t(`types.${value}.name`),
    description: t(`types.${value}.explanation`),
    left: <IconDisc icon={icon} size={34} fill="primary" color="onPrimary" />,
  }));

  return (
    <Row gap={6}>
      <OptionDropdown
        label={t("form.type")}
        options={options}
        value={form.draft.type}
        onChange={(type) => form.edit({ type })}
        style={styles.type}
      />
      {form.mode !== "spot" && <LeveragePicker form={form} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  type: { flex: 1 },
});
