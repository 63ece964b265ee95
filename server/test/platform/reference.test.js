import assert from "node:assert/strict";
import { test } from "node:test";
import { serve } from "./serve-route.js";

test("the reference takes every file from this server, and may reach no other", async (t) => {
  const { url } = await serve(t, {});
  const page = await fetch(`${url}/docs`);
  const links = (await page.text()).match(/(?<=(src|href)=")(?!data:)[^"]+/g);

  assert.match(
    page.headers.get("Content-Security-Policy"),
    /^default-src 'self';/,
  );
  assert.equal(links.length, 5);

  for (const link of links) {
    assert.match(link, /^\/\w/);
    assert.equal((await fetch(url + link, { method: "HEAD" })).status, 200);
  }
});
