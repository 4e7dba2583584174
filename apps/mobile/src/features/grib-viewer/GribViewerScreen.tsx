import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactNode } from 'react';
import { LocationPrompt } from '../../components/LocationPrompt';
import { MapScreen } from '../../components/screen/MapScreen';
import { Screen } from '../../components/screen/Screen';
import { formatModelRun } from '../../components/weather/weather-text';
import { joinDetails } from '../../format/details';
import { useCurrentFix } from '../../hooks/use-current-fix';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import type { OpenGribFile } from '../../services/grib/grib-service';
import { Button, IconButton } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { SvgDot } from '../../ui/drawing/SvgDot';
import { Banner } from '../../ui/feedback/Banner';
import { Column, Row } from '../../ui/layout/Stack';
import { BoatMarker } from '../../ui/map/BoatMarker';
import { MapView } from '../../ui/map/MapView';
import type { Viewport } from '../../ui/map/viewport';
import { Caption } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useUnits } from '../../ui/units';
import { ColorBands, FrameOverlay } from './FrameLayers';
import { formatPeriod } from './grib-text';
import { GribTaskStatus } from './GribTaskStatus';
import { LAYER_STYLES } from './layer-styles';
import { LayerOptions } from './LayerOptions';
import { PointSummary } from './PointSummary';
import { TimeControls } from './TimeControls';
import { useGribTask } from './use-grib-task';
import { useViewerState } from './use-viewer-state';

const SHEET_HEIGHT_DP = 196;

function BoatLayer({ viewport }: { viewport: Viewport }): ReactNode {
  const fix = useCurrentFix();
  return fix && <BoatMarker point={viewport.projectPosition(fix)} headingDeg={fix.cogDeg} accuracyDp={16} />;
}

function GribViewer({ file }: { file: OpenGribFile }): ReactNode {
  const navigation = useAppNavigation();
  const units = useUnits();
  const { id: fileId, fileName, summary } = file.record;
  const viewer = useViewerState(file);
  const { layer, position, task, timeMs } = viewer;
  const { frame, conditions, problems = [] } = task.value ?? {};
  const [isChoosingLayer, setIsChoosingLayer] = useState(false);

  const controls = (
    <Row align="flex-start">
      <Column gap="xs">
        <IconButton
          variant="outlined"
          icon={isChoosingLayer ? X : Layers}
          label={isChoosingLayer ? 'Close layers' : 'Layers'}
          onPress={() => setIsChoosingLayer(!isChoosingLayer)}
        />
        <IconButton
          variant="outlined"
          icon={ChartSpline}
          label="Meteogram"
          onPress={() => navigation.navigate('GribMeteogram', { fileId, position, timeMs })}
        />
      </Column>
      <FontScaleLimit maximum={1.3}>
        <Column gap="xs" align="flex-start">
          {viewer.isExpired && <Chip icon={TriangleAlert} tone="warning" text="Expired" />}
          {problems.length > 0 && <Chip icon={TriangleAlert} tone="warning" text="Incomplete" />}
        </Column>
      </FontScaleLimit>
    </Row>
  );
  const map = (
    <MapView
      label={`${LAYER_STYLES[layer].title} map. A tap gives the values at that position.`}
      focus={{ bounds: summary.area, paddingDp: 0 }}
      controls={controls}
      onPress={viewer.setPosition}
      onViewportChange={viewer.setViewport}
      renderUnderlay={(viewport) => frame && <ColorBands frame={frame} viewport={viewport} />}
      renderLayers={(viewport) => (
        <>
          {frame && <FrameOverlay frame={frame} viewport={viewport} />}
          <BoatLayer viewport={viewport} />
          {!viewer.isAtBoat && <SvgDot {...viewport.projectPosition(position)} color="alarm" />}
        </>
      )}
    />
  );
  return (
    <MapScreen
      title="GRIB Viewer"
      subtitle={fileName}
      map={map}
      sheetHeightDp={SHEET_HEIGHT_DP}
      contentKey={String(isChoosingLayer)}
      footer={
        <TimeControls
          timesMs={viewer.timesMs}
          timeMs={timeMs}
          isBusy={task.isLoading || !frame}
          onChange={viewer.setTimeMs}
        />
      }
    >
      <GribTaskStatus task={task} />
      {isChoosingLayer ? (
        <LayerOptions
          layers={summary.layers}
          layer={layer}
          onLayerChange={(nextLayer) => {
            viewer.setLayer(nextLayer);
            setIsChoosingLayer(false);
          }}
        />
      ) : (
        <>
          <PointSummary
            summary={summary}
            layer={layer}
            positionName={viewer.isAtBoat ? 'the boat' : units.formatPosition(position)}
            conditions={conditions}
            timeMs={timeMs}
          />
          {problems.length > 0 && (
            <Banner tone="warning" title="Part of the file is missing" message={problems.join(' ')} />
          )}
          {viewer.canReturnToBoat && (
            <Button label="Show values at the boat" onPress={() => viewer.setPosition(null)} />
          )}
          <Caption>
            {joinDetails(
              summary.sourceName ?? 'Unknown model',
              formatModelRun(summary.referenceTimeMs),
              `covers ${formatPeriod(summary)}`,
              frame?.isobars && `isobars every ${units.formatPressure(frame.isobars.intervalHpa).text}`,
            )}
          </Caption>
          <LocationPrompt reason="The app needs your location to show the boat on the map." />
        </>
      )}
    </MapScreen>
  );
}

export function GribViewerScreen(): ReactNode {
  const { grib } = useServices();
  const { fileId } = useRouteParams<'GribViewer'>();
  const task = useGribTask(useCallback((options) => grib.openFile(fileId, options), [fileId, grib]));
  return task.value ? (
    <GribViewer key={task.value.record.id} file={task.value} />
  ) : (
    <Screen title="GRIB Viewer">
      <GribTaskStatus task={task} />
    </Screen>
  );
}
