import { RENEWAL_GRACE_MS } from '@skipper/api';
import { formatDateWithYear, HOUR_MS } from '@skipper/geo';
import Camera from 'lucide-react-native/icons/camera';
import Fence from 'lucide-react-native/icons/fence';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Star from 'lucide-react-native/icons/star';
import Wind from 'lucide-react-native/icons/wind';
import { useEffect, useState, type ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { useTools } from '../../components/tools/use-tools';
import { useAction } from '../../hooks/use-action';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useNow, useTimeZone } from '../../hooks/use-time';
import { useIsVisible } from '../../hooks/use-visibility';
import type { PurchaseResult } from '../../services/account/account-service';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { Card } from '../../ui/layout/Card';
import { Column, Row } from '../../ui/layout/Stack';
import { Icon } from '../../ui/text/Icon';
import { Caption, Text } from '../../ui/text/Text';

const FEATURES = [
  { icon: RadioTower, title: 'Anchor alerts ashore', detail: 'Up to 5 phones get them, free' },
  { icon: Fence, title: 'Tide gates', detail: 'When a sill, bridge or race is open, and when to leave' },
  { icon: Wind, title: '7-day forecast and GRIB files', detail: 'For passages with no signal' },
  { icon: Camera, title: 'Photos, video and audio', detail: 'In your logbook' },
  { icon: MegaphoneOff, title: 'No ads', detail: 'Home has no banner' },
];

function ActiveStatus({ expiresAtMs }: { expiresAtMs: number | null }): ReactNode {
  const timeZone = useTimeZone();
  const { timeMs } = useNow(HOUR_MS);
  return (
    <>
      <Text size="title" weight="bold" color="ok">
        Premium is active
      </Text>
      {expiresAtMs !== null && (
        <Caption>
          {expiresAtMs > timeMs
            ? `Paid until ${formatDateWithYear(expiresAtMs, timeZone)}`
            : `The renewal could not be checked. Premium works offline until ${formatDateWithYear(expiresAtMs + RENEWAL_GRACE_MS, timeZone)}.`}
        </Caption>
      )}
    </>
  );
}

function Offer(): ReactNode {
  const { value: offer, hasFailed } = useAsyncValue(useServices().platform.purchaseProvider.getOffer);
  return (
    <>
      <Caption>You have the free version</Caption>
      <Text size="title" weight="bold">
        {offer ? [offer.displayPrice, offer.period].filter(Boolean).join(' / ') : '—'}
      </Text>
      {offer?.period ? <Caption>It renews until you cancel it in the store.</Caption> : null}
      {hasFailed && <Caption>The store’s price needs a connection.</Caption>}
    </>
  );
}

export function PremiumScreen(): ReactNode {
  const { account } = useServices();
  const { isPremium, isActivationPending, expiresAtMs } = useStore(account.store);
  const { resumeGatedAction } = useTools();
  const { runAction, isRunning, errorMessage } = useAction(
    'The store could not complete this. Check the connection and try again.',
  );
  const [result, setResult] = useState<PurchaseResult>();
  const isVisible = useIsVisible();
  const shouldResume = useRouteParams<'Premium'>()?.isGate === true && isPremium && isVisible;
  useEffect(() => {
    if (shouldResume) resumeGatedAction();
  }, [shouldResume, resumeGatedAction]);

  const runPurchase = (task: () => Promise<PurchaseResult>): void => runAction(() => task().then(setResult));
  const buyButton = (
    <Button
      variant="primary"
      icon={Star}
      label="Buy Premium"
      isFlexible
      isDisabled={isRunning}
      onPress={() => runPurchase(account.purchasePremium)}
    />
  );
  return (
    <Screen title="Premium" errorMessage={errorMessage} footer={!isPremium && buyButton}>
      <Card isInstrument style={{ gap: 0 }}>
        {isPremium ? <ActiveStatus expiresAtMs={expiresAtMs} /> : <Offer />}
      </Card>
      {isActivationPending && (
        <Banner
          tone="warning"
          title="Premium could not be activated yet"
          message="Your payment is safe. The app keeps trying, and you will not pay twice."
        />
      )}
      {!isPremium && result === 'pending' && (
        <Banner title="Payment is pending" message="Premium starts when the store has collected it." />
      )}
      {!isPremium && result === 'none' && (
        <Banner tone="warning" title="No valid purchase was found" message="Check the store account on this phone." />
      )}
      {FEATURES.map(({ icon, title, detail }) => (
        <Row key={title} gap="lg">
          <Icon icon={icon} color="accent" />
          <Column accessible gap="none" isFlexible>
            <Text weight="strong">{title}</Text>
            <Caption>{detail}</Caption>
          </Column>
        </Row>
      ))}
      <Caption>If Premium ends, you keep everything that you have saved, and a running watch goes on.</Caption>
      <Button label="Restore purchase" isDisabled={isRunning} onPress={() => runPurchase(account.restorePurchases)} />
    </Screen>
  );
}
