import type { Position } from '@skipper/geo';
import type { HarmonicConstants } from '../harmonics/year-series';

/** Plain JSON. A subordinate station carries the harmonic constants of its reference station. */
export interface Station extends Position, HarmonicConstants {
  readonly id: string;
  readonly name: string;
  /** Region and country, such as "England, United Kingdom". */
  readonly area: string;
  readonly timeZone: string;
  /** The data licence requires showing this text unchanged. */
  readonly attribution: string;
  /** The words of name and area, as createSearchText returns them. */
  readonly searchText: string;
}

export type TideOffsets = readonly [
  highTimeMin: number,
  lowTimeMin: number,
  highHeight: number,
  lowHeight: number,
  heightType: 'ratio' | 'fixed',
];

export interface TideStation extends Station {
  /** Abbreviation of the chart datum, such as "MLLW". */
  readonly datum: string;
  /** The constants and the datum are derived from gauge records, not published by a hydrographic office. */
  readonly isEstimated: boolean;
  /** null for a harmonic station. */
  readonly offsets: TideOffsets | null;
}

export type CurrentOffsets = readonly [
  slackBeforeFloodMin: number,
  floodTimeMin: number,
  slackBeforeEbbMin: number,
  ebbTimeMin: number,
  floodSpeedRatio: number,
  ebbSpeedRatio: number,
];

export interface CurrentStation extends Station {
  /** The true direction toward which the stream sets. */
  readonly floodDirectionDeg: number | null;
  readonly ebbDirectionDeg: number | null;
  /** null for a harmonic station. */
  readonly offsets: CurrentOffsets | null;
}
