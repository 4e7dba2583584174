import type { Position } from '@skipper/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { useAction } from '../hooks/use-action';
import { useServices } from '../hooks/use-services';
import { waitForAccurateFix } from '../services/location/wait-for-fix';
import { Button } from '../ui/controls/Button';
import { SvgDot } from '../ui/drawing/SvgDot';
import { ErrorBanner } from '../ui/feedback/Banner';
import { PositionField } from '../ui/fields/TextField';
import type { Field } from '../ui/fields/use-field';
import { Column, Row } from '../ui/layout/Stack';
import { INLINE_MAP_STYLE, MapView } from '../ui/map/MapView';
import { WORLD_FOCUS, type MapFocus, type Viewport } from '../ui/map/viewport';

const MAP_RANGE_M = 60_000;

interface PositionPickerProps {
  readonly label: string;
  readonly hint?: string;
  readonly field: Field<Position>;
  /** Where the map opens while the field is empty; by default at the boat. */
  readonly nearbyPosition?: Position | null;
  readonly renderLayers?: (viewport: Viewport) => ReactNode;
}

/** A position from typed or pasted text, from the GPS, or from a tap on the map. */
export function PositionPicker({ field, nearbyPosition, renderLayers, ...labelProps }: PositionPickerProps): ReactNode {
  const services = useServices();
  const { runAction, isRunning, errorMessage } = useAction();
  const [mapFocus, setMapFocus] = useState<MapFocus | null>(null);
  const name = labelProps.label.toLowerCase();
  const mapText = mapFocus ? 'Hide map' : 'Pick on map';

  function toggleMap(): void {
    const center = field.value ?? nearbyPosition ?? services.location.store.getState();
    const focus = center ? { center, radiusM: MAP_RANGE_M } : WORLD_FOCUS;
    setMapFocus(mapFocus ? null : focus);
  }

  async function takeFix(): Promise<void> {
    const { lat, lon } = await waitForAccurateFix(services);
    field.setValue({ lat, lon });
  }

  return (
    <Column>
      <PositionField {...labelProps} field={field} />
      <Row canWrap>
        <Button
          icon={LocateFixed}
          label={`My position as ${name}${isRunning ? ', waiting' : ''}`}
          text={isRunning ? 'Waiting…' : 'My position'}
          isFlexible
          onPress={() => runAction(takeFix)}
        />
        <Button icon={MapIcon} label={`${mapText}: ${name}`} text={mapText} isFlexible onPress={toggleMap} />
      </Row>
      <ErrorBanner message={errorMessage} />
      {mapFocus && (
        <MapView
          label={`Map. A tap sets ${name}.`}
          style={INLINE_MAP_STYLE}
          focus={mapFocus}
          onPress={field.setValue}
          renderLayers={(viewport) => (
            <>
              {renderLayers?.(viewport)}
              {field.value && <SvgDot {...viewport.projectPosition(field.value)} color="alarm" />}
            </>
          )}
        />
      )}
    </Column>
  );
}
