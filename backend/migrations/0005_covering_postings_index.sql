-- Up Migration

-- Every write sums the postings of a month, from this index alone where their pages have been vacuumed.
CREATE INDEX postings_by_subject ON postings (business_id, ledger, subject_id, date) INCLUDE (division, value);
DROP INDEX postings_business_id_ledger_subject_id_date_idx;

-- By default, a table is vacuumed when it has grown by a fifth, which after ten years takes two years.
ALTER TABLE postings SET (autovacuum_vacuum_insert_scale_factor = 0);
