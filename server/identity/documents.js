import { groupBy } from "../group-by.js";
import { rest } from "../spare-time.js";

/** An order's commit waits for all that is before it in PostgreSQL's log. */
const PIECE_BYTES = 256 * 1024;

export async function savePhotos(tx, vault, { id, userId }, photos) {
  for (const { kind, image } of photos) {
    for (let piece = 0; piece * PIECE_BYTES < image.length; piece += 1) {
      const bytes = image.subarray(
        piece * PIECE_BYTES,
        (piece + 1) * PIECE_BYTES,
      );

      await tx.query(
        "INSERT INTO kyc_photos (submission_id, kind, piece, image) VALUES ($1, $2, $3, $4)",
        [id, kind, piece, vault.encrypt(bytes, userId)],
      );
      await rest();
    }
  }
}

/** A submission's `{ legalName, dateOfBirth, photos }`, where a photo is `{ kind, image }`. */
export async function openDocuments({ db, vault }, submissionId) {
  const { userId, person } = await db.row(
    "SELECT user_id, person FROM kyc_submissions WHERE id = $1",
    [submissionId],
  );
  const stored = await db.rows(
    "SELECT kind, image FROM kyc_photos WHERE submission_id = $1 ORDER BY kind, piece",
    [submissionId],
  );

  const photos = [...groupBy(stored, ({ kind }) => kind)].map(
    ([kind, pieces]) => ({
      kind,
      image: Buffer.concat(
        pieces.map(({ image }) => vault.decrypt(image, userId)),
      ),
    }),
  );
  return { ...JSON.parse(vault.decrypt(person, userId)), photos };
}
