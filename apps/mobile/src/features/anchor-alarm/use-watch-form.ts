import { computeBaseRadiusM, computeSuggestedRadiusM, MAXIMUM_RADIUS_M, MINIMUM_RADIUS_M } from '@skipper/anchor';
import type { BearingReference, Position } from '@skipper/geo';
import { useState } from 'react';
import { createBoatFormat } from '../../components/fields/boat-formats';
import { useSounding } from '../../components/planning/use-sounding';
import type { AnchorPreset } from '../../hooks/routes/core-routes';
import { useActiveVessel } from '../../hooks/use-active-vessel';
import { useServices } from '../../hooks/use-services';
import { useSounderDepth } from '../../hooks/use-sounder-depth';
import { useStore } from '../../hooks/use-store';
import type { WatchChanges } from '../../services/anchor/anchor-monitor';
import type { AnchorWatch } from '../../services/anchor/anchor-repository';
import type { Sounding } from '../../services/planning/stay-service';
import { createBearingFormat, createLengthFormat } from '../../ui/fields/number-formats';
import type { NumberFieldState } from '../../ui/fields/NumberField';
import { createPositionFormat, NAME_FORMAT } from '../../ui/fields/text-formats';
import { useField, type Field } from '../../ui/fields/use-field';
import { useUnits } from '../../ui/units';

const DEFAULT_RADIUS_M = 50;
const TYPICAL_ACCURACY_M = 5;

export interface WatchForm {
  readonly fields: {
    readonly radiusM: NumberFieldState;
    readonly rodeM: NumberFieldState;
    readonly depthM: NumberFieldState;
    readonly anchor: Field<Position>;
    readonly name: Field<string>;
  };
  /** The anchor's bearing and distance from the boat. */
  readonly offsetFields: { readonly bearingDeg: NumberFieldState; readonly distanceM: NumberFieldState };
  readonly bearingReference: BearingReference;
  readonly setBearingReference: (reference: BearingReference) => void;
  /** The form's values, with the stored value in place of an invalid radius. */
  readonly values: Required<Omit<WatchChanges, 'lat' | 'lon' | 'notes'>>;
  readonly suggestedRadii: { readonly baseM: number; readonly withAllowanceM: number } | null;
  readonly depthHint: string;
  /** undefined while the depth is the watch's or the preset's, which were measured earlier. */
  readonly newSounding: Sounding | null | undefined;
}

export function useWatchForm(watch: AnchorWatch | null, preset: AnchorPreset | undefined): WatchForm {
  const units = useUnits();
  const vessel = useActiveVessel();
  const sounder = useSounderDepth();
  const { anchor, anchorOptions } = useServices();
  const usesGpsAllowance = useStore(anchorOptions.usesGpsAllowance);
  // The first good fix sets the allowance, so that the suggestion does not change under the skipper's finger.
  const [accuracyM, setAccuracyM] = useState<number>();
  const presentAccuracyM = useStore(anchor.store, (state) => state.fix?.accuracyM);
  if (accuracyM === undefined && presentAccuracyM !== undefined) setAccuracyM(presentAccuracyM);
  const boatLengthM = vessel?.lengthM ?? watch?.boatLengthM ?? null;
  const rodeM = useField(createBoatFormat(units, 'rode'), { defaultValue: preset?.rodeM ?? watch?.rodeM });
  const geometry = rodeM.value === null ? null : { rodeM: rodeM.value, boatLengthM: boatLengthM ?? 0 };
  const suggestedRadii = geometry && {
    baseM: computeBaseRadiusM(geometry),
    withAllowanceM: computeSuggestedRadiusM({ ...geometry, accuracyM: accuracyM ?? TYPICAL_ACCURACY_M }),
  };
  const suggestedRadiusM = usesGpsAllowance ? suggestedRadii?.withAllowanceM : suggestedRadii?.baseM;
  const knownDepthM = preset?.depthM ?? watch?.depthM;
  const rangeOptions = { maximumM: MAXIMUM_RADIUS_M, step: 'coarse', maximumFractionDigits: 1 } as const;
  const fields = {
    rodeM,
    radiusM: useField(createLengthFormat(units, { ...rangeOptions, minimumM: MINIMUM_RADIUS_M }), {
      defaultValue: (rodeM.isEdited || preset ? suggestedRadiusM : null) ?? watch?.radiusM ?? DEFAULT_RADIUS_M,
      requiredMessage: 'Enter the alarm radius.',
    }),
    depthM: useField(createBoatFormat(units, 'depth'), { defaultValue: knownDepthM ?? sounder?.depthM }),
    anchor: useField(createPositionFormat(units), { defaultValue: watch && { lat: watch.lat, lon: watch.lon } }),
    name: useField(NAME_FORMAT, { defaultValue: watch?.name }),
  };
  const isDepthInherited = fields.depthM.value === (watch?.depthM ?? null) || (preset && !fields.depthM.isEdited);
  const sounding = useSounding(fields.depthM.value);
  const [bearingReference, setBearingReference] = useState<BearingReference>('true');
  return {
    fields,
    bearingReference,
    setBearingReference,
    newSounding: isDepthInherited ? undefined : sounding,
    suggestedRadii,
    depthHint: sounder && !knownDepthM && !fields.depthM.isEdited ? sounder.hint : 'From waterline',
    offsetFields: {
      bearingDeg: useField(createBearingFormat(bearingReference), {
        requiredMessage: 'Enter the bearing from the boat to the anchor.',
      }),
      distanceM: useField(createLengthFormat(units, rangeOptions), {
        requiredMessage: 'Enter how far away the anchor is.',
      }),
    },
    values: {
      boatLengthM,
      bowHeightM: preset?.bowHeightM ?? watch?.bowHeightM ?? vessel?.bowHeightM ?? null,
      vesselId: watch?.vesselId ?? vessel?.id ?? null,
      vesselName: watch?.vesselName ?? vessel?.name ?? null,
      radiusM: fields.radiusM.value ?? watch?.radiusM ?? DEFAULT_RADIUS_M,
      rodeM: rodeM.value,
      depthM: fields.depthM.value,
      name: fields.name.value ?? '',
    },
  };
}
