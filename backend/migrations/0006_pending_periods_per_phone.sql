-- Up Migration

-- The periods in which a phone has unsent entries. One member can be signed in on several phones.
CREATE TABLE pending_periods (
  uid uuid NOT NULL REFERENCES members,
  -- The nil UUID stands for a phone that did not identify itself.
  installation_id uuid NOT NULL,
  period_ids text[] NOT NULL,
  -- The member's token stamp at the time of the report.
  token_stamp uuid NOT NULL,
  PRIMARY KEY (uid, installation_id)
);

INSERT INTO pending_periods
SELECT uid, '00000000-0000-0000-0000-000000000000', pending_period_ids, token_stamp
FROM members JOIN credentials USING (uid)
WHERE pending_period_ids <> '{}';

ALTER TABLE members DROP COLUMN pending_period_ids;
