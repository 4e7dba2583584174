import { formatStopwatch } from '@skipper/geo';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header } from '../../components/screen/Header';
import { ScreenBody } from '../../components/screen/ScreenBody';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { SidePanelLayout } from '../../components/screen/SidePanelLayout';
import { createQuantity } from '../../format/unit-formatter';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useScreenAwake } from '../../hooks/use-screen-awake';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import type { MobEvent } from '../../services/mob/mob-state';
import { Button } from '../../ui/controls/Button';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Readout } from '../../ui/text/Readout';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import { MobCompass } from './MobCompass';
import { MobDetails } from './MobDetails';
import { useMobGuidance } from './use-mob-guidance';

const TITLE = 'Man overboard';

function OpenEventScreen({ event }: { event: MobEvent }): ReactNode {
  const { mob } = useServices();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { isWide } = useWindowLayout();
  const units = useUnits();
  const guidance = useMobGuidance(event);
  const position = guidance.mark?.position;
  useScreenAwake();

  const confirmRecovery = (): void =>
    requestConfirmation({
      title: 'Is everyone back aboard?',
      message: 'This ends the guidance to the mark.',
      onConfirm() {
        mob.closeEvent();
        navigation.goBack();
      },
    });

  const elapsedTime = (
    <View style={{ paddingHorizontal: SPACING_DP.xs }}>
      <Readout
        label="Elapsed"
        color="alarm"
        align="right"
        widthShare={0.27}
        quantity={createQuantity(formatStopwatch(guidance.elapsedMs))}
      />
    </View>
  );
  const subtitle = position ? `Mark ±${units.formatRange(position.accuracyM).text}` : 'Waiting for GPS';
  const compass = (
    <FontScaleLimit maximum={1.15}>
      <MobCompass guidance={guidance} />
    </FontScaleLimit>
  );
  const body = (
    <ScreenBody
      footer={<Button variant="primary" icon={Check} label="Recovered" isFlexible onPress={confirmRecovery} />}
    >
      {!isWide && compass}
      <MobDetails event={event} guidance={guidance} />
    </ScreenBody>
  );
  return (
    <ScreenFrame
      header={<Header title={TITLE} subtitle={subtitle} headerAction={elapsedTime} hasStatusChips={false} />}
      showsRingingAlarms
    >
      {isWide ? (
        <SidePanelLayout panel={body}>
          <View style={{ flex: 1, paddingBottom: SPACING_DP.sm }}>{compass}</View>
        </SidePanelLayout>
      ) : (
        body
      )}
    </ScreenFrame>
  );
}

export function MobScreen(): ReactNode {
  const event = useStore(useServices().mob.store);
  if (event) return <OpenEventScreen event={event} />;
  return (
    <ScreenFrame header={<Header title={TITLE} />} showsRingingAlarms>
      <ScreenBody>
        <EmptyState title="No position is marked" message="If someone falls in, tap MOB at once." />
      </ScreenBody>
    </ScreenFrame>
  );
}
