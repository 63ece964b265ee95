-- A photo is stored in pieces, each encrypted by itself, so that no commit waits while megabytes reach the log.
-- One from before is its own only piece.
ALTER TABLE kyc_photos
  ADD COLUMN piece smallint NOT NULL DEFAULT 0,
  DROP CONSTRAINT kyc_photos_pkey,
  ADD PRIMARY KEY (submission_id, kind, piece),
  ALTER COLUMN image SET STORAGE EXTERNAL; -- what is encrypted does not compress
