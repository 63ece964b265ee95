// Runs the fake server where a debug build looks for it, with its switches at a prompt.

import repl from "node:repl";
import { SECOND_MS } from "@tare/rules";
import { CODE, PASSWORD, USERS } from "./fixtures/account.js";
import { startFakeServer } from "./index.js";

const server = await startFakeServer({
  port: Number(process.env.PORT ?? 4000),
});
const ticking = setInterval(server.tick, SECOND_MS);

console.log(`Fake server at ${server.url}
Sign in as ${USERS[0].email} with "${PASSWORD}". Every code is ${CODE}.
Try: delay("POST /orders", 20000), loseReply("POST /orders"), restore("POST /orders"),
     refuse("GET /me", { status: 503, code: "busy", reason: "Try again." }),
     closeSockets(), openSockets(), endSessions()`);

const prompt = repl.start({ ignoreUndefined: true });
Object.assign(prompt.context, server);

prompt.on("exit", () => {
  clearInterval(ticking);
  server.stop();
});
