const PAGE_SIZE = 5000;

const NOUNS = {
  staking: "staking reward",
  trade_rebate: "trade rebate",
  referral_rebate: "referral rebate",
};

// One statement marks the rewards and queues their mail, so a crash neither loses nor repeats one.
const MAIL_PAGE = `
  WITH marked AS (
    UPDATE rewards SET is_mailed = true
    WHERE id = ANY(ARRAY(
      SELECT id FROM rewards WHERE status = 'paid' AND NOT is_mailed ORDER BY id LIMIT $1 FOR UPDATE SKIP LOCKED
    ))
    RETURNING *
  ),
  queued AS (
    INSERT INTO mail_outbox (recipient, subject, body, bulk, due_at)
    SELECT email, format('Your %s for %s', $2::jsonb ->> kind, to_char(date, 'YYYY-MM-DD')),
      format('%s %s is now in your main subaccount.', trim_scale(amount), asset), true, $3
    FROM marked JOIN users ON users.id = user_id
    WHERE notifications @> '{"rewards": {"mail": true}}'
  )
  SELECT count(*) FROM marked`;

export async function mailPaidRewards({ db, clock }) {
  let page;

  do {
    page = await db.row(MAIL_PAGE, [PAGE_SIZE, NOUNS, new Date(clock.now())]);
  } while (page.count === PAGE_SIZE);
}
