import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../ui/controls/Touchable';
import { useTheme } from '../../ui/theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP, TOUCH_TARGET_DP } from '../../ui/theme/tokens';

const HANDLE_HEIGHT_DP = 20;
/** Still shows the main readout. */
const LOWEST_HEIGHT_DP = 130;
const DEFAULT_SNAP_INDEX = 1;
const HIGHEST_SNAP_INDEX = 2;

function SheetHandle(): ReactNode {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const style = {
    alignSelf: 'center',
    paddingHorizontal: SPACING_DP.xl,
    paddingTop: SPACING_DP.sm,
    marginBottom: HANDLE_HEIGHT_DP - TOUCH_TARGET_DP.minimum,
  } as const;
  const resizeSheet = (): void =>
    snapToIndex(Math.round(animatedIndex.get()) === DEFAULT_SNAP_INDEX ? HIGHEST_SNAP_INDEX : DEFAULT_SNAP_INDEX);
  return (
    <Touchable label="Resize panel" style={style} onPress={resizeSheet}>
      <View style={{ width: 40, height: 5, borderRadius: 3, backgroundColor: useTheme().colors.outline }} />
    </Touchable>
  );
}

interface MapSheetProps {
  readonly map: ReactNode;
  readonly containerHeightDp: number;
  readonly sheetHeightDp: number;
  readonly children: ReactNode;
}

/** Only the handle moves the sheet, so its content scrolls at every height and the map is never hidden behind it. */
export function MapSheet({ map, containerHeightDp, sheetHeightDp, children }: MapSheetProps): ReactNode {
  const { colors } = useTheme();
  const [snapIndex, setSnapIndex] = useState(DEFAULT_SNAP_INDEX);
  const maximumDefaultHeightDp = Math.max(containerHeightDp * 0.6, LOWEST_HEIGHT_DP);
  const defaultHeightDp = Math.floor(Math.min(sheetHeightDp, maximumDefaultHeightDp, containerHeightDp - 1));
  const snapPoints = useMemo(
    () => [Math.min(LOWEST_HEIGHT_DP, defaultHeightDp - 1), defaultHeightDp, containerHeightDp],
    [defaultHeightDp, containerHeightDp],
  );
  const heightDp = snapPoints[snapIndex] ?? defaultHeightDp;
  const radius = CORNER_RADIUS_DP.sheet;
  return (
    <>
      <View style={{ height: containerHeightDp - Math.min(heightDp, defaultHeightDp) }}>{map}</View>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        index={snapIndex}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={{ backgroundColor: colors.background, borderTopLeftRadius: radius, borderTopRightRadius: radius }}
        onChange={(index) => index >= 0 && setSnapIndex(index)}
      >
        <View style={{ height: heightDp - HANDLE_HEIGHT_DP }}>{children}</View>
      </BottomSheet>
    </>
  );
}
