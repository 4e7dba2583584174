import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { editableColumns } from '../columns';

const keyValueColumns = { ...editableColumns, value: text({ mode: 'json' }) };

/** The user's preferences, by key. They move to a new phone with a backup. */
export const userSettings = sqliteTable('user_settings', keyValueColumns);

/** State that belongs to this phone alone, such as running monitors. */
export const deviceSettings = sqliteTable('device_settings', keyValueColumns);
