import { isValidPosition } from '@skipper/geo';
import * as v from 'valibot';
import { decodeTrack } from '../location/track-codec';
import { POSITION_SCHEMAS, TIME_SCHEMA } from './backup-format';

const EXTREME_TYPE_SCHEMA = v.picklist(['high', 'low']);
const PORT_DIFFERENCES_SCHEMA = v.record(v.string(), v.number());

export const PASSAGE_SCHEMA = v.object({
  waypoints: v.array(v.object({ id: v.string(), name: v.string(), ...POSITION_SCHEMAS })),
});

export const TIDE_ALMANAC_SCHEMA = v.object({
  extremes: v.array(v.object({ timestampMs: TIME_SCHEMA, heightM: v.number(), type: EXTREME_TYPE_SCHEMA })),
  secondaryPort: v.nullish(v.object({ high: PORT_DIFFERENCES_SCHEMA, low: PORT_DIFFERENCES_SCHEMA })),
});

export const TIDE_GATE_SCHEMA = v.object({
  sourceReference: v.object({ kind: v.picklist(['station', 'almanac']), id: v.string() }),
  condition: v.variant('kind', [
    v.object({ kind: v.literal('depth'), ...v.entriesFromList(['chartedDepthM', 'draftM', 'marginM'], v.number()) }),
    v.object({
      kind: v.literal('bridge'),
      ...v.entriesFromList(['bridgeHeightM', 'referenceLevelM', 'airDraftM', 'marginM'], v.number()),
    }),
    v.object({
      kind: v.literal('rule'),
      extremeType: EXTREME_TYPE_SCHEMA,
      ...v.entriesFromList(['startOffsetMin', 'endOffsetMin'], v.number()),
    }),
  ]),
});

export const TRACK_SCHEMA = v.pipe(
  v.string(),
  v.check((text) =>
    decodeTrack(text).every(
      (point) => isValidPosition(point) && Number.isFinite(point.accuracyM) && v.is(TIME_SCHEMA, point.timestampMs),
    ),
  ),
);
