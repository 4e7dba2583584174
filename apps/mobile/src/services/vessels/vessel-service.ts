import { desc, eq, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import type { DatabaseOperation, Orm } from '../../db/database';
import { vessels } from '../../db/schema/vessels';
import type { CoreServices } from '../create-core-services';
import type { ReadonlyStore } from '../runtime/store';

export type Vessel = typeof vessels.$inferSelect;
export type VesselValues = Omit<Vessel, 'id' | 'updatedAtMs' | 'isActive'>;

interface VesselState {
  readonly vessels: readonly Vessel[];
  readonly activeVessel: Vessel | null;
}

/** While any vessel exists, exactly one is active. */
export interface VesselService {
  readonly store: ReadonlyStore<VesselState>;
  /** Creates a vessel when vesselId is absent. */
  saveVessel(values: VesselValues, vesselId?: string): Promise<void>;
  activateVessel(vesselId: string): Promise<void>;
  deleteVessel(vesselId: string): Promise<void>;
}

const selectVessels: DatabaseOperation<Vessel[]> = (orm) =>
  orm
    .select()
    .from(vessels)
    .orderBy(sql`${vessels.name} COLLATE NOCASE`);

async function setActiveVessel(orm: Orm, preferredId: string | null): Promise<void> {
  const [vessel] = await orm
    .select({ id: vessels.id })
    .from(vessels)
    .orderBy(desc(sql`${vessels.id} IS ${preferredId}`), desc(vessels.isActive), desc(vessels.updatedAtMs))
    .limit(1);
  if (vessel) await orm.update(vessels).set({ isActive: eq(vessels.id, vessel.id) });
}

export function createVesselService(
  dependencies: Pick<CoreServices, 'database' | 'persistence' | 'platform'>,
): VesselService {
  const { database, persistence, platform } = dependencies;
  const store = createStore<VesselState>(() => ({ vessels: [], activeVessel: null }));

  function setVessels(rows: Vessel[]): void {
    store.setState({ vessels: rows, activeVessel: rows.find((vessel) => vessel.isActive) ?? null });
  }

  async function changeVessels(change: DatabaseOperation | null, activeId: string | null = null): Promise<void> {
    const rows = await database.runTransaction(async (orm) => {
      await change?.(orm);
      await setActiveVessel(orm, activeId);
      return selectVessels(orm);
    });
    setVessels(rows);
  }

  const loadVessels = (): void => persistence.loadState('vessels', selectVessels, setVessels);
  database.subscribeToTables([vessels], loadVessels);
  loadVessels();
  return {
    store,
    saveVessel(values, vesselId = platform.device.createUuid()) {
      const changes = { ...values, updatedAtMs: platform.clock.getTimeMs() };
      return changeVessels((orm) =>
        orm
          .insert(vessels)
          .values({ ...changes, id: vesselId, isActive: false })
          .onConflictDoUpdate({ target: vessels.id, set: changes }),
      );
    },
    activateVessel: (vesselId) => changeVessels(null, vesselId),
    deleteVessel: (vesselId) => changeVessels((orm) => orm.delete(vessels).where(eq(vessels.id, vesselId))),
  };
}
