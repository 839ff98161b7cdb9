-- Up Migration

-- Times are epoch milliseconds on the relay's clock.

CREATE TABLE purchases (
  id text COLLATE "C" PRIMARY KEY,
  purchased_at bigint NOT NULL,
  signed_at bigint NOT NULL,
  expires_at bigint,
  is_revoked boolean NOT NULL
);

-- Every alert updates a row here. The spare room in each page keeps that out of the indexes.
CREATE TABLE devices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  credential_digest text COLLATE "C" NOT NULL UNIQUE,
  version bigint NOT NULL DEFAULT 0,
  month text NOT NULL,
  metered_count integer NOT NULL DEFAULT 0,
  unmetered_count bigint NOT NULL DEFAULT 0,
  held_until bigint NOT NULL DEFAULT 0,
  last_alert_id bigint NOT NULL DEFAULT 0,
  pro_status text NOT NULL DEFAULT 'none',
  pro_expires_at bigint,
  -- Set while the device holds one of the purchase's slots.
  purchase_id text COLLATE "C" REFERENCES purchases,
  -- The relay instance that accepted the device's latest socket.
  instance_id text,
  last_seen_at bigint NOT NULL
) WITH (fillfactor = 50);

CREATE INDEX ON devices (purchase_id) WHERE purchase_id IS NOT NULL;

CREATE TABLE handles (
  digest text COLLATE "C" PRIMARY KEY,
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  handle_id text NOT NULL
);

CREATE INDEX ON handles (device_id);

-- The tables below have no foreign keys, which would cost a query per row. They are written under
-- the lock on the device's row, and their rows expire.

CREATE TABLE alerts (
  device_id bigint NOT NULL,
  id bigint NOT NULL,
  accepted_at bigint NOT NULL,
  -- 0 unless the alert is held.
  release_at bigint NOT NULL,
  is_event boolean NOT NULL,
  handle_id text NOT NULL,
  suite text NOT NULL,
  ciphertext text NOT NULL,
  PRIMARY KEY (device_id, id)
);

-- Ciphertext does not compress, and the largest one fits in a page.
ALTER TABLE alerts ALTER COLUMN ciphertext SET STORAGE PLAIN;

CREATE TABLE collapse_windows (
  device_id bigint NOT NULL,
  collapse_id text COLLATE "C" NOT NULL,
  expires_at bigint NOT NULL,
  is_held boolean NOT NULL,
  PRIMARY KEY (device_id, collapse_id)
);

CREATE TABLE flap_budgets (
  device_id bigint NOT NULL,
  key text COLLATE "C" NOT NULL,
  full_at bigint NOT NULL,
  month text COLLATE "C" NOT NULL,
  spent_count integer NOT NULL,
  PRIMARY KEY (device_id, key)
);

-- Down Migration

DROP TABLE flap_budgets, collapse_windows, alerts, handles, devices, purchases;
