import { Fragment, memo, type ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { SvgBadge, SvgLabel } from '../../ui/drawing/SvgLabel';
import type { Viewport } from '../../ui/map/viewport';
import { useTheme } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';
import type { MapFrame } from './frame/map-frame';
import { getLayerColors } from './layer-styles';

interface FrameLayerProps {
  readonly frame: MapFrame;
  readonly viewport: Viewport;
}

/** Keeps frame aligned with the coastline until the frame for viewport is ready. */
function formatFrameTransform({ frame: { viewport: source }, viewport }: FrameLayerProps): string {
  const { x, y } = viewport.projectPosition(source.center);
  const scale = viewport.worldWidthDp / source.worldWidthDp;
  const offsets = [x - (scale * source.widthDp) / 2, y - (scale * source.heightDp) / 2];
  return `translate(${offsets.map((offsetDp) => offsetDp.toFixed(1)).join(' ')}) scale(${scale.toFixed(6)})`;
}

export const ColorBands = memo(function ColorBands(props: FrameLayerProps): ReactNode {
  const colors = getLayerColors(useTheme(), props.frame.layer);
  return (
    <G transform={formatFrameTransform(props)}>
      {props.frame.bandPaths.map((path, index) => (
        <Path key={index} d={path} fill={colors[index]} fillRule="evenodd" />
      ))}
    </G>
  );
});

export const FrameOverlay = memo(function FrameOverlay(props: FrameLayerProps): ReactNode {
  const { bandPaths, symbolPath, isobars } = props.frame;
  const { colors } = useTheme();
  const units = useUnits();
  const lineProps = { fill: 'none', stroke: colors.text, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <G transform={formatFrameTransform(props)}>
      <Path d={bandPaths[0] ?? ''} fill="none" stroke={colors.outline} strokeDasharray="2 4" />
      {isobars && <Path {...lineProps} d={isobars.path} strokeOpacity={0.55} />}
      <Path {...lineProps} d={symbolPath} strokeWidth={1.7} />
      {isobars?.labels.map(({ x, y, pressureHpa, symbol }, index) => {
        const text = units.formatPressure(pressureHpa).value;
        return symbol ? (
          <Fragment key={index}>
            <Circle cx={x} cy={y} r={25} fill={colors.background} />
            <SvgLabel x={x} y={y - 9} size="heading" weight="bold" color="text" text={symbol} />
            <SvgLabel x={x} y={y + 9} weight="strong" color="text" text={text} />
          </Fragment>
        ) : (
          <SvgBadge key={index} x={x} y={y} color="textSecondary" text={text} />
        );
      })}
    </G>
  );
});
