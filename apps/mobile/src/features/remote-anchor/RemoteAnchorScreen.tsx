import { PUSH_TITLES } from '@skipper/api';
import { formatDuration, SECOND_MS } from '@skipper/geo';
import BellRing from 'lucide-react-native/icons/bell-ring';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { joinDetails } from '../../format/details';
import { createQuantity, type FormattedQuantity } from '../../format/unit-formatter';
import { useAction } from '../../hooks/use-action';
import { usePolling } from '../../hooks/use-polling';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import type { Pairing } from '../../services/remote/pairing';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Banner } from '../../ui/feedback/Banner';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { AnchorPlot } from '../../ui/map/AnchorPlot';
import { Readout, ReadoutRow } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';
import { PairForm } from './PairForm';
import { ReceiverLimits } from './ReceiverLimits';
import { useRemoteStatus } from './use-remote-status';

const VISIBLE_POLL_INTERVAL_MS = 10 * SECOND_MS;
/** In a shorter window the plot would push the distance out of view. */
const MINIMUM_PLOT_FIRST_HEIGHT_DP = 740;

const formatAgeQuantity = (ageMs: number | null): FormattedQuantity =>
  createQuantity(ageMs === null ? null : formatDuration(ageMs), 'ago');

function CauseBanners({ status }: { status: ReturnType<typeof useRemoteStatus> }): ReactNode {
  const { session, isOffline, isStale, updateAgeMs } = status;
  const acknowledgedTitles = useStore(useServices().alarms.store).map((alarm) => alarm.title);
  const boatAlerts = session?.alerts.filter((alert) => alert.isActive && alert.type !== 'boat_silent') ?? [];
  const banners = [
    isOffline && {
      title: 'This phone is offline',
      message: 'It cannot hear from the boat. What you see is the last known.',
    },
    isStale && {
      title: PUSH_TITLES.boat_silent,
      message: `Stale: no update for ${formatDuration(updateAgeMs ?? 0)}. Check the boat.`,
    },
    ...boatAlerts.map((alert) => ({
      title: PUSH_TITLES[alert.type],
      message: alert.isAcknowledgedAboard ? 'Acknowledged aboard' : 'Not acknowledged aboard',
    })),
  ];
  // The screen frame already shows a banner for each alarm that was acknowledged on this phone.
  return banners.map(
    (banner) =>
      banner && !acknowledgedTitles.includes(banner.title) && <Banner key={banner.title} tone="warning" {...banner} />,
  );
}

function RemoteMonitor({ pairing: { code, vesselName } }: { pairing: Pairing }): ReactNode {
  const { platform, remoteReceiver } = useServices();
  const status = useRemoteStatus();
  const { session, isLive, plotData, text, tone } = status;
  const units = useUnits();
  const requestConfirmation = useConfirmation();
  const { runAction, isRunning, errorMessage } = useAction();
  usePolling(remoteReceiver.pollSession, VISIBLE_POLL_INTERVAL_MS);
  const { isWide, heightDp } = useWindowLayout();
  const { fontScale } = useTheme();
  const isPlotFirst = !isWide && heightDp >= MINIMUM_PLOT_FIRST_HEIGHT_DP * fontScale;
  const batteryLevel = session?.batteryLevel ?? null;
  const sendTestAlert = (): void =>
    runAction(() => platform.remoteSessionClient.callEndpoint('sendTestAlert', { params: { code } }));
  const confirmLeaving = (): void =>
    requestConfirmation({
      title: 'Stop watching?',
      message: 'This phone gets no more alerts.',
      onConfirm: remoteReceiver.leaveSession,
    });
  const plot = plotData && (
    <AnchorPlot
      data={plotData}
      label="Plot of the anchor, the alarm circle and the boat"
      style={{ flexGrow: 1, minHeight: 250 }}
    />
  );

  return (
    <Screen
      title="Remote Anchor Monitor"
      subtitle={joinDetails(vesselName, `code ${code}`)}
      errorMessage={errorMessage}
      renderSummary={isWide && plot ? () => plot : undefined}
      footer={
        <Button
          variant="primary"
          icon={RefreshCw}
          label="Check now"
          isFlexible
          isDisabled={isRunning}
          onPress={() => runAction(remoteReceiver.pollSession)}
        />
      }
    >
      <CauseBanners status={status} />
      <ReceiverLimits canReceivePush={session?.receivers[0]?.canReceivePush ?? true} />
      {isPlotFirst && plot}
      <Row canWrap justify="space-between">
        <Readout
          label={isLive ? 'Distance to anchor' : 'Last known distance'}
          size="large"
          widthShare={0.55}
          color={isLive ? 'text' : 'textSecondary'}
          quantity={units.formatRange(session?.distanceM)}
          spokenState={text.toLowerCase()}
        />
        {!status.isOffline && !status.isStale && (
          <Chip text={text} tone={tone} icon={tone === 'ok' ? ShieldCheck : TriangleAlert} isLarge />
        )}
      </Row>
      <ReadoutRow
        readouts={[
          { label: 'Last update', quantity: formatAgeQuantity(status.updateAgeMs) },
          { label: 'Last fix', quantity: formatAgeQuantity(status.fixAgeMs) },
          {
            label: session?.isCharging ? 'Boat charging' : 'Boat battery',
            quantity: createQuantity(batteryLevel === null ? null : String(Math.round(batteryLevel * 100)), '%'),
          },
        ]}
      />
      {!isPlotFirst && !isWide && plot}
      {session?.lastFix && (
        <Caption
          selectable
        >{`Boat at ${units.formatPosition(session.lastFix, 1)} ±${units.formatRange(session.lastFix.accuracyM).text}`}</Caption>
      )}
      <Row canWrap>
        <Button icon={BellRing} label="Send test alert" isFlexible onPress={sendTestAlert} />
        <Button label="Stop watching" isFlexible onPress={confirmLeaving} />
      </Row>
    </Screen>
  );
}

export function RemoteAnchorScreen(): ReactNode {
  const pairing = useStore(useServices().remoteReceiver.pairing);
  return pairing?.endReason === null ? <RemoteMonitor pairing={pairing} /> : <PairForm endedPairing={pairing} />;
}
