import { normalizeSearchText } from '@skipper/geo';
import { range, sum } from 'd3-array';
import { sql, type SQL } from 'drizzle-orm';
import type { Orm } from '../../db/database';
import { logEntries } from '../../db/schema/logbook';

const MAXIMUM_QUERY_LENGTH = 200;
const TRIGRAM_LENGTH = 3;
/** A word of one or two characters that is more frequent than this is found sooner by reading the latest entries. */
const MAXIMUM_PREFIX_MATCH_COUNT = 5000;
/** Normalized text has no upper case. */
const ABSENT_TRIGRAM = 'XXX';
const INSERT_NEW_ROW = 'insert into log_search (rowid, search_text) values (new.rowid, new.search_text);';
const DELETE_OLD_ROW =
  "insert into log_search (log_search, rowid, search_text) values ('delete', old.rowid, old.search_text);";
const TRIGGERS = {
  log_search_insert: `after insert on log_entries begin ${INSERT_NEW_ROW} end`,
  log_search_delete: `after delete on log_entries begin ${DELETE_OLD_ROW} end`,
  log_search_update: `after update of search_text on log_entries begin ${DELETE_OLD_ROW} ${INSERT_NEW_ROW} end`,
};

/**
 * Builds the FTS5 trigram index of logEntries.searchText unless it is complete. It is derived data, and no part of
 * the migrations: one that rebuilds log_entries drops the triggers, and the index is then rebuilt here.
 */
export async function ensureSearchIndex(orm: Orm): Promise<void> {
  const triggerNames = Object.keys(TRIGGERS);
  const rows = await orm.values(sql`select name from sqlite_master where name in ${triggerNames}`);
  if (rows.length === triggerNames.length) return;
  // The triggers come last, so an interrupted build is repeated.
  const statements = [
    `create virtual table if not exists log_search using fts5(
      search_text, content = 'log_entries', tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0)`,
    'create virtual table if not exists log_search_terms using fts5vocab(log_search, row)',
    "insert into log_search (log_search) values ('rebuild')",
    ...Object.entries(TRIGGERS).map(([name, definition]) => `create trigger if not exists ${name} ${definition}`),
  ];
  for (const statement of statements) await orm.run(sql.raw(statement));
}

function listTrigrams(word: string): string[] {
  const characters = [...word];
  return range(characters.length - TRIGRAM_LENGTH + 1).map((index) =>
    characters.slice(index, index + TRIGRAM_LENGTH).join(''),
  );
}

const escapeTerm = (term: string): string => `"${term.replace(/"/g, '""')}"`;

/** The value of logEntries.searchText. Its padding makes every character the start of a trigram. */
export function computeSearchText({ title, text, transcript }: Partial<typeof logEntries.$inferSelect>): string {
  return `${normalizeSearchText([title, text, transcript].filter(Boolean).join('\n'))}\n\n`;
}

/** An FTS5 expression that every entry with word matches, or null when the index would not narrow the search. */
async function createMatchExpression(orm: Orm, word: string): Promise<string | null> {
  const trigrams = listTrigrams(word);
  if (trigrams.length > 0) return trigrams.map(escapeTerm).join(' AND ');
  const terms = await orm.values<[term: string, entryCount: number]>(
    sql`select term, doc from log_search_terms where term >= ${word} and term <= ${`${word}\u{10ffff}`}`,
  );
  if (sum(terms, ([, entryCount]) => entryCount) > MAXIMUM_PREFIX_MATCH_COUNT) return null;
  return `(${terms.map(([term]) => escapeTerm(term)).join(' OR ') || escapeTerm(ABSENT_TRIGRAM)})`;
}

/** The conditions under which an entry contains every word of query. */
export async function createSearchConditions(orm: Orm, query: string): Promise<SQL[]> {
  const words = normalizeSearchText(query.slice(0, MAXIMUM_QUERY_LENGTH))
    .split(/[\s\0]+/)
    .filter(Boolean);
  if (words.length === 0) return [];
  await ensureSearchIndex(orm);
  const conditions = words.map((word) => sql`instr(${logEntries.searchText}, ${word})`);
  const expressions: (string | null)[] = [];
  for (const word of words) expressions.push(await createMatchExpression(orm, word));
  const expression = expressions.filter(Boolean).join(' AND ');
  // The unary plus keeps SQLite on the time index, where it stops at the limit without reading every match.
  return expression
    ? [sql`+${logEntries}.rowid in (select rowid from log_search(${expression}))`, ...conditions]
    : conditions;
}
