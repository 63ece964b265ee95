import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, test } from "node:test";
import { DAY_MS, MAX_PHOTO_BYTES } from "@tare/rules";
import { assertHas } from "../support/assertions.js";
import {
  IDENTITY,
  inParallel,
  PASSWORD,
  PHOTO,
  startExchange,
} from "../support/index.js";

const exchange = await startExchange({
  env: { IDENTITY_RETENTION_DAYS: "30" },
});
after(() => exchange.stop());

const { operator } = exchange;
const jpegOf = (bytes) =>
  Buffer.alloc(bytes, "ffd8ff", "hex").toString("base64");

async function standingOf(user) {
  const { kycStatus, kycRejectionReason } = await user.get("/me");
  return [kycStatus, kycRejectionReason];
}

test("a rejected user reads the reason, tries again and is approved", async () => {
  const ana = await exchange.createUser();
  await ana.post("/kyc", IDENTITY);
  assert.deepEqual(await standingOf(ana), ["pending", null]);

  await operator.post(`/admin/kyc/${ana.email}/reject`, {
    reason: "The photo is blurred.",
  });
  assert.deepEqual(await standingOf(ana), [
    "rejected",
    "The photo is blurred.",
  ]);
  assert.match(
    (await exchange.mailTo(ana.email))[0].text,
    /^The photo is blurred\./,
  );

  await ana.post("/kyc", IDENTITY);
  assert.deepEqual(await standingOf(ana), ["pending", null]);

  assert.equal(
    (await operator.post(`/admin/kyc/${ana.id}/approve`)).reviewedBy,
    "tester",
  );
  assert.deepEqual(await standingOf(ana), ["approved", null]);
  assert.equal(
    (await ana.refused.post("/kyc", IDENTITY)).code,
    "kyc_already_submitted",
  );
});

test("of parallel submissions, and of parallel reviews, one counts", async () => {
  const ana = await exchange.createUser();

  assert.deepEqual(
    await inParallel(5, () => ana.request("POST", "/kyc", IDENTITY)),
    { 200: 1, "422 kyc_already_submitted": 4 },
  );
  assert.deepEqual(
    await inParallel(5, () =>
      operator.request("POST", `/admin/kyc/${ana.id}/approve`),
    ),
    {
      200: 1,
      "422 kyc_already_reviewed": 4,
    },
  );
});

test("a wrong field is named, and nothing is submitted", async () => {
  const ana = await exchange.createUser();
  const withFront = (front) => ({ photos: { front, selfie: PHOTO } });
  const cases = [
    [{ legalName: "  " }, "legalName", "Enter a name."],
    [
      { dateOfBirth: "2015-01-01" },
      "dateOfBirth",
      "You must be at least 18 years old.",
    ],
    [
      { documentType: "id_card" },
      "photos.back",
      "Add a photo of the back of the document.",
    ],
    [
      withFront(btoa("%PDF-1.7")),
      "photos.front",
      "A photo must be a JPEG or PNG image.",
    ],
    [
      withFront(jpegOf(MAX_PHOTO_BYTES + 3)),
      "photos.front",
      "A photo can be at most 4 MB.",
    ],
  ];

  for (const [form, field, reason] of cases) {
    assertHas(await ana.refused.post("/kyc", { ...IDENTITY, ...form }), {
      status: 400,
      code: "invalid_request",
      field,
      reason,
    });
  }
  assert.deepEqual(await standingOf(ana), ["none", null]);
});

test("three photos of the largest size are stored encrypted and in pieces, and an operator reads them back", async () => {
  const ana = await exchange.createUser();
  const photo =
    jpegOf(30) + randomBytes(MAX_PHOTO_BYTES - 30).toString("base64");
  await ana.post("/kyc", {
    ...IDENTITY,
    documentType: "id_card",
    photos: { front: photo, back: photo, selfie: photo },
  });

  const opened = await operator.get(`/admin/kyc/${ana.id}`);
  assert.deepEqual(
    [opened.legalName, opened.dateOfBirth],
    [IDENTITY.legalName, IDENTITY.dateOfBirth],
  );
  assert.deepEqual(
    opened.photos.map(({ kind, type, base64 }) => [
      kind,
      type,
      base64 === photo,
    ]),
    ["back", "front", "selfie"].map((kind) => [kind, "image/jpeg", true]),
  );

  const { person, image } = await exchange.db.row(
    "SELECT person, image FROM kyc_submissions JOIN kyc_photos ON submission_id = id WHERE id = $1 AND piece = 0",
    [opened.id],
  );
  assert.ok(image.length < MAX_PHOTO_BYTES / 10);
  assert.equal(person.includes(IDENTITY.legalName), false);
  assert.equal(image.includes(Buffer.from(jpegOf(30), "base64")), false);
});

test("a birth date may be in any script's digits", async () => {
  const ana = await exchange.createUser();
  await ana.post("/kyc", { ...IDENTITY, dateOfBirth: "١٩٩٠-٠٥-١٧" });

  assert.equal(
    (await exchange.operator.get(`/admin/kyc/${ana.id}`)).dateOfBirth,
    "1990-05-17",
  );
});

test("a closed account's photos go after the operator's retention time, and nobody else's", async () => {
  const users = [
    await exchange.createUser({ kyc: true }),
    await exchange.createUser({ kyc: true }),
  ];
  await users[0].delete("/me", { password: PASSWORD });

  async function photosAfter(timeMs) {
    exchange.clock.advance(timeMs);
    await exchange.context.jobs.runNow("prune-photos");

    const opened = await Promise.all(
      users.map(({ id }) => exchange.operator.get(`/admin/kyc/${id}`)),
    );
    return opened.map(({ photos }) => photos.length);
  }
  assert.deepEqual(await photosAfter(30 * DAY_MS - 1), [2, 2]);
  assert.deepEqual(await photosAfter(1), [0, 2]);
});
