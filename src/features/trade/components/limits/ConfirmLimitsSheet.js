import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { Notice, Point, Sheet } from "../../../../shared/components";
import { WriteButton, WriteStatus } from "../../../../shared/status";
import { LOOSENING_HOURS, wordLimit } from "../../helpers/limitWords";

/** A tighter limit cannot be taken back for a day, so the user reads what applies when before it is sent. */
export const ConfirmLimitsSheet = ({ confirmation, lossToday }) => {
  const { t } = useTranslation("trade");
  const { visible, shown, write, confirm, close } = confirmation;
  const locksAtOnce = shown?.changes.some(
    ({ limit, value, waits }) =>
      limit === "dailyLoss" &&
      !waits &&
      value &&
      value <= parseUnits(lossToday),
  );

  const footer = (
    <>
      <WriteStatus write={write} />
      <WriteButton
        write={write}
        label={t("limits.confirm")}
        onPress={() => confirm()}
      />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={t("limits.review")}
      gap={16}
      footer={footer}
      onClose={close}
    >
      {shown?.changes.map(({ limit, value, waits }) => (
        <Point
          key={limit}
          icon={waits ? "clock" : "shield"}
          title={`${t(`limits.names.${limit}`)}: ${wordLimit(limit, value)}`}
          text={t(waits ? "limits.later" : "limits.now", {
            context: limit,
            hours: LOOSENING_HOURS,
          })}
        />
      ))}
      {locksAtOnce && (
        <Notice tone="warning" message={t("limits.locksAtOnce")} />
      )}
    </Sheet>
  );
};
