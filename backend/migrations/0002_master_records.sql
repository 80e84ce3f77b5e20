-- Up Migration

-- Phones choose record ids, so an id is unique only within its business.

CREATE TABLE customers (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  phone_number text,
  note text,
  opening_debt_hundredths bigint NOT NULL,
  active boolean NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (id, business_id),
  UNIQUE (business_id, version)
);

CREATE TABLE workers (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  division_id division,
  pay_basis text NOT NULL CHECK (pay_basis IN ('monthly', 'daily', 'trip', 'tonne')),
  rate_hundredths bigint NOT NULL CHECK (rate_hundredths > 0),
  rate_history jsonb NOT NULL CHECK (jsonb_array_length(rate_history) > 0),
  opening_unpaid_hundredths bigint NOT NULL,
  active boolean NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (id, business_id),
  UNIQUE (business_id, version)
);

CREATE TABLE products (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  unit text NOT NULL CHECK (unit IN ('t', 'm3', 'bag')),
  bag_kg_thousandths integer CHECK (bag_kg_thousandths > 0),
  density_thousandths integer CHECK (density_thousandths > 0),
  min_price_hundredths bigint CHECK (min_price_hundredths > 0),
  max_price_hundredths bigint CHECK (max_price_hundredths > 0),
  division_ids text[] NOT NULL CHECK (division_ids <@ '{quarry,crusher,enterprise}'),
  tracks_stock boolean NOT NULL,
  active boolean NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (id, business_id),
  UNIQUE (business_id, version)
);

CREATE TABLE accounts (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  type text NOT NULL CHECK (type IN ('cash', 'bank')),
  opening_balance_hundredths bigint NOT NULL,
  active boolean NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (id, business_id),
  UNIQUE (business_id, version)
);

CREATE TABLE loans (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL,
  lender text NOT NULL CHECK (lender <> ''),
  principal_hundredths bigint NOT NULL CHECK (principal_hundredths > 0),
  rate_pct_hundredths integer NOT NULL CHECK (rate_pct_hundredths >= 0),
  start_date date NOT NULL,
  active boolean NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (id, business_id),
  UNIQUE (business_id, version)
);
