import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useContentStyle } from './ScreenBody';

function ItemSeparator(): ReactNode {
  return <View style={{ height: SPACING_DP.sm }} />;
}

/** A virtualized list for a screen with hasOwnScrolling. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <View style={[useContentStyle(), { flex: 1 }]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ItemSeparator}
        contentContainerStyle={{ paddingBottom: SPACING_DP.sm }}
        {...props}
      />
    </View>
  );
}
