import { MODES, ORDER_TYPES } from "@tare/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useSheet } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import {
  Dropdown,
  IconDisc,
  OptionDropdown,
  Row,
} from "../../../../shared/components";
import { mostLeverage } from "../../helpers/draft";
import { LeverageSheet } from "./LeverageSheet";

const TYPE_ICONS = {
  limit: "target",
  market: "zap",
  stop: "flag",
  trailing_stop: "trending-up",
};

const LeveragePicker = ({ form }) => {
  const { t } = useTranslation("trade");
  const { leverage } = form.terms;
  const sheet = useSheet("leverage", { leverage });
  const limit = mostLeverage(form);
  const tried = Math.min(sheet.values.leverage, limit);

  function confirm() {
    form.edit({ leverage: tried });
    sheet.close();
  }

  function openLimits() {
    sheet.close();
    openScreen(ROUTES.LIMITS, { subaccountId: form.subaccountId });
  }

  return (
    <>
      <Dropdown
        label={t("leverage.title")}
        value={t("leverage.value", { leverage })}
        onPress={() => sheet.open()}
      />
      <LeverageSheet
        visible={sheet.visible}
        leverage={tried}
        limit={limit}
        isOwnLimit={limit === form.limits?.maxLeverage}
        mode={form.mode}
        onChange={(next) => sheet.change({ leverage: next })}
        onConfirm={confirm}
        onOpenLimits={openLimits}
        onClose={sheet.close}
      />
    </>
  );
};

const TypePicker = memo(({ type, edit }) => {
  const { t } = useTranslation("trade");

  const options = Object.keys(ORDER_TYPES).map((value) => ({
    value,
    label: t(`types.${value}.name`),
    description: t(`types.${value}.explanation`),
    left: (
      <IconDisc
        icon={TYPE_ICONS[value]}
        size={34}
        fill="primary"
        color="onPrimary"
      />
    ),
  }));

  return (
    <OptionDropdown
      label={t("form.type")}
      options={options}
      value={type}
      onChange={(chosen) => edit({ type: chosen })}
      style={styles.type}
    />
  );
});

export const TypeRow = ({ form }) => (
  <Row gap={6}>
    <TypePicker type={form.draft.type} edit={form.edit} />
    {MODES[form.mode].hasPositions && <LeveragePicker form={form} />}
  </Row>
);

const styles = StyleSheet.create({
  type: { flex: 1 },
});
