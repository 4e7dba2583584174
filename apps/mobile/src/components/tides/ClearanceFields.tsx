import { METERS_PER_LENGTH_UNIT, parseChartedDepthM } from '@skipper/geo';
import type { ClearanceLimit } from '@skipper/tides';
import type { ReactNode } from 'react';
import { useActiveVessel } from '../../hooks/use-active-vessel';
import { createLengthFormat } from '../../ui/fields/number-formats';
import { NumberField, type NumberFieldState } from '../../ui/fields/NumberField';
import { getCompleteValues, useField } from '../../ui/fields/use-field';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { createBoatFormat } from '../fields/boat-formats';
import { createLevelFormat, describeMissingField } from './tide-formats';

const DEFAULT_MARGIN_M = { m: 0.5, ft: 2 * METERS_PER_LENGTH_UNIT.ft } as const;
const FIELD_NAMES = {
  chartedDepthM: 'charted depth',
  draftM: 'draft',
  bridgeHeightM: 'bridge height',
  referenceLevelM: 'high-water level',
  airDraftM: 'air draft',
};

export interface ClearanceForm {
  readonly kind: ClearanceLimit['kind'];
  readonly marginLabel: string;
  readonly fields: Readonly<Record<keyof typeof FIELD_NAMES | 'marginM', NumberFieldState>>;
  /** null while a field is empty or invalid, and missingText then names it. */
  readonly limit: ClearanceLimit | null;
  readonly missingText: string | null;
}

/** The fields follow savedLimit, and then the active vessel, until they are edited. */
export function useClearanceForm(
  kind: ClearanceLimit['kind'],
  marginLabel: string,
  savedLimit?: ClearanceLimit,
): ClearanceForm {
  const units = useUnits();
  const vessel = useActiveVessel();
  const savedDepth = savedLimit?.kind === 'depth' ? savedLimit : null;
  const savedBridge = savedLimit?.kind === 'bridge' ? savedLimit : null;
  const chartedDepthFormat = createLengthFormat(units, {
    minimumM: -20,
    maximumM: 200,
    parseText: parseChartedDepthM,
    signLabels: { positive: 'Depth', negative: 'Dries' },
  });
  const marginM = useField(createLengthFormat(units, { maximumM: 20 }), {
    defaultValue: savedLimit?.marginM ?? DEFAULT_MARGIN_M[units.preferences.length],
  });
  const depthFields = {
    chartedDepthM: useField(chartedDepthFormat, { defaultValue: savedDepth?.chartedDepthM }),
    draftM: useField(createBoatFormat(units, 'draft'), { defaultValue: savedDepth?.draftM ?? vessel?.draftM }),
    marginM,
  };
  const bridgeFields = {
    bridgeHeightM: useField(createLengthFormat(units, { maximumM: 200, step: 'medium' }), {
      defaultValue: savedBridge?.bridgeHeightM,
    }),
    referenceLevelM: useField(createLevelFormat(units), { defaultValue: savedBridge?.referenceLevelM }),
    airDraftM: useField(createBoatFormat(units, 'airDraft'), {
      defaultValue: savedBridge?.airDraftM ?? vessel?.airDraftM,
    }),
    marginM,
  };
  const fields = { ...depthFields, ...bridgeFields };
  const [depth, bridge] = [getCompleteValues(depthFields), getCompleteValues(bridgeFields)];
  const { missingName } = kind === 'depth' ? depth : bridge;
  return {
    kind,
    marginLabel,
    fields,
    limit: kind === 'depth' ? depth.values && { kind, ...depth.values } : bridge.values && { kind, ...bridge.values },
    missingText:
      missingName &&
      describeMissingField(fields[missingName], { ...FIELD_NAMES, marginM: marginLabel.toLowerCase() }[missingName]),
  };
}

/** children go between the chart's figures and the boat's. */
export function ClearanceFields({ form, children }: { form: ClearanceForm; children?: ReactNode }): ReactNode {
  const vessel = useActiveVessel();
  const { fields, marginLabel } = form;
  const getVesselHint = (name: 'draftM' | 'airDraftM'): string | null =>
    vessel?.[name] && vessel[name] === fields[name].value ? `From ${vessel.name}` : null;
  return form.kind === 'depth' ? (
    <>
      <NumberField label="Charted depth" hint="Or drying height" field={fields.chartedDepthM} />
      {children}
      <NumberField label="Draft" hint={getVesselHint('draftM') ?? 'Water to keel'} field={fields.draftM} />
      <NumberField label={marginLabel} hint="Under the keel" field={fields.marginM} />
    </>
  ) : (
    <>
      <NumberField label="Bridge height" hint="As charted" field={fields.bridgeHeightM} />
      <NumberField label="High-water level" hint="Above datum" field={fields.referenceLevelM} />
      <Caption>The chart’s notes name the level that bridge heights start from: HAT, MHWS or MHW.</Caption>
      {children}
      <NumberField
        label="Air draft"
        hint={getVesselHint('airDraftM') ?? 'Including aerials'}
        field={fields.airDraftM}
      />
      <NumberField label={marginLabel} hint="Over the mast" field={fields.marginM} />
    </>
  );
}
