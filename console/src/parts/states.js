import { Alert, Button, EmptyState, Skeleton, Stack } from "@mantine/core";
import { AlertCircle, Inbox, Info, WifiOff } from "react-feather";

import { NoAnswer } from "../api/client.js";
import { t } from "../texts.js";

const SKELETON_WIDTHS = ["35%", "90%", "75%", "85%"];

export function Notice({ tone = "light", children, ...props }) {
  const Icon = tone === "light" ? Info : AlertCircle;

  return (
    <Alert variant={tone} icon={<Icon size={16} />} {...props}>
      {children}
    </Alert>
  );
}

export function Empty({ text, Icon = Inbox, children }) {
  return (
    <EmptyState
      size="sm"
      p="xl"
      icon={<Icon strokeWidth={1.25} />}
      description={text}
    >
      {children}
    </EmptyState>
  );
}

export function Failed({ error, onRetry }) {
  return (
    <Empty
      text={error.message}
      Icon={error instanceof NoAnswer ? WifiOff : AlertCircle}
    >
      <Button variant="light" size="xs" onClick={() => onRetry()}>
        {t("shell:retry")}
      </Button>
    </Empty>
  );
}

function Loading() {
  return (
    <Stack p="md" role="progressbar" aria-label={t("shell:loading")}>
      {SKELETON_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={16} radius="sm" />
      ))}
    </Stack>
  );
}

/** Gives its children the query's data. Until then it shows a skeleton, or what went wrong. */
export function Loaded({ query, children }) {
  const { data, error, refetch } = query;
  if (data === undefined)
    return error ? <Failed error={error} onRetry={refetch} /> : <Loading />;

  return (
    <>
      {error && (
        <Notice tone="waiting">
          {t("shell:stale", { reason: error.message })}
        </Notice>
      )}
      {children(data)}
    </>
  );
}
