import { Group, Stack, Text } from "@mantine/core";
import { COLLATERAL } from "@tare/rules";
import { CheckCircle, Circle } from "react-feather";
import { Link } from "wouter";

import { useOverview } from "../../api/queries.js";
import { useMay } from "../../api/session.js";
import { formatRounded, formatTime } from "../../format.js";
import { Columns, Page, Panel, TextTabs } from "../../parts/layout.js";
import { Loaded } from "../../parts/states.js";
import { marketName, nameOf, t } from "../../texts.js";
import { color } from "../../theme/theme.js";
import { formatWaiting, useWaiting } from "../queues/useWaiting.js";
import { Alerts } from "./Alerts.js";
import { Figures } from "./Figures.js";
import { Solvency } from "./Solvency.js";

const QUEUES = ["identity", "withdrawals", "deposits", "rebates", "approvals"];

const FUNDING = ["/house", "POST /admin/house/{account}/deposit-addresses"];

/** Where each step of the checklist is done, and the route that does it. */
const STEPS = {
  countries: ["/compliance", "PATCH /admin/compliance"],
  assets: ["/assets", "POST /admin/assets"],
  markets: ["/markets", "POST /admin/instruments"],
  providers: ["/providers", "POST /admin/api-keys/{id}/scopes"],
  insurance: FUNDING,
  lending: FUNDING,
  rewards: FUNDING,
};

function Step({ step, done }) {
  const may = useMay();
  const [href, route] = STEPS[step];
  const name = t(`overview:steps.${step}`);
  const Icon = done ? CheckCircle : Circle;

  return (
    <Group gap={8} wrap="nowrap" c={done ? "dimmed" : undefined}>
      <Icon
        size={16}
        color={color(done ? "upText" : "goldText")}
        aria-label={t(done ? "overview:done" : "overview:toDo")}
      />
      {!done && may(route) ? <Link href={href}>{name}</Link> : name}
    </Group>
  );
}

function Checklist({ steps }) {
  const count = steps.filter(({ done }) => !done).length;
  if (count === 0) return null;

  return (
    <Panel
      title={t("overview:checklist")}
      hint={t("overview:stepsLeft", { count })}
    >
      <Stack px="md" pb="md" fz={13}>
        <Columns least={230}>
          {steps.map((step) => (
            <Step key={step.step} {...step} />
          ))}
        </Columns>
      </Stack>
    </Panel>
  );
}

function Tile({ name, value, tone = "text", lines }) {
  return (
    <Panel>
      <Stack gap={2} p="md">
        <Text size="xs" c="dimmed">
          {t(`overview:tiles.${name}`)}
        </Text>
        <Text size="lg" fw={600} c={color(tone)}>
          {value}
        </Text>
        <Text size="xs" c="dimmed">
          {lines.join(" · ")}
        </Text>
      </Stack>
    </Panel>
  );
}

function HealthTile({ health }) {
  const problems = Object.entries({
    failing: health.failing.map((check) => nameOf("overview:checks", check)),
    staleIndexes: health.staleIndexes,
    haltedMarkets: health.haltedMarkets.map(marketName),
    pausedAssets: health.pausedAssets,
  })
    .filter(([, names]) => names.length > 0)
    .map(([kind, names]) => t(`overview:health.${kind}`, { names }));
  const isWell = problems.length === 0;

  return (
    <Tile
      name="health"
      value={t(`overview:health.${isWell ? "well" : "unwell"}`)}
      tone={isWell ? "upText" : "warningText"}
      lines={[
        ...problems,
        t("overview:health.mail", { count: health.mailBacklog }),
      ]}
    />
  );
}

function SolvencyTile({ solvency }) {
  if (solvency.length === 0)
    return <Tile name="solvency" value={t("overview:unchecked")} lines={[]} />;

  const assets = solvency
    .filter(({ shortfall }) => shortfall !== "0")
    .map(({ asset }) => asset);
  const isShort = assets.length > 0;

  return (
    <Tile
      name="solvency"
      value={t(isShort ? "overview:short" : "overview:covered", { assets })}
      tone={isShort ? "downText" : "upText"}
      lines={[
        t("overview:checkedAt", { time: formatTime(solvency[0].checkedAt) }),
      ]}
    />
  );
}

function QueuesTile() {
  const waiting = useWaiting();
  const names = QUEUES.filter((name) => waiting[name] > 0);
  const count = names.reduce((sum, name) => sum + waiting[name], 0);

  return (
    <Tile
      name="queues"
      value={t("overview:waiting", { count, shown: formatWaiting(count) })}
      lines={names.map((name) =>
        t("overview:inQueue", {
          queue: t(`shell:pages.${name}`),
          shown: formatWaiting(waiting[name]),
        }),
      )}
    />
  );
}

export function Overview() {
  const may = useMay();
  const seesAlerts = may("GET /admin/alerts");

  return (
    <Page text="overview:page">
      <Loaded query={useOverview()}>
        {({ health, solvency, insurance, checklist, queues }) => (
          <>
            <Checklist steps={checklist} />
            <Columns least={170}>
              <HealthTile health={health} />
              <QueuesTile />
              <SolvencyTile solvency={solvency} />
              <Tile
                name="insurance"
                value={formatRounded(insurance.balance)}
                lines={[COLLATERAL]}
              />
            </Columns>
            {seesAlerts && queues.alerts > 0 && (
              <Alerts key={queues.alerts} state="open" />
            )}

            <TextTabs
              text="overview:tabs"
              tabs={{
                figures: may("GET /admin/figures") && <Figures />,
                solvency: <Solvency solvency={solvency} />,
                alerts: seesAlerts && <Alerts state="closed" />,
              }}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
