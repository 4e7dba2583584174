import type { ClearanceLimit } from '@skipper/tides';
import type { FormattedQuantity, UnitFormatter } from '../../format/unit-formatter';

type Term = readonly [name: string, valueM: number];

const trimZero = ({ value }: FormattedQuantity): string => value.replace(/0$/, '');

function formatSum(units: UnitFormatter, terms: readonly Term[]): string {
  const result = units.formatLength(
    terms.reduce((sumM, [, valueM]) => sumM + valueM, 0),
    { fractionDigits: 2 },
  );
  const termTexts = terms
    .filter(([name, valueM]) => name !== 'allowance' || valueM !== 0)
    .map(
      ([name, valueM]) =>
        `${valueM < 0 ? '−' : '+'} ${trimZero(units.formatLength(Math.abs(valueM), { fractionDigits: 2 }))} ${name}`,
    );
  // Non-breaking spaces keep each term on one line.
  return [...termTexts, `= ${trimZero(result)} ${result.unit}`]
    .map((text) => text.replace(/ /g, '\u00a0'))
    .join(' ')
    .replace(/^\+?(−?)\s/, '$1');
}

const getDepthName = (chartedDepthM: number): string => (chartedDepthM < 0 ? 'drying' : 'depth');

/** '3.0 depth + 0.5 tide − 0.5 allowance − 2.0 draft = 1.0 m' */
export function formatClearanceWorking(
  units: UnitFormatter,
  limit: ClearanceLimit,
  tideHeightM: number,
  allowanceM: number,
): string {
  const terms: Term[] =
    limit.kind === 'depth'
      ? [
          [getDepthName(limit.chartedDepthM), limit.chartedDepthM],
          ['tide', tideHeightM],
          ['allowance', -allowanceM],
          ['draft', -limit.draftM],
        ]
      : [
          ['bridge', limit.bridgeHeightM],
          ['level', limit.referenceLevelM],
          ['tide', -tideHeightM],
          ['allowance', -allowanceM],
          ['air draft', -limit.airDraftM],
        ];
  return formatSum(units, terms);
}

/** 'Tide needed: 1.8 draft + 0.5 clearance + 4.2 drying = 6.5 m' */
export function formatLimitWorking(units: UnitFormatter, limit: ClearanceLimit, allowanceM: number): string {
  const terms: Term[] =
    limit.kind === 'depth'
      ? [
          ['draft', limit.draftM],
          ['clearance', limit.marginM],
          [getDepthName(limit.chartedDepthM), -limit.chartedDepthM],
          ['allowance', allowanceM],
        ]
      : [
          ['bridge', limit.bridgeHeightM],
          ['level', limit.referenceLevelM],
          ['air draft', -limit.airDraftM],
          ['clearance', -limit.marginM],
          ['allowance', -allowanceM],
        ];

  return `${limit.kind === 'depth' ? 'Tide needed' : 'Highest tide'}: ${formatSum(units, terms)}`;
}
