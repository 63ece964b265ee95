import { isDeepStrictEqual } from "node:util";
import { follow } from "./following/index.js";
import { send } from "./sending/index.js";

/** Gives whether there are more blocks to read at once. */
async function work(pass) {
  try {
    const head = await follow(pass);
    if (head) await send(pass, head);

    return !head;
  } catch (error) {
    pass.problems.add(error.message);
    return false;
  }
}

/** The problems are stored, so that any copy of the bridge can tell them. They are logged when they change. */
async function noteProblems({ db, network, log, problems }) {
  const { earlier } = await db.row(
    `UPDATE evm_bridge.networks SET problems = $2, passed_at = now() WHERE network = $1
     RETURNING (SELECT problems FROM evm_bridge.networks WHERE network = $1) AS earlier`,
    [network.name, [...problems]],
  );

  if (problems.size > 0 && !isDeepStrictEqual(new Set(earlier), problems))
    log.warn({ problems: [...problems] }, "Held up");
}

/**
 * Reads a network's next blocks and sends what is due, unless another copy is doing so. A pass starts from the tables
 * alone, so any copy can make the next one. Gives whether that should be now.
 */
export const runPass = ({ db, log }, network) =>
  db.tryTurn(network.name, async (session) => {
    const pass = {
      db: session,
      network,
      log: log.child({ network: network.name }),
      problems: new Set(),
    };

    const isBehind = await work(pass);
    await noteProblems(pass);
    return isBehind;
  });
