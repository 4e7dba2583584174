import { METERS_PER_NM, type Bounds } from '@skipper/geo';
import type { GribLayer } from '@skipper/grib';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { memo, useState, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { MapScreen } from '../../components/screen/MapScreen';
import { formatCount } from '../../format/plural';
import { useAction } from '../../hooks/use-action';
import { useApproximatePosition } from '../../hooks/use-approximate-position';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { REQUEST_DAY_COUNTS } from '../../services/grib/grib-settings';
import { Button } from '../../ui/controls/Button';
import { Choice } from '../../ui/controls/Choice';
import { SwitchRow } from '../../ui/controls/ListRow';
import { Banner } from '../../ui/feedback/Banner';
import { Card } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { Column } from '../../ui/layout/Stack';
import { BoatMarker } from '../../ui/map/BoatMarker';
import { MapView } from '../../ui/map/MapView';
import { WORLD_FOCUS, type Viewport } from '../../ui/map/viewport';
import { Caption, Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { STROKE_WIDTH_DP } from '../../ui/theme/tokens';
import { formatArea, formatByteCount } from './grib-text';
import { LAYER_STYLES } from './layer-styles';

const INITIAL_RADIUS_M = 400 * METERS_PER_NM;
/** The share of the map's width and height that is selected. */
const SELECTION_SHARE = 0.6;
const LAYERS = Object.keys(LAYER_STYLES) as GribLayer[];

const loadGribModule = (): Promise<typeof import('@skipper/grib')> => import('@skipper/grib');

function computeSelectedArea({ center, widthDp, heightDp, worldWidthDp, unprojectPoint }: Viewport): Bounds {
  const halfWidthDeg = (180 * SELECTION_SHARE * widthDp) / worldWidthDp;
  const getLat = (sign: number): number =>
    unprojectPoint({ x: 0, y: (heightDp * (1 + sign * SELECTION_SHARE)) / 2 }).lat;
  return { west: center.lon - halfWidthDeg, east: center.lon + halfWidthDeg, south: getLat(1), north: getLat(-1) };
}

function AreaOutline({ area, viewport }: { area: Bounds; viewport: Viewport }): ReactNode {
  const { accent } = useTheme().colors;
  const lon = (area.west + area.east) / 2;
  const { x, y } = viewport.projectPosition({ lat: area.north, lon });
  const width = ((area.east - area.west) / 360) * viewport.worldWidthDp;
  const frame = { x: x - width / 2, y, width, height: viewport.projectPosition({ lat: area.south, lon }).y - y };
  return <Rect {...frame} fill={accent} fillOpacity={0.12} stroke={accent} strokeWidth={STROKE_WIDTH_DP.series} />;
}

const RequestOptions = memo(function RequestOptions({
  options,
}: {
  options: typeof import('@skipper/grib').SAILDOCS_OPTIONS;
}): ReactNode {
  const { request } = useServices().gribSettings;
  const selection = useStore(request);
  const updateSelection = (changes: Partial<typeof selection>): void => request.setValue({ ...selection, ...changes });
  const setLayer = (layer: GribLayer, isOn: boolean): void =>
    updateSelection({ layers: LAYERS.filter((name) => (name === layer ? isOn : selection.layers.includes(name))) });
  return (
    <>
      <Choice
        label="Days"
        options={REQUEST_DAY_COUNTS.map((value) => ({ value, label: formatCount(value, 'day'), text: String(value) }))}
        value={selection.dayCount}
        onChange={(dayCount) => updateSelection({ dayCount })}
      />
      <Choice
        label="Resolution"
        options={options.resolutionsDeg.map((value) => ({ value, label: `${value}°` }))}
        value={selection.resolutionDeg}
        onChange={(resolutionDeg) => updateSelection({ resolutionDeg })}
      />
      <Choice
        label="Time step"
        options={options.stepsHours.map((value) => ({ value, label: `${value} h` }))}
        value={selection.stepHours}
        onChange={(stepHours) => updateSelection({ stepHours })}
      />
      <Section title="Include">
        {LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            title={LAYER_STYLES[layer].title}
            isOn={selection.layers.includes(layer)}
            onChange={(isOn) => setLayer(layer, isOn)}
          />
        ))}
      </Section>
    </>
  );
});

export function GribRequestScreen(): ReactNode {
  const { gribSettings, platform } = useServices();
  const gribModule = useAsyncValue(loadGribModule).value;
  const selection = useStore(gribSettings.request);
  const boatPosition = useApproximatePosition();
  const { runAction, errorMessage } = useAction(
    'No e-mail app took the request. Copy it, and paste it into a new message.',
  );
  const [viewport, setViewport] = useState<Viewport>();
  const [copiedBody, setCopiedBody] = useState<string>();
  const hasLayers = selection.layers.length > 0;
  const request =
    viewport && hasLayers
      ? gribModule?.buildSaildocsRequest({ ...selection, area: computeSelectedArea(viewport) })
      : undefined;
  const fitsRadio =
    request && gribModule && request.estimatedByteCount <= gribModule.SAILDOCS_OPTIONS.radioLimitByteCount;
  const isCopied = request !== undefined && copiedBody === request.body;

  return (
    <MapScreen
      title="GRIB request"
      subtitle="Move the map to the area"
      sheetHeightDp={320}
      errorMessage={errorMessage}
      map={
        <MapView
          label="Map of the requested area."
          focus={boatPosition ? { center: boatPosition, radiusM: INITIAL_RADIUS_M } : WORLD_FOCUS}
          onViewportChange={setViewport}
          renderLayers={(mapViewport) => (
            <>
              {request && <AreaOutline area={request.area} viewport={mapViewport} />}
              {boatPosition && <BoatMarker point={mapViewport.projectPosition(boatPosition)} headingDeg={null} />}
            </>
          )}
        />
      }
      footer={
        <>
          <Button
            icon={isCopied ? Check : Copy}
            label={isCopied ? 'Copied' : 'Copy request'}
            text={isCopied ? 'Copied' : 'Copy'}
            size="primary"
            isFlexible
            isDisabled={!request}
            onPress={() =>
              request &&
              runAction(() => platform.sharing.copyText(request.body).then(() => setCopiedBody(request.body)))
            }
          />
          <Button
            variant="primary"
            icon={Mail}
            label="Send request"
            text="Send"
            isFlexible
            isDisabled={!request}
            onPress={() => request && runAction(() => platform.sharing.openUrl(request.mailtoUrl))}
          />
        </>
      }
    >
      {request && (
        <Column gap="none">
          <Text size="title" weight="bold">{`About ${formatByteCount(request.estimatedByteCount)}`}</Text>
          <Caption>{formatArea(request.area)}</Caption>
          <Caption
            color={fitsRadio ? 'ok' : 'warning'}
          >{`${fitsRadio ? 'Small enough' : 'Too large'} for e-mail by HF radio`}</Caption>
        </Column>
      )}
      {gribModule && <RequestOptions options={gribModule.SAILDOCS_OPTIONS} />}
      {!hasLayers && <Banner tone="warning" title="Choose at least one thing to include" />}
      {request && (
        <Card>
          <Caption
            selectable
          >{`Send to ${request.recipient} as plain text, with any subject. The reply is about ${formatByteCount(request.estimatedByteCount)}.`}</Caption>
          <Text selectable>{request.body}</Text>
        </Card>
      )}
    </MapScreen>
  );
}
