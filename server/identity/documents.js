/** A submission's `{ legalName, dateOfBirth, photos }`, where a photo is `{ kind, image }`. */
export async function openDocuments({ db, vault }, submissionId) {
  const { userId, person } = await db.row(
    "SELECT user_id, person FROM kyc_submissions WHERE id = $1",
    [submissionId],
  );
  const stored = await db.rows(
    "SELECT kind, image FROM kyc_photos WHERE submission_id = $1 ORDER BY kind",
    [submissionId],
  );

  const photos = stored.map(({ kind, image }) => ({
    kind,
    image: vault.decrypt(image, userId),
  }));
  return { ...JSON.parse(vault.decrypt(person, userId)), photos };
}
