import { COLLATERAL } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useActiveSubaccount } from "../../../hooks";
import {
  AmountField,
  DetailPage,
  Point,
  QueryView,
  SelectField,
} from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { useSubaccountName } from "../../../shared/subaccounts";
import { ConfirmLimitsSheet } from "../components/limits/ConfirmLimitsSheet";
import { DayLoss } from "../components/limits/DayLoss";
import { PendingLimits } from "../components/limits/PendingLimits";
import { LOOSENING_HOURS, wordLimit } from "../helpers/limitWords";
import { useLimitsForm } from "../hooks/useLimitsForm";
import { useLiveLimits } from "../queries";

const USUAL_CEILINGS = [1, 2, 3, 5, 10, 15];

function ceilingOptions({ maxLeverage, pending }) {
  const own = [maxLeverage, pending?.maxLeverage].filter(Boolean);
  const ceilings = [...new Set([...USUAL_CEILINGS, ...own])];

  return [...ceilings.sort((a, b) => a - b), null].map((value) => ({
    value,
    label: wordLimit("maxLeverage", value),
  }));
}

const LimitsPage = ({ limits, onRefresh }) => {
  const { t } = useTranslation("trade");
  const nameOf = useSubaccountName();
  const form = useLimitsForm(limits);
  const { draft, write, confirmation, edit } = form;

  const footer = (
    <>
      {!confirmation.visible && (
        <WriteStatus write={write} ownFields={["dailyLoss"]} />
      )}
      <WriteButton
        size="large"
        write={write}
        label={t("limits.save")}
        disabled={!form.canSave}
        onPress={form.review}
      />
    </>
  );

  return (
    <DetailPage title={t("limits.title")} footer={footer} onRefresh={onRefresh}>
      <Point
        icon="shield"
        title={nameOf(limits.subaccountId)}
        text={t("limits.lead", { hours: LOOSENING_HOURS })}
      />
      {limits.pending && <PendingLimits limits={limits} form={form} />}
      <DayLoss limits={limits} />

      <AmountField
        label={t("limits.names.dailyLoss")}
        unit={COLLATERAL}
        placeholder={t("limits.none")}
        hint={t("limits.lossHint")}
        value={draft.dailyLoss}
        error={write.errorOf("dailyLoss")}
        onChangeText={(dailyLoss) => edit({ dailyLoss })}
      />
      <SelectField
        label={t("limits.names.maxLeverage")}
        options={ceilingOptions(limits)}
        value={draft.maxLeverage}
        onChange={(maxLeverage) => edit({ maxLeverage })}
      />

      <ConfirmLimitsSheet
        confirmation={confirmation}
        lossToday={limits.lossToday}
      />
    </DetailPage>
  );
};

const LimitsScreen = ({ route }) => {
  const { t } = useTranslation("trade");
  const active = useActiveSubaccount();
  const query = useLiveLimits(
    route.params?.subaccountId ?? active.subaccountId,
  );

  return query.data ? (
    <LimitsPage limits={query.data} onRefresh={query.refetch} />
  ) : (
    <DetailPage title={t("limits.title")}>
      <QueryView query={query} />
    </DetailPage>
  );
};

export default LimitsScreen;
