import assert from "node:assert/strict";
import { test } from "node:test";
import { createRateLimits } from "../../http/rate-limits.js";
import { serve } from "./serve-route.js";

const HEAVY_LIMIT = 20;

const CASES = [
  {
    owner: "an IPv6 /64",
    spender: "2001:db8:0:1::1",
    same: "2001:DB8::1:ffff:0:0:2",
    other: "2001:db8:0:2::1",
  },
  {
    owner: "an IPv4 address, also on an IPv6 socket,",
    spender: "::ffff:192.0.2.1",
    same: "192.0.2.1",
    other: "::ffff:192.0.2.2",
  },
];

for (const { owner, spender, same, other } of CASES) {
  test(`${owner} has one limit to itself`, async () => {
    const { spend } = createRateLimits({ config: {}, clock: Date });
    for (let count = 0; count < HEAVY_LIMIT; count += 1)
      await spend("heavy", spender);

    await assert.rejects(spend("heavy", same), { code: "rate_limited" });
    await assert.doesNotReject(spend("heavy", other));
  });
}

test("every answer states its limit in headers that a browser may read", async (t) => {
  const origin = "https://bots.example.com";
  const { send } = await serve(
    t,
    { rateLimit: "heavy" },
    { CORS_ORIGINS: [origin] },
  );
  const standings = [];

  for (let count = 0; count <= HEAVY_LIMIT; count += 1) {
    const { status, headers } = await send({ headers: { Origin: origin } });
    const [limit, remaining, reset] = headers
      .get("Access-Control-Expose-Headers")
      .match(/RateLimit-\w+/g)
      .map((name) => Number(headers.get(name)));

    assert.ok(reset >= 1 && reset <= 60);
    standings.push([status, limit, remaining]);
  }

  assert.deepEqual(standings[0], [200, 20, 19]);
  assert.deepEqual(standings.slice(-2), [
    [200, 20, 0],
    [429, 20, 0],
  ]);
});
