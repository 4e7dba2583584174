import { decodeGrid } from '../decode-field';
import type { GribGrid } from '../grid/sample-grid';
import type { GribField } from '../message/field';
import type { Task } from '../task';

/** U and V of one step stay cached whatever their size, so that panning does not decode them again. */
const MIN_ENTRY_COUNT = 2;

interface GridCache {
  readonly loadGrid: (field: GribField, task: Task) => Promise<GribGrid>;
  readonly getByteCount: () => number;
}

/** Evicts the least recently used grids. A Map iterates in insertion order. */
export function createGridCache(maxByteCount: number): GridCache {
  const grids = new Map<GribField, GribGrid>();
  let byteCount = 0;
  return {
    getByteCount: () => byteCount,
    loadGrid: async (field, task) => {
      const grid = grids.get(field) ?? (await decodeGrid(field, task));
      if (!grids.delete(field)) byteCount += grid.values.byteLength;
      grids.set(field, grid);
      for (const [oldestField, oldestGrid] of grids) {
        if (byteCount <= maxByteCount || grids.size <= MIN_ENTRY_COUNT) break;
        grids.delete(oldestField);
        byteCount -= oldestGrid.values.byteLength;
      }
      return grid;
    },
  };
}
