/** Raise this when the tables, the stored JSON or the posting rules change. The replica is then rebuilt. */
export const SCHEMA_VERSION = 5;

// `record` is the JSON that screens show: the server's record with the queued changes applied.
// `sync_state` and `server_record` are NULL unless the record has a queued change.
const RECORD_COLUMNS = `
  deleted INTEGER NOT NULL,
  sync_state TEXT,
  server_record TEXT,
  record TEXT NOT NULL`;

// Lists are ordered by (date, created_order, entry_key).
const POSTING_COLUMNS = `
  entry_key INTEGER NOT NULL,
  ledger TEXT NOT NULL,
  subject_id TEXT NOT NULL,
  division TEXT NOT NULL,
  date TEXT NOT NULL,
  created_order INTEGER NOT NULL,
  value INTEGER NOT NULL,
  PRIMARY KEY (entry_key, ledger, subject_id)`;

export const SCHEMA_SQL = `
  CREATE TABLE replica_state (id INTEGER PRIMARY KEY CHECK (id = 1), state TEXT NOT NULL);
  CREATE TABLE members (uid TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE periods (id TEXT PRIMARY KEY, status TEXT NOT NULL, record TEXT NOT NULL);

  CREATE TABLE master_records (id TEXT PRIMARY KEY, entity TEXT NOT NULL, name TEXT NOT NULL, ${RECORD_COLUMNS});
  CREATE INDEX master_records_by_entity ON master_records (entity);

  CREATE TABLE entries (
    entry_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    division TEXT NOT NULL,
    date TEXT NOT NULL,
    created_order INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    ${RECORD_COLUMNS}
  );
  CREATE INDEX entries_by_date ON entries (date, created_order) WHERE deleted = 0;
  CREATE INDEX entries_by_division ON entries (division, date, created_order) WHERE deleted = 0;
  CREATE INDEX entries_by_kind ON entries (kind, division, date, created_order) WHERE deleted = 0;
  -- Search scans this narrow index, and reads only the matching rows of the table.
  CREATE INDEX entries_with_search_text ON entries (date, created_order, entry_key, search_text)
    WHERE deleted = 0 AND search_text <> '';
  CREATE INDEX entries_with_changes ON entries (id) WHERE sync_state IS NOT NULL;

  CREATE TABLE postings (${POSTING_COLUMNS}) WITHOUT ROWID;
  CREATE INDEX postings_by_subject
    ON postings (ledger, subject_id, date, created_order, entry_key, division, value);

  -- What rejected creates would post. They are listed, but are in no total.
  CREATE TABLE rejected_postings (${POSTING_COLUMNS}) WITHOUT ROWID;

  CREATE TABLE monthly_totals (
    subject_id TEXT NOT NULL,
    ledger TEXT NOT NULL,
    month TEXT NOT NULL,
    division TEXT NOT NULL,
    total INTEGER NOT NULL,
    posting_count INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (subject_id, ledger, month, division)
  ) WITHOUT ROWID;
  CREATE INDEX monthly_totals_by_ledger ON monthly_totals (ledger, month, total);

  CREATE TABLE totals (
    ledger TEXT NOT NULL,
    subject_id TEXT NOT NULL,
    total INTEGER NOT NULL,
    PRIMARY KEY (ledger, subject_id)
  ) WITHOUT ROWID;

  -- The date of a debtor's oldest unpaid charge. A missing row means that it has to be calculated.
  CREATE TABLE unpaid_dates (customer_id TEXT PRIMARY KEY, date TEXT) WITHOUT ROWID;

  -- The sums of the entries that this member does not receive.
  CREATE TABLE hidden_totals (
    ledger TEXT NOT NULL,
    subject_id TEXT NOT NULL,
    total INTEGER NOT NULL,
    PRIMARY KEY (ledger, subject_id)
  ) WITHOUT ROWID;
`;
