import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Deferred } from '../../components/Deferred';
import { NightThemeButton } from '../../components/NightThemeButton';
import { HeaderRow } from '../../components/screen/Header';
import { MobButton } from '../../components/screen/MobButton';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { useActiveVessel } from '../../hooks/use-active-vessel';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useIsPremium } from '../../hooks/use-premium';
import { IconButton } from '../../ui/controls/Button';
import { Touchable } from '../../ui/controls/Touchable';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Icon } from '../../ui/text/Icon';
import { Text } from '../../ui/text/Text';
import { SPACING_DP, TOUCH_TARGET_DP } from '../../ui/theme/tokens';
import { AdSlot } from './AdSlot';
import { GpsStatusLine } from './GpsStatusLine';
import { ToolGrid } from './ToolGrid';

/** From this offset, less than a full touch target of the large MOB button is left. */
const MOB_SCROLL_OFFSET_DP = TOUCH_TARGET_DP.emergency - TOUCH_TARGET_DP.minimum;

function HomeHeader({ hasMobButton }: { hasMobButton: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const vesselName = useActiveVessel()?.name ?? 'My boat';
  const { marginDp } = useWindowLayout();
  const actions = (
    <>
      <NightThemeButton />
      <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
    </>
  );
  return (
    <HeaderRow hasMobButton={hasMobButton} hasStatusChips actions={actions}>
      <Touchable
        label={`Vessels, ${vesselName}`}
        style={{ flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING_DP.xs, paddingLeft: marginDp }}
        onPress={() => navigation.navigate('Vessels')}
      >
        <Text size="title" weight="bold" numberOfLines={1}>
          {vesselName}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
    </HeaderRow>
  );
}

export function HomeScreen(): ReactNode {
  const { marginDp } = useWindowLayout();
  const isPremium = useIsPremium();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScreenFrame header={<HomeHeader hasMobButton={isScrolled} />}>
      <ScrollView
        scrollEventThrottle={16}
        contentContainerStyle={{ gap: SPACING_DP.md, paddingHorizontal: marginDp, paddingBottom: marginDp }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > MOB_SCROLL_OFFSET_DP)}
      >
        <View aria-hidden={isScrolled}>
          <MobButton isLarge />
        </View>
        <GpsStatusLine />
        <Deferred>
          <ToolGrid />
        </Deferred>
      </ScrollView>
      {!isPremium && <AdSlot />}
    </ScreenFrame>
  );
}
