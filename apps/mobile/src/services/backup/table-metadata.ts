import { getTableColumns, getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';
import { MEDIA_NAME_PATTERN } from '../media/media-paths';
import { POSITION_SCHEMAS, TIME_SCHEMA } from './backup-format';

const SCHEMAS_BY_DATA_TYPE: Readonly<Record<string, v.GenericSchema>> = {
  boolean: v.boolean(),
  json: v.unknown(),
  number: v.pipe(v.number(), v.finite()),
  string: v.string(),
};

const SCHEMAS_BY_COLUMN_KEY: Readonly<Record<string, v.GenericSchema>> = {
  ...POSITION_SCHEMAS,
  mediaName: v.pipe(v.string(), v.regex(MEDIA_NAME_PATTERN)),
};

/** The schema of each column's values in a backup, by the column's key. */
export function createColumnSchemas(table: SQLiteTable): Map<string, v.GenericSchema> {
  const entries = Object.entries(getTableColumns(table)).map(([key, { dataType, enumValues, notNull }]) => {
    const typeSchema = dataType === 'number' && key.endsWith('Ms') ? TIME_SCHEMA : SCHEMAS_BY_DATA_TYPE[dataType];
    if (!typeSchema)
      throw new TypeError(`column ${key} must have a JSON representation, received dataType=${dataType}`);
    const schema = enumValues?.length ? v.picklist(enumValues) : (SCHEMAS_BY_COLUMN_KEY[key] ?? typeSchema);
    return [key, notNull ? schema : v.nullable(schema)] as const;
  });
  return new Map(entries);
}

export function getPrimaryKeyColumns(table: SQLiteTable): SQLiteColumn[] {
  const { columns, primaryKeys } = getTableConfig(table);
  return primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
}

/** The column of table that refers to parentTable, with its key. */
export function getParentColumn(table: SQLiteTable, parentTable: SQLiteTable): [key: string, column: SQLiteColumn] {
  const reference = getTableConfig(table)
    .foreignKeys.map((foreignKey) => foreignKey.reference())
    .find(({ foreignTable }) => foreignTable === parentTable);
  const entry = Object.entries(getTableColumns(table)).find(
    ([, column]) => column.name === reference?.columns[0]?.name,
  );
  if (!entry)
    throw new TypeError(`table ${getTableName(table)} must have a foreign key to ${getTableName(parentTable)}`);
  return entry;
}

function computeDepth(table: SQLiteTable): number {
  const parentTables = getTableConfig(table).foreignKeys.map((foreignKey) => foreignKey.reference().foreignTable);
  return Math.max(0, ...parentTables.filter((parent) => parent !== table).map((parent) => computeDepth(parent) + 1));
}

/** Orders items so that each table follows the tables that it refers to. */
export function sortParentsFirst<Item extends { readonly table: SQLiteTable }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => computeDepth(left.table) - computeDepth(right.table));
}
