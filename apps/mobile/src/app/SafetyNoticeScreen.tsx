import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { DeletionNotice } from '../components/DeletionNotice';
import { SafetyNoticeText } from '../components/SafetyNoticeText';
import { Screen } from '../components/screen/Screen';
import { useAppNavigation } from '../hooks/use-navigation';
import { useServices } from '../hooks/use-services';
import { Button } from '../ui/controls/Button';
import { BoatDrawing } from '../ui/feedback/EmptyState';
import { Column } from '../ui/layout/Stack';
import { Caption, Text } from '../ui/text/Text';

export function SafetyNoticeScreen(): ReactNode {
  const { preferences } = useServices();
  const navigation = useAppNavigation();

  function acceptNotice(): void {
    preferences.hasAcceptedSafetyNotice.setValue(true);
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'FirstVessel' }] });
  }

  return (
    <Screen
      title="Skipper Toolbox"
      footer={<Button variant="primary" icon={Check} label="Accept" isFlexible onPress={acceptNotice} />}
    >
      <DeletionNotice />
      <Column align="center" justify="center" style={{ flexGrow: 1 }}>
        <BoatDrawing sizeDp={200} />
      </Column>
      <Text role="heading" aria-level={2} size="title" weight="bold">
        Safety notice
      </Text>
      <SafetyNoticeText />
      <Caption>
        The app uses your position. It leaves this phone only when you share an anchor watch, fetch a forecast or load a
        map.
      </Caption>
    </Screen>
  );
}
