import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSize } from '../../ui/layout/use-size';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { useTheme } from '../../ui/theme/theme';
import { FaultBoundary } from '../FaultBoundary';
import { NightThemeButton } from '../NightThemeButton';
import { Header, type HeaderProps } from './Header';
import { MapSheet } from './MapSheet';
import { ScreenBody, ScreenFooter, ScrollingContent, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { SidePanelLayout } from './SidePanelLayout';

const MINIMUM_CONTAINER_HEIGHT_DP = 60;
const DEFAULT_HEADER_ACTION = <NightThemeButton />;

interface MapScreenProps extends HeaderProps, Pick<ScreenBodyProps, 'children' | 'footer' | 'errorMessage'> {
  readonly map: ReactNode;
  /** The sheet's height until the user moves it. */
  readonly sheetHeightDp: number;
  /** A new key scrolls the sheet back to its top. */
  readonly contentKey?: string;
}

/** A map with children in a bottom sheet, or in a side panel. Rotating remounts them, so the caller holds their state. */
export function MapScreen({
  map,
  sheetHeightDp,
  contentKey,
  children,
  footer,
  errorMessage,
  ...headerProps
}: MapScreenProps): ReactNode {
  const { colors } = useTheme();
  const { isWide } = useWindowLayout();
  const [size, handleLayout] = useSize();
  const footerProps = { footer, errorMessage };
  const guardedMap = <FaultBoundary>{map}</FaultBoundary>;
  return (
    <ScreenFrame header={<Header headerAction={DEFAULT_HEADER_ACTION} {...headerProps} />}>
      {isWide ? (
        <SidePanelLayout
          panel={
            <ScreenBody key={contentKey} {...footerProps}>
              {children}
            </ScreenBody>
          }
        >
          {guardedMap}
        </SidePanelLayout>
      ) : (
        <>
          <View
            testID="map-area"
            style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.mapWater }}
            onLayout={handleLayout}
          >
            {size && (
              <MapSheet
                map={guardedMap}
                containerHeightDp={Math.max(size.heightDp, MINIMUM_CONTAINER_HEIGHT_DP)}
                sheetHeightDp={sheetHeightDp}
              >
                <ScrollingContent key={contentKey}>{children}</ScrollingContent>
              </MapSheet>
            )}
          </View>
          <ScreenFooter {...footerProps} />
        </>
      )}
    </ScreenFrame>
  );
}
