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

interface ParentReference {
  readonly parentTable: SQLiteTable;
  /** The column that holds the parent's id, and its key. */
  readonly column: SQLiteColumn;
  readonly key: string;
}

export function listParentReferences(table: SQLiteTable): ParentReference[] {
  return getTableConfig(table).foreignKeys.flatMap((foreignKey) => {
    const { columns, foreignTable } = foreignKey.reference();
    return Object.entries(getTableColumns(table))
      .filter(([, column]) => column.name === columns[0]?.name)
      .map(([key, column]) => ({ parentTable: foreignTable, column, key }));
  });
}

export function getParentReference(table: SQLiteTable, parentTable: SQLiteTable): ParentReference {
  const reference = listParentReferences(table).find((candidate) => candidate.parentTable === parentTable);
  if (!reference)
    throw new TypeError(`table ${getTableName(table)} must have a foreign key to ${getTableName(parentTable)}`);
  return reference;
}

function computeDepth(table: SQLiteTable): number {
  const parentTables = listParentReferences(table).map(({ parentTable }) => parentTable);
  return Math.max(0, ...parentTables.filter((parent) => parent !== table).map((parent) => computeDepth(parent) + 1));
}

/** Orders items so that each table follows the tables that it refers to. */
export function sortParentsFirst<Item extends { readonly table: SQLiteTable }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => computeDepth(left.table) - computeDepth(right.table));
}
