import { once } from "node:events";
import net from "node:net";
import { waitFor } from "../../support/index.js";

/** PostgreSQL's ReadyForQuery outside a transaction: what was sent is committed. */
const COMMITTED = "Z\0\0\0\x05I";

/**
 * A TCP proxy on loopback in front of a test's own PostgreSQL.
 *
 * `hold(moment, pattern)` waits for a statement that matches, and silences its connection: "before" the statement
 * reaches PostgreSQL, or "after" it is committed. It gives `{ statement, cut() }`.
 */
export async function startLink(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const databasePort = url.port;
  let trap = null;

  function relay(client) {
    const database = net.connect({
      host: "127.0.0.1",
      port: databasePort,
      noDelay: true,
    });
    let sprung = null;
    // A large one comes in several pieces.
    let statement = "";

    function cut() {
      client.destroy();
      database.destroy();
    }
    for (const end of [client, database]) end.on("error", cut);
    client.on("end", () => database.end());
    database.on("end", () => client.end());

    client.on("data", (bytes) => {
      statement += bytes;
      if (!sprung && trap?.pattern.test(statement)) {
        sprung = Object.assign(trap, { statement, cut });
        trap = null;
      }

      if (sprung?.moment === "before") sprung.isHeld = true;
      else database.write(bytes);
    });

    database.on("data", (bytes) => {
      statement = "";
      if (!sprung) client.write(bytes);
      else if (bytes.includes(COMMITTED)) sprung.isHeld = true;
    });
  }

  const proxy = net.createServer({ noDelay: true }, relay);
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  t.after(() => proxy.close());
  url.port = proxy.address().port;

  return {
    url: url.href,

    hold(moment, pattern) {
      const set = { moment, pattern, isHeld: false };
      trap = set;

      return waitFor(() => set.isHeld && set, `a statement like ${pattern}`);
    },
  };
}
