import { desc, eq, sql } from 'drizzle-orm';
import type { LiveQuery, Orm } from '../../db/database';
import { passages } from '../../db/schema/passages';
import type { CoreServices } from '../create-core-services';

const DEFAULT_SPEED_KN = 5;

export type Passage = typeof passages.$inferSelect;
export type PassageChanges = Partial<Omit<Passage, 'id' | 'updatedAtMs'>>;

export interface PassageSummary extends Pick<Passage, 'id' | 'name'> {
  readonly waypointCount: number;
}

export interface PassageRepository {
  /** Most recently changed first. */
  queryPassages(): LiveQuery<PassageSummary[]>;
  queryPassage(passageId: string): LiveQuery<Passage | null>;
  /** Returns the id. */
  createPassage(values: Pick<Passage, 'name' | 'waypoints'>): Promise<string>;
  /** computeChanges receives the stored passage inside the transaction, so quick successive edits all count. */
  updatePassage(passageId: string, computeChanges: (passage: Passage) => PassageChanges): Promise<void>;
  /** Saves in the background, for fields that are saved as they are typed. */
  saveDetails(passageId: string, changes: Omit<PassageChanges, 'waypoints'>): void;
  deletePassage(passageId: string): Promise<void>;
}

export async function loadPassage(orm: Orm, passageId: string): Promise<Passage | null> {
  return (await orm.select().from(passages).where(eq(passages.id, passageId)))[0] ?? null;
}

export function createPassageRepository({
  database,
  persistence,
  platform,
}: Pick<CoreServices, 'database' | 'persistence' | 'platform'>): PassageRepository {
  const { clock, device } = platform;
  const writeChanges = (orm: Orm, passageId: string, changes: PassageChanges): PromiseLike<unknown> =>
    orm
      .update(passages)
      .set({ ...changes, updatedAtMs: clock.getTimeMs() })
      .where(eq(passages.id, passageId));
  return {
    saveDetails: (passageId, changes) =>
      persistence.saveState(`passage:${passageId}`, 'passage', (orm) => writeChanges(orm, passageId, changes)),
    queryPassages: () =>
      database.createLiveQuery([passages], (orm) =>
        orm
          .select({
            id: passages.id,
            name: passages.name,
            waypointCount: sql<number>`json_array_length(${passages.waypoints})`,
          })
          .from(passages)
          .orderBy(desc(passages.updatedAtMs)),
      ),
    queryPassage: (passageId) => database.createLiveQuery([passages], (orm) => loadPassage(orm, passageId)),
    async createPassage(values) {
      const row = {
        ...values,
        id: device.createUuid(),
        updatedAtMs: clock.getTimeMs(),
        plannedSpeedKn: DEFAULT_SPEED_KN,
      };
      await database.runTransaction((orm) => orm.insert(passages).values(row));
      return row.id;
    },
    updatePassage: (passageId, computeChanges) =>
      database.runTransaction(async (orm) => {
        const passage = await loadPassage(orm, passageId);
        if (!passage) throw new Error(`no passage has passageId=${passageId}`);
        await writeChanges(orm, passageId, computeChanges(passage));
      }),
    async deletePassage(passageId) {
      await database.runTransaction((orm) => orm.delete(passages).where(eq(passages.id, passageId)));
    },
  };
}
