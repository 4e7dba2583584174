import type { GridGeometry } from '../grid/geometry';
import type { PackedData } from '../packing/packed-data';
import type { ParameterMatch } from './parameters';

/** The header of one parameter at one time. Its values stay packed until decodeField. */
export interface GribField extends ParameterMatch {
  /** WMO number of the originating centre. */
  readonly centre: number;
  /** The centre's identifier of the generating model. */
  readonly processId: number;
  readonly referenceTimeMs: number;
  /** For an accumulation, mean or maximum, the end of its interval. */
  readonly validTimeMs: number;
  /** Start of the interval of an accumulation, mean or maximum; null when the message states none. */
  readonly intervalStartMs: number | null;
  readonly geometry: GridGeometry;
  readonly packedData: PackedData;
}

/** Parses one field's header. Returns null for an unused parameter or level. */
export type FieldParser = () => GribField | null;

/** State shared by the messages of one file. */
export type GeometryCache = Map<string, GridGeometry>;

/** No supported grid template is longer; the rest of a section lists vertical coordinates. */
const MAX_GRID_TEMPLATE_LENGTH = 84;

export function getCachedGeometry(
  cache: GeometryCache,
  section: Uint8Array,
  parseGeometry: (section: Uint8Array) => GridGeometry,
): GridGeometry {
  const key: string = Reflect.apply(String.fromCharCode, null, section.subarray(0, MAX_GRID_TEMPLATE_LENGTH));
  const geometry = cache.get(key) ?? parseGeometry(section);
  cache.set(key, geometry);
  return geometry;
}
