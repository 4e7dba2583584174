import type { Gate, GateCondition } from '@skipper/tides';
import { eq, sql } from 'drizzle-orm';
import type { LiveQuery } from '../../db/database';
import { tideAlmanacs, tideGates } from '../../db/schema/tides';
import type { BaseServices } from '../create-base-services';
import type { ReadonlyStore } from '../runtime/store';
import type { Vessel } from '../vessels/vessel-service';
import type { TideSourceService } from './tide-source-service';

/** Pass it to findGateSchedule. */
export type SavedGate = typeof tideGates.$inferSelect & Gate;
export type GateValues = Pick<SavedGate, 'name' | 'sourceReference' | 'condition'>;

export interface TideGateService {
  /** By name, each with its source loaded and with the active vessel's dimension where it follows the vessel. */
  readonly gatesQuery: LiveQuery<SavedGate[]>;
  /** Like gatesQuery, but a source that requires the station asset is null. */
  readonly cachedGatesQuery: LiveQuery<SavedGate[]>;
  /** Creates a gate when gateId is absent, and returns its id. */
  saveGate(values: GateValues, gateId?: string): Promise<string>;
  deleteGate(gateId: string): Promise<void>;
}

function applyVessel(condition: GateCondition, vessel: Vessel | null): GateCondition {
  if (condition.kind === 'depth') return { ...condition, draftM: vessel?.draftM ?? condition.draftM };
  if (condition.kind === 'bridge') return { ...condition, airDraftM: vessel?.airDraftM ?? condition.airDraftM };
  return condition;
}

function hasVesselDimension(condition: GateCondition, vessel: Vessel | null): boolean {
  if (condition.kind === 'depth') return condition.draftM === vessel?.draftM;
  return condition.kind === 'bridge' && condition.airDraftM === vessel?.airDraftM;
}

export function createTideGateService(
  dependencies: Pick<BaseServices, 'database' | 'platform' | 'vessels'> & { tideSources: TideSourceService },
): TideGateService {
  const { database, platform, tideSources, vessels } = dependencies;

  async function loadGates(loadSource: TideSourceService['loadSource']): Promise<SavedGate[]> {
    const rows = await database.runQuery((orm) =>
      orm
        .select()
        .from(tideGates)
        .orderBy(sql`${tideGates.name} COLLATE NOCASE`),
    );
    const { activeVessel } = vessels.store.getState();
    return Promise.all(
      rows.map(async (row) => ({
        ...row,
        condition: row.followsVessel ? applyVessel(row.condition, activeVessel) : row.condition,
        source: await loadSource(row.sourceReference),
      })),
    );
  }

  const createGatesQuery = (
    loadSource: TideSourceService['loadSource'],
    stores: readonly ReadonlyStore<unknown>[],
  ): LiveQuery<SavedGate[]> => ({
    loadResult: () => loadGates(loadSource),
    subscribeToChanges(listener) {
      const subscriptions = [
        database.subscribeToTables([tideGates, tideAlmanacs], listener),
        ...stores.map((store) => store.subscribe(listener)),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  });

  return {
    gatesQuery: createGatesQuery(tideSources.loadSource, [vessels.store]),
    cachedGatesQuery: createGatesQuery(
      (reference) => tideSources.loadSource(tideSources.requiresStationAsset(reference) ? null : reference),
      [vessels.store, tideSources.stationCache],
    ),
    async saveGate(values, gateId = platform.device.createUuid()) {
      const followsVessel = hasVesselDimension(values.condition, vessels.store.getState().activeVessel);
      const row = { ...values, followsVessel, id: gateId, updatedAtMs: platform.clock.getTimeMs() };
      await database.runTransaction((orm) =>
        orm.insert(tideGates).values(row).onConflictDoUpdate({ target: tideGates.id, set: row }),
      );
      return gateId;
    },
    async deleteGate(gateId) {
      await database.runTransaction((orm) => orm.delete(tideGates).where(eq(tideGates.id, gateId)));
    },
  };
}
