import {
  dateOfBirthProblem,
  DOCUMENT_PHOTOS,
  legalNameProblem,
  MAX_PHOTO_BYTES,
  normalizeName,
  photoProblem,
  photoType,
  Refusal,
} from "@tare/rules";
import { z } from "zod";
import { input } from "../../http/index.js";
import { loadUser, User } from "../../users/index.js";

// Three photos, each a third larger in base64, and room for the rest of the form.
const MAX_BODY_BYTES = 4 * MAX_PHOTO_BYTES + 1024 * 1024;

// Some encoders break base64 into lines.
const photo = input.ruled(photoProblem, (base64) => base64.replace(/\s/g, ""));

async function submitIdentity(
  { db, clock, vault },
  userId,
  { documentType, photos, ...person },
) {
  const kinds = DOCUMENT_PHOTOS[documentType];
  if (kinds.includes("back") && !photos.back) {
    throw new Refusal("invalid_request", { case: "back_photo" }, "photos.back");
  }

  await db.transaction(async (tx) => {
    const { rowCount } = await tx.query(
      "UPDATE users SET kyc_status = 'pending' WHERE id = $1 AND kyc_status IN ('none', 'rejected')",
      [userId],
    );
    if (rowCount === 0) throw new Refusal("kyc_already_submitted");

    const submission = await tx.row(
      `INSERT INTO kyc_submissions (user_id, document_type, person, status, submitted_at)
       VALUES ($1, $2, $3, 'pending', $4) RETURNING id`,
      [
        userId,
        documentType,
        vault.encrypt(JSON.stringify(person), userId),
        new Date(clock.now()),
      ],
    );

    for (const kind of kinds) {
      const image = vault.encrypt(Buffer.from(photos[kind], "base64"), userId);
      await tx.query(
        "INSERT INTO kyc_photos (submission_id, kind, image) VALUES ($1, $2, $3)",
        [submission.id, kind, image],
      );
    }
  });
}

/** Decrypts a submission, for an operator's review. */
export async function openSubmission({ db, vault }, submissionId) {
  const { userId, person } = await db.row(
    "SELECT user_id, person FROM kyc_submissions WHERE id = $1",
    [submissionId],
  );
  const stored = await db.rows(
    "SELECT kind, image FROM kyc_photos WHERE submission_id = $1 ORDER BY kind",
    [submissionId],
  );

  const photos = stored.map(({ kind, image }) => {
    const base64 = vault.decrypt(image, userId).toString("base64");
    return { kind, type: photoType(base64), base64 };
  });
  return { ...JSON.parse(vault.decrypt(person, userId)), photos };
}

export const kycRoutes = (context) => [
  {
    method: "POST",
    path: "/kyc",
    summary:
      "Send identity details and photos (JPEG or PNG, in base64) for review",
    access: "session",
    rateLimit: "heavy",
    maxBodyBytes: MAX_BODY_BYTES,
    body: z.object({
      legalName: input.ruled(legalNameProblem, normalizeName),
      dateOfBirth: input.ruled((date) =>
        dateOfBirthProblem(date, context.clock.now()),
      ),
      documentType: z.enum(Object.keys(DOCUMENT_PHOTOS)),
      photos: z.object({ front: photo, back: photo.nullish(), selfie: photo }),
    }),
    response: User,
    async handler({ caller: { userId }, body }) {
      await submitIdentity(context, userId, body);
      return loadUser(context, userId);
    },
  },
];
