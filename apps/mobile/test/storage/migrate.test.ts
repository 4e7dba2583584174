import { expect, test } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate';
import { createMemorySqlDriver } from '../support/test-phone';

const FIRST_MIGRATION = [
  'CREATE TABLE parent (id INTEGER PRIMARY KEY)',
  'CREATE TABLE child (parent_id INTEGER REFERENCES parent (id) ON DELETE CASCADE)',
  'INSERT INTO parent VALUES (1)',
  'INSERT INTO child VALUES (1)',
];
const TABLE_REBUILD = [
  'CREATE TABLE rebuilt (id INTEGER PRIMARY KEY)',
  'INSERT INTO rebuilt SELECT id FROM parent',
  'DROP TABLE parent',
  'ALTER TABLE rebuilt RENAME TO parent',
];

test.each([
  { name: 'a table rebuild', migrations: [FIRST_MIGRATION, TABLE_REBUILD], outcome: 'migrated', version: 2 },
  {
    name: 'a failing statement',
    migrations: [FIRST_MIGRATION, ['DELETE FROM child', 'INVALID']],
    outcome: 'syntax',
    version: 1,
  },
  {
    name: 'a broken reference',
    migrations: [FIRST_MIGRATION, ['DELETE FROM parent']],
    outcome: 'foreign keys',
    version: 1,
  },
  { name: 'an older app', migrations: [], outcome: 'user_version must be at most 0', version: 1 },
])('$name keeps every row', async ({ migrations, outcome, version }) => {
  const driver = createMemorySqlDriver();
  await migrateDatabase(driver, [FIRST_MIGRATION]);
  expect(await migrateDatabase(driver, migrations).then(() => 'migrated', String)).toContain(outcome);
  expect(await driver.executeStatement('SELECT * FROM parent, child, pragma_user_version', [])).toEqual([
    [1, 1, version],
  ]);
});
