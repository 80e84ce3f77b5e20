-- Up Migration

CREATE TABLE entries (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  division division NOT NULL,
  -- The kinds and the fields that each one uses are defined in packages/domain.
  kind text NOT NULL,
  date date NOT NULL,
  product_id uuid,
  qty_thousandths bigint,
  unit text CHECK (unit IN ('t', 'm3', 'bag')),
  stock_unit text CHECK (stock_unit IN ('t', 'm3')),
  bag_kg_thousandths integer CHECK (bag_kg_thousandths > 0),
  density_thousandths integer CHECK (density_thousandths > 0),
  bags bigint,
  tonnes_thousandths bigint,
  trips integer CHECK (trips >= 0),
  price_hundredths bigint CHECK (price_hundredths > 0),
  price_override boolean NOT NULL DEFAULT false,
  amount_hundredths bigint NOT NULL DEFAULT 0 CHECK (amount_hundredths >= 0),
  account_id uuid,
  to_account_id uuid,
  customer_id uuid,
  worker_ids uuid[] NOT NULL DEFAULT '{}',
  loan_id uuid,
  input_product_id uuid,
  input_qty_thousandths bigint CHECK (input_qty_thousandths > 0),
  expense_category text,
  vehicle_plate text,
  reason text,
  note text,
  negative_stock boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  version bigint NOT NULL CHECK (version > 0),
  PRIMARY KEY (id, business_id),
  FOREIGN KEY (business_id, product_id) REFERENCES products (business_id, id),
  FOREIGN KEY (business_id, input_product_id) REFERENCES products (business_id, id),
  FOREIGN KEY (business_id, account_id) REFERENCES accounts (business_id, id),
  FOREIGN KEY (business_id, to_account_id) REFERENCES accounts (business_id, id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers (business_id, id),
  FOREIGN KEY (business_id, loan_id) REFERENCES loans (business_id, id),
  FOREIGN KEY (business_id, created_by) REFERENCES members (business_id, uid)
);
-- The predicate holds for every row. It keeps lookups by id off this index, which the planner would
-- otherwise choose for a business that its statistics do not know yet.
CREATE UNIQUE INDEX ON entries (business_id, version) WHERE version > 0;
CREATE INDEX ON entries (business_id, division, date) WHERE NOT deleted;

-- The next two tables are derived from entries that are not deleted. Their foreign keys to entries are
-- deferred: a sale is saved after its postings, because negative_stock depends on the new totals.

-- Answers whether a master record is in use, and whether in a closed period.
CREATE TABLE entry_references (
  business_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  entity text NOT NULL,
  record_id uuid NOT NULL,
  period_id text COLLATE "C" NOT NULL,
  -- Carries the foreign key that the array entries.worker_ids cannot have.
  worker_id uuid GENERATED ALWAYS AS (CASE WHEN entity = 'worker' THEN record_id END) STORED,
  PRIMARY KEY (entry_id, business_id, entity, record_id),
  FOREIGN KEY (business_id, entry_id) REFERENCES entries (business_id, id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (business_id, worker_id) REFERENCES workers (business_id, id)
);
CREATE INDEX ON entry_references (record_id, business_id, entity, period_id);

-- Values and totals are integers in their ledger's unit: see LEDGER_UNITS in packages/domain.
CREATE TABLE postings (
  business_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  ledger text COLLATE "C" NOT NULL,
  subject_id text COLLATE "C" NOT NULL,
  division division NOT NULL,
  date date NOT NULL,
  value bigint NOT NULL,
  PRIMARY KEY (entry_id, business_id, ledger, subject_id),
  FOREIGN KEY (business_id, entry_id) REFERENCES entries (business_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON postings (business_id, ledger, subject_id, date);

CREATE TABLE monthly_totals (
  business_id uuid NOT NULL REFERENCES businesses,
  ledger text COLLATE "C" NOT NULL,
  subject_id text COLLATE "C" NOT NULL,
  division division NOT NULL,
  month text COLLATE "C" NOT NULL,
  total bigint NOT NULL,
  -- Every write sums a subject's months by division, from this index alone and without sorting.
  PRIMARY KEY (business_id, ledger, subject_id, division, month) INCLUDE (total)
);
CREATE INDEX ON monthly_totals (month, business_id, ledger);

CREATE TABLE all_time_totals (
  business_id uuid NOT NULL REFERENCES businesses,
  ledger text COLLATE "C" NOT NULL,
  subject_id text COLLATE "C" NOT NULL,
  division division NOT NULL,
  total bigint NOT NULL,
  PRIMARY KEY (business_id, ledger, subject_id, division)
);
