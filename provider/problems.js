const SHORTEST_SECRET = 6;
const LONGEST_REASON = 300;

/** Gives a function that tells an error without a secret. ccxt's messages quote signed URLs and whole replies. */
export function createExplainer({ tare, venues }) {
  const secrets = venues
    .flatMap(({ keys, ccxt: { url, hostname, ...others } }) =>
      Object.values({ ...others, ...keys }),
    )
    .concat(tare.secret)
    .filter((each) => typeof each === "string")
    .filter((each) => each.length >= SHORTEST_SECRET);

  return ({ message, code }) =>
    secrets
      .reduce((text, each) => text.replaceAll(each, "…"), `${message || code}`)
      .replace(/(?<=:\/\/)[^\s/]*@|\?\S+/g, "")
      .slice(0, LONGEST_REASON);
}

/** What is wrong now, by subject. Only a change is logged. */
export function createProblems(log, level) {
  const reasons = new Map();

  return {
    list: () => [...reasons].map((problem) => problem.join(": ")),

    /** Without a reason, the subject is well. */
    note(subject, reason) {
      if (reasons.get(subject) === reason) return;

      if (reason) {
        reasons.set(subject, reason);
        log[level]({ reason }, subject);
      } else {
        reasons.delete(subject);
        log.info({ problem: subject }, "Resolved");
      }
    },
  };
}
