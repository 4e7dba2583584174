import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING_DP } from '../../ui/theme/tokens';
import { ListCell } from './ListCell';
import { useContentStyle } from './ScreenBody';

/** FlashList's default on a phone. In a browser it would be twice this. */
const DRAW_DISTANCE_DP = 250;
/** Each batch of the first screenful costs one synchronous layout. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 4 };

function ItemSeparator(): ReactNode {
  return <View style={{ height: SPACING_DP.sm }} />;
}

/** A virtualized list for a screen with hasOwnScrolling. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <View style={[useContentStyle(), { flex: 1 }]}>
      <FlashList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={ListCell}
        drawDistance={DRAW_DISTANCE_DP}
        overrideProps={OVERRIDE_PROPS}
        ItemSeparatorComponent={ItemSeparator}
        contentContainerStyle={{ paddingBottom: SPACING_DP.sm }}
        {...props}
      />
    </View>
  );
}
