import {
  computeBearingDeg,
  computeDistanceNm,
  computeRhumbLine,
  DAY_MS,
  formatNumber,
  type Position,
} from '@skipper/geo';
import type { ReactNode } from 'react';
import { PositionPicker } from '../../components/PositionPicker';
import { Screen } from '../../components/screen/Screen';
import { formatBearing } from '../../format/unit-formatter';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useCurrentFix } from '../../hooks/use-current-fix';
import { useRoundedTimeMs } from '../../hooks/use-time';
import { createPositionFormat } from '../../ui/fields/text-formats';
import { getCompleteValues, useField } from '../../ui/fields/use-field';
import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Stack';
import { RouteLayer } from '../../ui/map/RouteLayer';
import type { Viewport } from '../../ui/map/viewport';
import { Readout, ReadoutRow } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';

const loadMagneticModel = (): Promise<typeof import('@skipper/geo/magnetic')> => import('@skipper/geo/magnetic');

function OtherBearings({ from, to }: { from: Position; to: Position }): ReactNode {
  const model = useAsyncValue(loadMagneticModel).value;
  const todayMs = useRoundedTimeMs(DAY_MS);
  const { formatDistance } = useUnits();
  const bearingDeg = computeBearingDeg(from, to);
  const variationDeg = model?.computeVariationDeg(from, todayMs) ?? NaN;
  const hasVariation = model !== undefined && Number.isFinite(variationDeg);
  const magneticDeg =
    hasVariation && bearingDeg !== null ? model.convertTrueToMagneticDeg(bearingDeg, variationDeg) : null;
  const describeLine = (line: { distanceNm: number; bearingDeg: number | null }): string =>
    `${formatDistance(line.distanceNm).text} on ${formatBearing(line.bearingDeg).text}`;
  const rhumbLineText = describeLine(computeRhumbLine(from, to));
  return (
    <>
      <ReadoutRow
        readouts={[
          { label: 'Magnetic', quantity: formatBearing(magneticDeg, 'M') },
          { label: 'Reciprocal', quantity: formatBearing(bearingDeg === null ? null : bearingDeg + 180) },
        ]}
      />
      {rhumbLineText !== describeLine({ distanceNm: computeDistanceNm(from, to), bearingDeg }) && (
        <Caption>{`That is the great circle. Rhumb line: ${rhumbLineText}`}</Caption>
      )}
      {hasVariation && (
        <Caption>{`Variation ${formatNumber(Math.abs(variationDeg), 1)}° ${variationDeg < 0 ? 'W' : 'E'} · ${model.MAGNETIC_MODEL_NAME}`}</Caption>
      )}
      {model?.isMagneticModelExpired(todayMs) && (
        <Caption color="warning">The magnetic model has expired. Check the variation on your chart.</Caption>
      )}
    </>
  );
}

export function BearingDistanceScreen(): ReactNode {
  const units = useUnits();
  const format = createPositionFormat(units);
  const fields = { from: useField(format, { defaultValue: useCurrentFix() }), to: useField(format) };
  const { values, missingName } = getCompleteValues(fields);
  const distanceNm = values && computeDistanceNm(values.from, values.to);
  const renderLayers = (viewport: Viewport): ReactNode => (
    <RouteLayer
      positions={[fields.from.value, fields.to.value].filter((position) => position !== null)}
      viewport={viewport}
    />
  );

  const renderSummary = ({ isCompact }: { isCompact: boolean }): ReactNode => (
    <Card isInstrument>
      <Row justify="space-between" align="flex-end">
        <Readout
          label="Bearing"
          size="medium"
          widthShare={0.42}
          quantity={formatBearing(values && computeBearingDeg(values.from, values.to))}
        />
        <Readout
          label="Distance"
          size="medium"
          color="accent"
          align="right"
          widthShare={0.58}
          quantity={units.formatDistance(distanceNm, { fractionDigits: (distanceNm ?? 0) < 1 ? 2 : 1 })}
        />
      </Row>
      {missingName && <Caption>{`Enter the position to measure ${missingName}.`}</Caption>}
      {values && !isCompact && <OtherBearings {...values} />}
    </Card>
  );

  return (
    <Screen title="Bearing & Distance" renderSummary={renderSummary}>
      <PositionPicker
        label="From"
        {...(fields.from.value && !fields.from.isEdited && { hint: 'Following the boat' })}
        field={fields.from}
        nearbyPosition={fields.to.value}
        renderLayers={renderLayers}
      />
      <PositionPicker label="To" field={fields.to} nearbyPosition={fields.from.value} renderLayers={renderLayers} />
    </Screen>
  );
}
