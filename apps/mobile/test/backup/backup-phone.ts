import { getTableName } from 'drizzle-orm';
import { expect } from 'vitest';
import { BACKUP_TABLES } from '../../src/services/backup/backup-tables';

export const TABLE_NAMES = BACKUP_TABLES.map(({ table }) => getTableName(table));

export async function createBackup(phone) {
  await phone.services.backup.createBackup();
  expect(phone.services.backup.store.getState().result).toEqual({ type: 'backed-up' });
  return new Uint8Array(await phone.sharedFiles.at(-1).arrayBuffer());
}

export async function restoreBackup(phone, bytes) {
  const { backup } = phone.services;
  phone.filesToPick.splice(0, Infinity, new File([bytes], 'backup.zip'));
  await backup.restoreFromFile();
  return backup.store.getState().result;
}

export async function readTables({ simulator }) {
  return Object.fromEntries(
    await Promise.all(
      TABLE_NAMES.map(async (name) => [name, await simulator.executeSql(`select * from ${name} order by 1, 2`)]),
    ),
  );
}
