import type { Knex } from 'knex';

export async function createRemovedReceiverTable(database: Knex): Promise<void> {
  await database.raw(`
    CREATE TABLE removed_receivers (
      session_id uuid NOT NULL REFERENCES remote_sessions ON DELETE CASCADE,
      phone_id uuid NOT NULL REFERENCES phones ON DELETE CASCADE,
      PRIMARY KEY (session_id, phone_id)
    );
    CREATE INDEX ON removed_receivers (phone_id);
  `);
}
