import { useTranslation } from "react-i18next";

import { Button, Notice } from "../../../../shared/components";
import { openReceipt } from "../../helpers/links";
import { useEndedPosition } from "../../queries";

/** Takes the place of a form whose position was closed or liquidated under it. */
export const EndedPosition = ({ position: { id }, onClose }) => {
  const { t } = useTranslation("positions");
  const { data: ended } = useEndedPosition(id);

  function showReceipt() {
    onClose();
    openReceipt(id);
  }

  return ended?.status === "liquidated" ? (
    <>
      <Notice
        tone="error"
        title={t("ended.liquidated.title")}
        message={t("ended.liquidated.message")}
      />
      <Button label={t("receipt.button")} onPress={showReceipt} />
    </>
  ) : (
    <>
      <Notice
        title={t("ended.closed.title")}
        message={t("ended.closed.message")}
      />
      <Button label={t("ended.done")} onPress={onClose} />
    </>
  );
};
