import { computeScopeRatio } from '@skipper/anchor';
import { KNOTS_PER_SPEED_UNIT, METERS_PER_LENGTH_UNIT, type TimeRange } from '@skipper/geo';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { convertCurveToPoints } from '../../components/tides/curve-points';
import { formatClearance } from '../../components/tides/tide-text';
import { useTimeZone } from '../../hooks/use-time';
import type { AnchorOutlook, WindPoint } from '../../services/planning/anchor-outlook';
import type { ChartPanel, ChartPoint, ChartScales } from '../../ui/charts/chart-types';
import { TimeChart } from '../../ui/charts/TimeChart';
import { formatTransform } from '../../ui/drawing/geometry';
import { useTheme } from '../../ui/theme/theme';
import { formatScope, type Advice, type OutlookFormatter } from './outlook-advice';

const PANEL_HEIGHT_DP = 72;
const ARROW_SPACING_DP = 26;

interface PanelInput {
  readonly outlook: AnchorOutlook;
  readonly advice: readonly Advice[];
  readonly formatter: OutlookFormatter;
}

function createTidePanels({ outlook, advice, formatter }: PanelInput): ChartPanel[] {
  const { bowHeightM, curve, highWater, lowWater, marginM, rodeM, targetScopeRatio, tide } = outlook;
  if (!curve || !tide) return [];
  const { formatLength, formatTime } = formatter;
  const { highest, lowest } = tide;
  const metersPerUnit = METERS_PER_LENGTH_UNIT[formatter.preferences.length];
  const hasAdvice = (kind: Advice['kind']): boolean => advice.some((item) => item.kind === kind);
  const mapCurve = (convertHeight: (heightM: number) => number | null): ChartPoint[] =>
    convertCurveToPoints(
      { ...curve, values: curve.values.map((value) => (value === null ? null : convertHeight(value))) },
      1,
    );
  const panels: ChartPanel[] = [
    {
      heightDp: PANEL_HEIGHT_DP,
      title: 'Tide',
      valueText: `Range ${formatLength(highest.heightM - lowest.heightM).text}`,
      series: [{ points: convertCurveToPoints(curve, metersPerUnit) }],
      markers: [highest, lowest].map(({ timestampMs, heightM }) => ({
        timestampMs,
        value: heightM / metersPerUnit,
        label: `${formatLength(heightM).text} ${formatTime(timestampMs)}`,
      })),
    },
  ];
  const clearanceM = lowWater?.clearanceM ?? null;
  if (clearanceM !== null) {
    const afloatColor = hasAdvice('clearance') ? 'warning' : 'ok';
    const color = hasAdvice('aground') ? 'alarm' : afloatColor;
    const label = formatClearance(formatter, clearanceM).text;
    panels.push({
      heightDp: PANEL_HEIGHT_DP,
      title: 'Under keel',
      valueText: `Least ${label} at ${formatTime(lowest.timestampMs)}`,
      valueColor: color,
      series: [{ color, points: mapCurve((heightM) => (clearanceM + heightM - lowest.heightM) / metersPerUnit) }],
      limits: [{ value: marginM / metersPerUnit, label: `Margin ${formatLength(marginM).text}` }],
      markers: [{ timestampMs: lowest.timestampMs, value: clearanceM / metersPerUnit, label }],
    });
  }
  if (highWater?.scopeRatio && rodeM !== null) {
    const color = hasAdvice('rode') ? 'warning' : 'ok';
    const label = formatScope(highWater.scopeRatio);
    const points = mapCurve((heightM) => {
      const depthM = highWater.depthM + heightM - highest.heightM;
      return depthM > (outlook.vessel?.draftM ?? 0) ? computeScopeRatio({ rodeM, depthM, bowHeightM }) : null;
    });
    panels.push({
      heightDp: PANEL_HEIGHT_DP,
      title: 'Scope',
      valueText: `Least ${label} · target ${formatScope(targetScopeRatio)}`,
      valueColor: color,
      series: [{ color, points }],
      limits: [{ value: targetScopeRatio, label: '' }],
      markers: [{ timestampMs: highest.timestampMs, value: highWater.scopeRatio, label }],
    });
  }
  return panels;
}

/** Arrows point downwind. */
function WindArrows({ windPoints, scales }: { windPoints: readonly WindPoint[]; scales: ChartScales }): ReactNode {
  const { colors } = useTheme();
  const hourlyPoints = windPoints.slice(1, -1);
  const stride = Math.ceil((hourlyPoints.length * ARROW_SPACING_DP) / (scales.rightDp - scales.leftDp));
  return hourlyPoints.map(
    ({ timestampMs, sample }, index) =>
      sample &&
      index % stride === 0 && (
        <Path
          key={timestampMs}
          d="M0 7L-5-6L0-3L5-6Z"
          fill={colors.textSecondary}
          transform={formatTransform({ x: scales.scaleTime(timestampMs), y: scales.bottomDp - 9 }, sample.windFromDeg)}
        />
      ),
  );
}

function createWindPanels({ outlook: { wind, windPoints }, advice, formatter }: PanelInput): ChartPanel[] {
  if (!wind) return [];
  const { formatTime, formatWind } = formatter;
  const knotsPerUnit = KNOTS_PER_SPEED_UNIT[formatter.preferences.speed];
  const createPoints = (quantity: 'windSpeedKn' | 'gustKn'): ChartPoint[] =>
    windPoints.map(({ timestampMs, sample }) => {
      const speedKn = sample?.[quantity] ?? null;
      return { timestampMs, value: speedKn === null ? null : speedKn / knotsPerUnit };
    });
  const { gustKn, windSpeedKn, timestampMs } = wind.strongest;
  const peakKn = gustKn ?? windSpeedKn;
  return [
    {
      heightDp: PANEL_HEIGHT_DP + 24,
      title: 'Wind',
      valueText: `${formatWind(windSpeedKn)}${gustKn === null ? '' : `, gusts ${formatWind(gustKn)}`} at ${formatTime(timestampMs)}`,
      valueColor: advice.some(({ kind }) => kind === 'gust') ? 'warning' : 'text',
      includedValues: [0],
      series: [
        { points: createPoints('windSpeedKn') },
        { points: createPoints('gustKn'), color: 'warning', style: 'dotted' },
      ],
      markers: [{ timestampMs, value: peakKn / knotsPerUnit, label: formatWind(peakKn), color: 'warning' }],
      renderUnderlay: (scales) => <WindArrows windPoints={windPoints} scales={scales} />,
    },
  ];
}

export function OutlookChart({
  nightIntervals,
  ...input
}: PanelInput & { nightIntervals: readonly TimeRange[] }): ReactNode {
  const timeZone = useTimeZone();
  const { range } = input.outlook;
  const panels = [...createTidePanels(input), ...createWindPanels(input)];
  if (panels.length === 0) return null;
  return (
    <TimeChart
      {...range}
      label={panels.map(({ title, valueText }) => `${title}: ${valueText}`).join('. ')}
      timeZone={timeZone}
      nowMs={range.startMs}
      nightIntervals={nightIntervals}
      panels={panels}
    />
  );
}
