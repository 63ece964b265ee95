import assert from "node:assert/strict";
import { test } from "node:test";
import { createRateLimits } from "../../http/rate-limits.js";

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
