import { sentence } from "../../actions/fields.js";
import { useRead } from "../../api/queries.js";
import { useMay } from "../../api/session.js";
import {
  formatAmount,
  formatTime,
  formatUsd,
  networkName,
} from "../../format.js";
import { Facts } from "../../parts/Facts.js";
import { Columns, Page, Panel, TextTabs } from "../../parts/layout.js";
import { Loaded } from "../../parts/states.js";
import { column, PagedTable, Table } from "../../parts/Table.js";
import {
  Copyable,
  Flags,
  Status,
  TwoLines,
  userOf,
} from "../../parts/values.js";
import { nameOf, t } from "../../texts.js";
import { paymentTables } from "../users/records.js";
import { Decision, Queue } from "./Queue.js";

const RECENT_PAYMENTS = 5;

const decide = (verb, withdrawal, more) => ({
  route: `POST /admin/withdrawals/{id}/${verb}`,
  params: { id: withdrawal.id },
  text: `queues:withdrawals.${verb}`,
  facts: {
    customer: withdrawal.email,
    amount: formatAmount(withdrawal.amount, withdrawal),
    network: networkName(withdrawal.network),
    address: withdrawal.address,
  },
  ...more,
});

function Summary({ item }) {
  return (
    <TwoLines first={formatAmount(item.amount, item)} second={item.email} />
  );
}

function Background({ withdrawal, history }) {
  const { otherSenders, lastSecurityChange: change } = history;

  return (
    <Columns least={320}>
      <Facts
        isBoxed
        facts={{
          value: withdrawal.valueUsd && formatUsd(withdrawal.valueUsd),
          network: networkName(withdrawal.network),
          address: <Copyable value={withdrawal.address} />,
          memo: withdrawal.memo,
          sentHereBefore: t("queues:withdrawals.times", {
            count: history.sentHereBefore,
          }),
          otherSenders:
            otherSenders.length > 0 &&
            otherSenders.map((sender) => (
              <div key={sender.userId}>{userOf(sender)}</div>
            )),
          status: (
            <Flags
              {...{
                [withdrawal.underReview ? "under_review" : withdrawal.status]:
                  true,
              }}
              address_blocked={history.addressBlocked}
            />
          ),
        }}
      />
      <Facts
        isBoxed
        facts={{
          customer: (
            <>
              {userOf(withdrawal)}{" "}
              <Flags
                frozen={history.frozen}
                country_blocked={history.countryBlocked}
              />
            </>
          ),
          signedUp: formatTime(history.signedUpAt),
          identity: <Status status={history.kycStatus} />,
          lastSecurityChange: change && (
            <TwoLines
              first={nameOf("users:events", change.kind)}
              second={formatTime(change.createdAt)}
            />
          ),
        }}
      />
    </Columns>
  );
}

function Detail({ item, queue }) {
  const may = useMay();
  const opened = useRead(
    "/admin/withdrawals/{id}",
    { id: item.id },
    { staleTime: "static" },
  );

  return (
    <>
      <Decision
        queue={queue}
        title={formatAmount(item.amount, item)}
        hint={t("queues:askedAt", { time: formatTime(item.createdAt) })}
        isShown={opened.isSuccess}
        decisions={{
          R:
            item.status === "pending" &&
            decide("reject", item, {
              fields: { reason: sentence() },
              isDangerous: true,
            }),
          A: item.underReview && decide("release", item),
        }}
      >
        <Loaded query={opened}>
          {({ history }) => <Background withdrawal={item} history={history} />}
        </Loaded>
      </Decision>

      {opened.data && (
        <Panel title={t("queues:withdrawals.totals")}>
          <Table
            rows={opened.data.history.totals}
            empty={t("users:tables.deposits.none")}
            columns={[
              column.text("asset"),
              column.amount("deposited"),
              column.amount("withdrawn"),
            ]}
          />
        </Panel>
      )}
      {paymentTables()
        .filter(({ path }) => may(`GET ${path}`))
        .map((table) => (
          <PagedTable
            key={table.path}
            {...table}
            params={{ user: item.userId, limit: RECENT_PAYMENTS }}
          />
        ))}
    </>
  );
}

const queueOf = (params) => (
  <Queue
    path="/admin/withdrawals"
    params={params}
    counted="withdrawals"
    empty={t("queues:withdrawals.none")}
    Summary={Summary}
    Detail={Detail}
  />
);

export function Withdrawals() {
  return (
    <Page text="queues:withdrawals">
      <TextTabs
        text="queues:withdrawals.tabs"
        tabs={{ review: queueOf({ underReview: true }), unfinished: queueOf() }}
      />
    </Page>
  );
}
