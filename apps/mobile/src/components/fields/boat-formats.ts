import type { UnitFormatter } from '../../format/unit-formatter';
import { createLengthFormat, type NumberFormat } from '../../ui/fields/number-formats';

const LENGTH_RULES = {
  boatLength: { minimumM: 1, maximumM: 200, step: 'medium', hasInches: true },
  beam: { minimumM: 0.3, maximumM: 50, hasInches: true },
  draft: { minimumM: 0.05, maximumM: 20, hasInches: true },
  airDraft: { minimumM: 0.1, maximumM: 120, step: 'medium', hasInches: true },
  bowHeight: { maximumM: 20 },
  rode: { minimumM: 1, maximumM: 1000, step: 'coarse', maximumFractionDigits: 1 },
  depth: { minimumM: 0.1, maximumM: 200, step: 'medium' },
} as const;

/** The input rules of the lengths that several tools ask for. */
export function createBoatFormat(units: UnitFormatter, kind: keyof typeof LENGTH_RULES): NumberFormat {
  return createLengthFormat(units, LENGTH_RULES[kind]);
}
