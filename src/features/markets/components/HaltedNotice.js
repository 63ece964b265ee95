import { SECOND_MS } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useInstruments } from "../../../hooks";
import { Notice } from "../../../shared/components";

const RECHECK_MS = 10 * SECOND_MS;

/** Shows while a market is halted. No channel tells when it reopens, so this keeps asking. */
export const HaltedNotice = ({ instrument }) => {
  const { t } = useTranslation("markets");
  const isHalted = instrument.status === "halted";
  useInstruments({ refetchInterval: isHalted && RECHECK_MS });

  return (
    isHalted && (
      <Notice tone="warning" icon="pause-circle" message={t("halted")} />
    )
  );
};
