import assert from "node:assert/strict";
import { test } from "node:test";
import { IDENTITY } from "../../support/index.js";
import { assertHas } from "../../support/trading.js";
import { listed } from "../../wallet/support.js";
import { applicant, context, db, operator } from "./scene.js";

test("the same person or photo on two accounts is flagged, also in documents that were stored unmarked", async () => {
  const first = await applicant("Inês Maria Sá", { front: "shared" });
  const namesake = await applicant("SA INES");
  const copier = await applicant("Rui Lopes", { front: "shared" });
  await applicant("Inês Maria Sá", { dateOfBirth: "1981-02-03" });

  const flags = async () => {
    const { duplicates, allCompared } = await operator.get(
      `/admin/kyc/${first.id}`,
    );
    return [
      allCompared,
      Object.fromEntries(
        duplicates.map((other) => [
          other.userId,
          [other.samePerson, other.samePhoto],
        ]),
      ),
    ];
  };
  const expected = [
    true,
    { [namesake.id]: [true, false], [copier.id]: [false, true] },
  ];
  assert.deepEqual(await flags(), expected);
  assert.deepEqual(
    (await listed(operator, "/admin/kyc", "samePerson", "samePhoto")).slice(-4),
    [
      [true, true],
      [true, false],
      [false, true],
      [false, false],
    ],
  );

  await db.query(
    "DELETE FROM identity_marks; UPDATE marking_progress SET key_mark = NULL, below_id = 100",
  );
  assert.deepEqual(await flags(), [false, {}]);
  await context.jobs.runNow("mark-identities");
  assert.deepEqual(await flags(), expected);
});

test("documents that were replaced are not decided unseen", async () => {
  const user = await applicant("Eva Nagy");
  const { id: submissionId } = await operator.post(
    `/admin/kyc/${user.id}/reject`,
    { reason: "Blurred" },
  );
  await user.post("/kyc", IDENTITY);

  assertHas(
    await operator.refused.post(`/admin/kyc/${user.id}/approve`, {
      submissionId,
    }),
    { code: "kyc_replaced" },
  );
  assertHas(
    await operator.refused.post(`/admin/kyc/${user.id}/revoke`, {
      reason: "No",
    }),
    { code: "kyc_not_approved" },
  );
});
