-- Up Migration

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL,
  divisions text[] NOT NULL CHECK (divisions <@ '{quarry,crusher,enterprise}'),
  time_zone text NOT NULL,
  telegram_chat_id text,
  default_rates jsonb NOT NULL,
  onboarding_dismissed boolean NOT NULL,
  owner_uid uuid NOT NULL,
  created_at timestamptz NOT NULL,
  version bigint NOT NULL,
  -- The highest version of any record of the business. It changes only under this row's lock.
  last_version bigint NOT NULL DEFAULT 0,
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE DOMAIN division AS text CHECK (VALUE IN ('quarry', 'crusher', 'enterprise'));

CREATE TABLE members (
  uid uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL CHECK (name <> ''),
  login text NOT NULL CONSTRAINT members_login_key UNIQUE,
  role text NOT NULL CHECK (role IN ('owner', 'staff')),
  permissions jsonb NOT NULL,
  division_id division,
  active boolean NOT NULL CHECK (active OR role = 'staff'),
  has_temporary_password boolean NOT NULL,
  version bigint NOT NULL,
  -- The member's phone reports these two. They are neither versioned nor logged.
  last_synced_at timestamptz,
  pending_period_ids text[] NOT NULL DEFAULT '{}',
  UNIQUE (business_id, uid)
);

-- Deferred, because a business and its owner refer to each other.
ALTER TABLE businesses
  ADD FOREIGN KEY (id, owner_uid) REFERENCES members (business_id, uid) DEFERRABLE INITIALLY DEFERRED;

-- Separate from members, so that no query for a member can return a hash.
CREATE TABLE credentials (
  uid uuid PRIMARY KEY REFERENCES members,
  password_hash text NOT NULL,
  -- A token is valid only while it carries this value.
  token_stamp uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE TABLE password_attempts (
  -- SHA-256 of the login and the client's address.
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_attempts (expires_at);
