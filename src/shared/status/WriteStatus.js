import { useTranslation } from "react-i18next";

import { formatDateTime } from "../../helpers/formatTime";
import { useIsOnline, useOutcomeInView } from "../../hooks";
import { Button, Notice } from "../components";
import { Upload } from "./Progress";

const OUTCOMES = {
  checking: { tone: "warning", icon: "clock" },
  missed: { tone: "warning" },
  applied: { tone: "success" },
  forgotten: { tone: "warning" },
};

export const OfflineNotice = () => {
  const { t } = useTranslation("status");

  if (useIsOnline()) return null;

  return <Notice tone="warning" message={t("write.offline")} />;
};

const Outcome = ({ write }) => {
  const { t } = useTranslation("status");
  const { status, description, sentAtMs } = write;
  const retry = { label: t("common:retry"), onPress: write.retry };
  useOutcomeInView(write);

  return (
    <Notice
      {...OUTCOMES[status]}
      title={description}
      message={t(`write.${status}`, { time: formatDateTime(sentAtMs) })}
      action={write.canRetry ? retry : undefined}
    />
  );
};

/** What became of a write whose answer was lost, for a form that shows the rest in its own way. */
export const WriteOutcome = ({ write }) =>
  write.status in OUTCOMES && <Outcome write={write} />;

/**
 * Says how a `useWrite` stands: how far its upload is, what became of it if its answer was lost, that the phone is
 * offline, or why it was refused. A refusal that names one of `ownFields` is left for that field to show.
 */
export const WriteStatus = ({ write, ownFields = [] }) => {
  const { status, error, progress } = write;

  if (status in OUTCOMES) return <Outcome write={write} />;
  if (write.isSending && progress !== undefined)
    return <Upload share={progress} />;
  if (!write.isOnline) return <OfflineNotice />;
  if (!error || ownFields.includes(error.field)) return null;
  return <Notice tone="error" message={error.reason} />;
};

/** The button that submits a `useWrite`. It waits while the write is unsettled or the phone is offline. */
export const WriteButton = ({ write, disabled, ...button }) => (
  <Button
    busy={write.isSending}
    disabled={disabled || !write.canSubmit}
    {...button}
  />
);
