import { formatUnits, SECOND_MS } from "@tare/rules";

export const SETTLEMENT_MAIL_JOB = "mail-settlements";

const PAGE_SIZE = 200;

const describeDeposit = ({ asset, network, amount, txHash }) => ({
  subject: `Your deposit of ${amount} ${asset} has arrived`,
  text: `${amount} ${asset} is now in your wallet.\n\nNetwork: ${network}\nTransaction: ${txHash}`,
});

function describeWithdrawal(withdrawal) {
  const { status, asset, network, address, amount, txHash, reason } =
    withdrawal;
  const ending =
    status === "completed"
      ? { verb: "was sent", detail: `Transaction: ${txHash}` }
      : {
          verb: "failed",
          detail: `Reason: ${reason ?? "none was given"}\n\nThe amount and any fee are back in your wallet.`,
        };

  const subject = `Your withdrawal of ${amount} ${asset} ${ending.verb}`;
  return {
    subject,
    text: `${subject}.\n\nNetwork: ${network}\nAddress: ${address}\n${ending.detail}`,
  };
}

const SETTLEMENTS = [
  {
    table: "deposits",
    isSettled: "status = 'completed'",
    describe: describeDeposit,
  },
  {
    table: "withdrawals",
    isSettled: "status IN ('completed', 'failed')",
    describe: describeWithdrawal,
  },
];

/** A row is marked in the transaction that queues its mail, so a crash neither loses nor repeats one. */
const mailPage = ({ db, notifyUser }, { table, isSettled, describe }) =>
  db.transaction(async (tx) => {
    const rows = await tx.rows(
      `WITH due AS (
         SELECT * FROM ${table} WHERE ${isSettled} AND NOT is_mailed ORDER BY id LIMIT $1 FOR UPDATE SKIP LOCKED
       ),
       marked AS (UPDATE ${table} SET is_mailed = true WHERE id IN (SELECT id FROM due))
       SELECT * FROM due ORDER BY id`,
      [PAGE_SIZE],
    );

    // A deposit to a house account has no user.
    for (const row of rows.filter(({ userId }) => userId))
      await notifyUser(
        {
          userId: row.userId,
          topic: "funds",
          ...describe({ ...row, amount: formatUnits(row.amount) }),
        },
        tx,
      );

    return rows.length;
  });

async function mailSettlements(context) {
  for (const settlement of SETTLEMENTS) {
    const count = await mailPage(context, settlement);
    if (count === PAGE_SIZE) context.jobs.runNow(SETTLEMENT_MAIL_JOB);
  }
}

/** Tells users that a deposit has arrived, and how a withdrawal ended. */
export const settlementMailJob = (context) => ({
  name: SETTLEMENT_MAIL_JOB,
  everyMs: 5 * SECOND_MS,
  besideEngine: true,
  run: () => mailSettlements(context),
});
