import { computeBaseRadiusM, MAXIMUM_RADIUS_M, MINIMUM_RADIUS_M } from '@skipper/anchor';
import type { Position } from '@skipper/geo';
import { createBoatFormat } from '../../components/fields/boat-formats';
import type { AnchorPreset } from '../../hooks/routes/core-routes';
import { useActiveVessel } from '../../hooks/use-active-vessel';
import type { WatchChanges } from '../../services/anchor/anchor-monitor';
import type { AnchorWatch } from '../../services/anchor/anchor-repository';
import { createLengthFormat, TRUE_BEARING_FORMAT } from '../../ui/fields/number-formats';
import type { NumberFieldState } from '../../ui/fields/NumberField';
import { createPositionFormat, NAME_FORMAT } from '../../ui/fields/text-formats';
import { useField, type Field } from '../../ui/fields/use-field';
import { useUnits } from '../../ui/units';

const DEFAULT_RADIUS_M = 50;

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
  /** The form's values, with the stored value in place of an invalid radius. */
  readonly values: Required<Omit<WatchChanges, 'lat' | 'lon' | 'notes'>>;
  readonly suggestedRadiusM: number | null;
}

export function useWatchForm(watch: AnchorWatch | null, preset: AnchorPreset | undefined): WatchForm {
  const units = useUnits();
  const vessel = useActiveVessel();
  const boatLengthM = vessel?.lengthM ?? watch?.boatLengthM ?? null;
  const rodeM = useField(createBoatFormat(units, 'rode'), { defaultValue: preset?.rodeM ?? watch?.rodeM });
  const suggestedRadiusM = rodeM.value && computeBaseRadiusM({ rodeM: rodeM.value, boatLengthM: boatLengthM ?? 0 });
  const rangeOptions = { maximumM: MAXIMUM_RADIUS_M, step: 'coarse', maximumFractionDigits: 1 } as const;
  const fields = {
    rodeM,
    radiusM: useField(createLengthFormat(units, { ...rangeOptions, minimumM: MINIMUM_RADIUS_M }), {
      defaultValue: (rodeM.isEdited ? suggestedRadiusM : preset?.radiusM) ?? watch?.radiusM ?? DEFAULT_RADIUS_M,
      requiredMessage: 'Enter the alarm radius.',
    }),
    depthM: useField(createBoatFormat(units, 'depth'), { defaultValue: preset?.depthM ?? watch?.depthM }),
    anchor: useField(createPositionFormat(units), { defaultValue: watch && { lat: watch.lat, lon: watch.lon } }),
    name: useField(NAME_FORMAT, { defaultValue: watch?.name }),
  };
  return {
    fields,
    suggestedRadiusM,
    offsetFields: {
      bearingDeg: useField(TRUE_BEARING_FORMAT, { requiredMessage: 'Enter the bearing from the boat to the anchor.' }),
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
