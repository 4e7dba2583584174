import { MAX_RECEIVER_COUNT, type RemoteReceiver, type RemoteSession } from '@skipper/api';
import { formatAge, SECOND_MS } from '@skipper/geo';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { joinDetails } from '../../format/details';
import { usePolling } from '../../hooks/use-polling';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { Button, IconButton } from '../../ui/controls/Button';
import { SwitchRow } from '../../ui/controls/ListRow';
import { Banner } from '../../ui/feedback/Banner';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { Section } from '../../ui/layout/Section';
import { Column, Row } from '../../ui/layout/Stack';
import { Caption, Text } from '../../ui/text/Text';
import { READOUT_FONT_SIZE } from '../../ui/theme/tokens';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export function SharingFault(): ReactNode {
  const fault = useStore(useServices().remotePublisher.store, (state) => state.fault);
  if (fault === 'closed') {
    return (
      <Banner
        tone="warning"
        title="Sharing has stopped"
        message="No other phone gets alerts. Share again for a new code."
      />
    );
  }
  const message = 'The alarm aboard still works. Other phones get its alerts when the connection returns.';
  return fault && <Banner tone="warning" title="Offline: not reaching other phones" message={message} />;
}

function describeReceiver(receiver: RemoteReceiver, session: RemoteSession): string {
  const testAlert = session.alerts.find((alert) => alert.type === 'test');
  const testResult = testAlert?.acknowledgedReceiverIds.includes(receiver.id)
    ? 'heard the test'
    : 'test not yet answered';
  return joinDetails(
    `Seen ${formatAge(receiver.lastSeenAgeMs)}`,
    testAlert && testResult,
    !receiver.canReceivePush && 'alerts may take a minute',
  );
}

interface SharePanelProps {
  readonly code: string;
  readonly runAction: (task: () => Promise<unknown>) => void;
  readonly onClose: () => void;
}

export function SharePanel({ code, runAction, onClose }: SharePanelProps): ReactNode {
  const { platform, remotePublisher: publisher } = useServices();
  const session = useStore(publisher.store, (state) => state.session);
  const requestConfirmation = useConfirmation();
  usePolling(publisher.refreshSession, REFRESH_INTERVAL_MS);
  const invitation = `Get my anchor alerts: open Skipper Toolbox, tap Pair and enter ${code}`;

  const confirmRemoval = (receiverId: string, name: string): void =>
    requestConfirmation({
      title: `Remove ${name}?`,
      message: 'That phone gets no more alerts, and cannot use this code again.',
      onConfirm: () => runAction(() => publisher.removeReceiver(receiverId)),
    });
  const confirmStop = (): void =>
    requestConfirmation({
      title: 'Stop sharing?',
      message: 'Other phones get no more alerts. The alarm aboard stays armed.',
      onConfirm: publisher.stopSharing,
    });

  return (
    <>
      <Row canWrap>
        <Column accessible role="group" aria-label={`Pairing code ${code}`} gap="none" style={{ flexGrow: 1 }}>
          <Caption>Pairing code</Caption>
          <Text
            weight="bold"
            selectable
            style={{ fontSize: READOUT_FONT_SIZE.small, lineHeight: 40, letterSpacing: 2 }}
          >
            {code}
          </Text>
        </Column>
        <IconButton
          variant="secondary"
          icon={Share2}
          label="Send the code"
          onPress={() => runAction(() => platform.sharing.shareText(invitation))}
        />
        <IconButton variant="secondary" icon={X} label="Close sharing panel" onPress={onClose} />
      </Row>
      <SharingFault />
      <Section title={`${session?.receivers.length ?? 0} of ${MAX_RECEIVER_COUNT} watching`}>
        {!session?.receivers.length && (
          <Caption>On the other phone, open Pair and enter the code. This phone stays aboard.</Caption>
        )}
        {session?.receivers.map((receiver, index) => {
          const name = receiver.name ?? `Phone ${index + 1}`;
          return (
            <Row key={receiver.id}>
              <Column accessible gap="none" isFlexible>
                <Text weight="strong">{name}</Text>
                <Caption>{describeReceiver(receiver, session)}</Caption>
              </Column>
              <Button label={`Remove ${name}`} text="Remove" onPress={() => confirmRemoval(receiver.id, name)} />
            </Row>
          );
        })}
      </Section>
      <Button icon={BellRing} label="Send test alert" onPress={() => runAction(publisher.sendTestAlert)} />
      <SwitchRow
        title="Remember these phones"
        detail="They need no code for your next shared watch"
        isOn={useStore(publisher.remembersReceivers)}
        onChange={(isOn) => runAction(() => publisher.setRemembersReceivers(isOn))}
      />
      <Button label="Stop sharing" onPress={confirmStop} />
    </>
  );
}
