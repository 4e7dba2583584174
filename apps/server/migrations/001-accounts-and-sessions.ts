import type { Knex } from 'knex';

export async function createAccountAndSessionTables(database: Knex): Promise<void> {
  await database.raw(`
    CREATE TABLE accounts (
      uid uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text UNIQUE
    );

    -- One row for each bearer token.
    CREATE TABLE phones (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      token_hash bytea NOT NULL UNIQUE
    );
    CREATE INDEX ON phones (uid);

    CREATE TABLE devices (
      phone_id uuid PRIMARY KEY REFERENCES phones ON DELETE CASCADE,
      device_token text NOT NULL UNIQUE,
      platform text NOT NULL,
      length_unit text NOT NULL,
      allows_critical_alerts boolean NOT NULL
    );

    CREATE TABLE sign_in_codes (
      phone_id uuid PRIMARY KEY REFERENCES phones ON DELETE CASCADE,
      code_hash bytea NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE rate_limits (
      key_hash bytea PRIMARY KEY,
      phone_id uuid REFERENCES phones ON DELETE CASCADE,
      request_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON rate_limits (phone_id);

    CREATE TABLE purchases (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      store text NOT NULL,
      store_purchase_id text NOT NULL,
      is_active boolean NOT NULL,
      is_replaced boolean NOT NULL DEFAULT false,
      expires_at timestamptz,
      next_check_at timestamptz,
      UNIQUE (store, store_purchase_id)
    );
    CREATE INDEX ON purchases (next_check_at);

    CREATE TABLE entitlements (
      purchase_id uuid NOT NULL REFERENCES purchases ON DELETE CASCADE,
      uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      activation_index bigserial,
      PRIMARY KEY (purchase_id, uid)
    );
    CREATE INDEX ON entitlements (uid);

    -- A fix changes no indexed column, and fillfactor leaves room in the page, so its update is heap-only.
    CREATE TABLE remote_sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      code text NOT NULL UNIQUE,
      owner_phone_id uuid NOT NULL REFERENCES phones ON DELETE CASCADE,
      watch_id text,
      vessel_name text,
      remember_receivers boolean NOT NULL,
      state text NOT NULL,
      report jsonb NOT NULL,
      alarms jsonb NOT NULL DEFAULT '[]',
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      stale_at timestamptz,
      end_reason text
    ) WITH (fillfactor = 70);
    CREATE INDEX ON remote_sessions (owner_phone_id);

    CREATE TABLE receivers (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      session_id uuid NOT NULL REFERENCES remote_sessions ON DELETE CASCADE,
      phone_id uuid NOT NULL REFERENCES phones ON DELETE CASCADE,
      name text,
      joined_at timestamptz NOT NULL,
      last_seen_at timestamptz NOT NULL,
      UNIQUE (session_id, phone_id)
    );
    CREATE INDEX ON receivers (phone_id);

    CREATE TABLE alerts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      session_id uuid NOT NULL REFERENCES remote_sessions ON DELETE CASCADE,
      type text NOT NULL,
      alarm_id text,
      distance_m double precision,
      raised_at timestamptz NOT NULL,
      UNIQUE (session_id, type, alarm_id)
    );

    CREATE TABLE alert_deliveries (
      alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
      receiver_id uuid NOT NULL REFERENCES receivers ON DELETE CASCADE,
      repeat_count integer NOT NULL DEFAULT 0,
      enqueued_at timestamptz NOT NULL,
      is_acknowledged boolean NOT NULL DEFAULT false,
      PRIMARY KEY (alert_id, receiver_id)
    );
    CREATE INDEX ON alert_deliveries (receiver_id);

    -- At most one row. A gap in checked_at reveals a server outage.
    CREATE TABLE stale_check_state (
      id boolean PRIMARY KEY DEFAULT true CHECK (id),
      checked_at timestamptz NOT NULL,
      recovered_at timestamptz
    );
  `);
}
