import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as endOfTurn } from "node:timers/promises";
import { createPacer } from "../../spare-time.js";

test("bulk jobs take turns, a piece in a turn of the event loop, also on a thread that is never idle", async () => {
  const awaitSpareTime = createPacer();
  const nameByTurn = new Map();
  let pieceCount = 0;
  let turn = 0;

  async function work(name, pieces) {
    for (let piece = 0; piece < pieces; piece += 1) {
      await awaitSpareTime();
      nameByTurn.set(turn, name);
      pieceCount += 1;
    }
  }

  work("a", 4);
  work("b", 2);
  for (; pieceCount < 6; turn += 1) await endOfTurn();

  assert.equal([...nameByTurn.values()].join(""), "ababaa");
});
