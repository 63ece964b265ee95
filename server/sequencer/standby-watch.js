// How processes know of standbys: each says so every second, in a row that the others read.

import { SECOND_MS } from "@tare/rules";

const ANNOUNCE = `UPDATE standby_watch SET present_at = now(), warm_at = CASE WHEN $1 THEN now() ELSE warm_at END`;

// A minute covers a restart of the database.
const LOOK = `SELECT present_at > since AS is_any_present, warm_at > since AS is_any_warm
  FROM standby_watch, LATERAL (SELECT now() - interval '1 minute' AS since) AS lately`;

export function createStandbyWatch({ db }, isWarm) {
  let isAnyPresent = false;
  let isStandingBy = false;
  let round = null;
  let timer;

  async function look() {
    const seen = await db.row(LOOK);
    isAnyPresent = seen.isAnyPresent;

    return seen;
  }

  // If this process takes over, another standby must miss none of its first batches.
  function announce() {
    isAnyPresent = true;

    return db.query(ANNOUNCE, [isWarm()]);
  }

  // A database that fails here fails the engine or the standby too, and they report it.
  function startRound() {
    round ??= (isStandingBy ? announce() : look())
      .catch(() => {})
      .finally(() => (round = null));
  }

  return {
    look,
    isAnyPresent: () => isAnyPresent,

    join() {
      if (isStandingBy) return;

      isStandingBy = true;
      startRound();
    },

    leave() {
      isStandingBy = false;
    },

    start() {
      timer = setInterval(startRound, SECOND_MS);
    },
    stop: () => clearInterval(timer),
  };
}
