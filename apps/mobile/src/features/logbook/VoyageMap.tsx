const TrackLayer = memo(function TrackLayer({ outline, viewport }: { outline: TrackSegments; viewport: Viewport }): ReactNode {
  const { colors } = useTheme();
  const points = viewport.projectLine(outline.flat());
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end) return null;
  return (
    <>
      <Path d={formatTrackPath(outline, points)} fill="none" stroke={colors.chartLine} strokeWidth={STROKE_WIDTH_DP.series} strokeLinecap="round" strokeLinejoin="round" />
      <Circle cx={start.x} cy={start.y} r={5} fill={colors.background} stroke={colors.chartLine} strokeWidth={STROKE_WIDTH_DP.series} />
      <SvgDot {...end} color="text" />
    </>
  );
});

export function VoyageMap({ voyageId }: { voyageId: string }): ReactNode {
  const outline = useTrackOutline(voyageId);
  const focus = useMemo(() => (outline?.length ? { bounds: computeBounds(outline.flat()) } : null), [outline]);
  if (!outline) return null;
  return focus ? (
    <MapView label="Map of the voyage’s track" focus={focus} renderLayers={(viewport) => <TrackLayer outline={outline} viewport={viewport} />} />
  ) : (
    <Column align="center" justify="center" isFlexible>
      <Chip icon={Route} text="No track recorded" />
    </Column>
  );
}
