import { setImmediate as letOthersRun } from "node:timers/promises";
import {
  asciiDigits,
  dateOfBirthProblem,
  DOCUMENT_PHOTOS,
  legalNameProblem,
  MAX_PHOTO_BYTES,
  normalizeName,
  photoProblem,
  Refusal,
} from "@tare/rules";
import PQueue from "p-queue";
import { z } from "zod";
import { input, parseInput } from "../../http/index.js";
import { marksOf, saveMarks, savePhotos } from "../../identity/index.js";
import { loadUser, User } from "../../users/index.js";

// Three photos, each a third larger in base64, and room for the rest of the form.
const MAX_BODY_BYTES = 4 * MAX_PHOTO_BYTES + 1024 * 1024;

/** One at a time, since each holds a database connection while its photos are stored. */
const submissions = new PQueue({ concurrency: 1 });

// Some encoders break base64 into lines.
const photo = input.ruled(photoProblem, (base64) => base64.replace(/\s/g, ""));

/** Each in a turn of its own, since every other caller waits while megabytes are checked. */
async function readPhotos(photos, kinds) {
  if (kinds.includes("back") && !photos.back)
    throw new Refusal("invalid_request", { case: "back_photo" }, "photos.back");

  const checked = [];
  for (const kind of kinds) {
    await letOthersRun();

    const schema = z.object({ photos: z.object({ [kind]: photo }) });
    const base64 = parseInput(schema, { photos }).photos[kind];
    checked.push({ kind, image: Buffer.from(base64, "base64") });
  }
  return checked;
}

async function submitIdentity(context, { caller: { userId }, body, commit }) {
  const { clock, vault } = context;
  const { documentType, photos: sent, ...person } = body;
  const photos = await readPhotos(sent, DOCUMENT_PHOTOS[documentType]);
  const marks = await marksOf(vault, { ...person, photos });

  return commit(async (tx) => {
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

    await saveMarks(tx, { ...submission, userId }, marks);
    await savePhotos(tx, vault, { ...submission, userId }, photos);
    return loadUser(context, userId, tx);
  });
}

export const kycRoutes = (context) => [
  {
    method: "POST",
    path: "/kyc",
    summary:
      "Send identity details and photos (JPEG or PNG, in base64) for review",
    access: "session",
    rateLimit: "heavy",
    atOnce: "uploads",
    keepsAnswer: true,
    maxBodyBytes: MAX_BODY_BYTES,
    body: z.object({
      legalName: input.ruled(legalNameProblem, normalizeName),
      dateOfBirth: input.ruled(
        (date) => dateOfBirthProblem(date, context.clock.now()),
        (typed) => asciiDigits(typed).trim(),
      ),
      documentType: z.enum(Object.keys(DOCUMENT_PHOTOS)),
      photos: z.object({
        front: z.string(),
        back: z.string().nullish(),
        selfie: z.string(),
      }),
    }),
    response: User,
    handler: (call) => submissions.add(() => submitIdentity(context, call)),
  },
];
