-- Up Migration

ALTER TABLE cursors RENAME TO checkpoints;
