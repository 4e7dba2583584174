import { validateAlmanac, type Almanac } from '@skipper/tides';
import { desc, eq } from 'drizzle-orm';
import type { LiveQuery } from '../../db/database';
import { tideAlmanacs } from '../../db/schema/tides';
import type { CoreServices } from '../create-core-services';

export type SavedAlmanac = typeof tideAlmanacs.$inferSelect;

export interface AlmanacRepository {
  /** The most recently edited first. */
  readonly almanacsQuery: LiveQuery<SavedAlmanac[]>;
  findAlmanac(almanacId: string): Promise<SavedAlmanac | undefined>;
  /** Creates an almanac when almanacId is absent, and returns its id. Rejects with InputError for impossible entries. */
  saveAlmanac(almanac: Almanac, almanacId?: string): Promise<string>;
  deleteAlmanac(almanacId: string): Promise<void>;
}

export function createAlmanacRepository({
  database,
  platform,
}: Pick<CoreServices, 'database' | 'platform'>): AlmanacRepository {
  return {
    almanacsQuery: database.createLiveQuery([tideAlmanacs], (orm) =>
      orm.select().from(tideAlmanacs).orderBy(desc(tideAlmanacs.updatedAtMs)),
    ),
    findAlmanac: (almanacId) =>
      database.runQuery((orm) => orm.select().from(tideAlmanacs).where(eq(tideAlmanacs.id, almanacId)).get()),
    async saveAlmanac(almanac, almanacId = platform.device.createUuid()) {
      validateAlmanac(almanac);
      const row = { ...almanac, id: almanacId, updatedAtMs: platform.clock.getTimeMs() };
      await database.runTransaction((orm) =>
        orm.insert(tideAlmanacs).values(row).onConflictDoUpdate({ target: tideAlmanacs.id, set: row }),
      );
      return almanacId;
    },
    async deleteAlmanac(almanacId) {
      await database.runTransaction((orm) => orm.delete(tideAlmanacs).where(eq(tideAlmanacs.id, almanacId)));
    },
  };
}
