-- Up Migration

-- A period without a row is open.
CREATE TABLE periods (
  business_id uuid NOT NULL REFERENCES businesses,
  id text COLLATE "C" NOT NULL CHECK (id = division || '_' || month),
  division division NOT NULL,
  month text COLLATE "C" NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'checked', 'closed')),
  closed_by uuid CHECK ((closed_by IS NOT NULL) = (status = 'closed')),
  closed_at timestamptz CHECK ((closed_at IS NOT NULL) = (status = 'closed')),
  version bigint NOT NULL,
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, version),
  FOREIGN KEY (business_id, closed_by) REFERENCES members (business_id, uid)
);

CREATE TABLE log_items (
  business_id uuid NOT NULL,
  -- The version that the change gave to its record.
  version bigint NOT NULL,
  uid uuid NOT NULL,
  at timestamptz NOT NULL,
  entity text NOT NULL,
  entity_id text COLLATE "C" NOT NULL,
  action text NOT NULL CHECK (action IN ('create', 'update', 'delete')),
  before jsonb CHECK ((before IS NULL) = (action = 'create')),
  after jsonb NOT NULL,
  has_conflict boolean NOT NULL,
  has_password_change boolean NOT NULL,
  reason text,
  idempotency_key text,
  PRIMARY KEY (business_id, version),
  FOREIGN KEY (business_id, uid) REFERENCES members (business_id, uid)
);
CREATE INDEX ON log_items (entity_id, business_id, version);
CREATE INDEX ON log_items (uid, version);
-- Most items are entry creations, which a backward scan of the primary key finds at once.
CREATE INDEX ON log_items (business_id, entity, version) WHERE entity <> 'entry';
CREATE INDEX ON log_items (business_id, action, version) WHERE action <> 'create';

CREATE FUNCTION refuse_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'log_items is append-only: % is not allowed', TG_OP;
END
$$;

CREATE TRIGGER log_items_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON log_items
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_log_change();
