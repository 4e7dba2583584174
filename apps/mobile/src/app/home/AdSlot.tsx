import { useEffect, type ReactNode } from 'react';
import { FaultBoundary } from '../../components/FaultBoundary';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { Button } from '../../ui/controls/Button';
import { Column } from '../../ui/layout/Stack';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useTheme } from '../../ui/theme/theme';
import { TOUCH_TARGET_DP } from '../../ui/theme/tokens';

/** Has a fixed height, so nothing moves when an ad loads. It stays empty at night, because an ad has any colour. */
export function AdSlot(): ReactNode {
  const { adConsent, lifecycle, platform } = useServices();
  const consent = useStore(adConsent.store);
  const { isNight } = useTheme();
  useEffect(() => lifecycle.runTask('loadConsent', adConsent.loadConsent), [adConsent, lifecycle]);
  const editConsent = (): void => lifecycle.runTask('editConsent', adConsent.editConsent);
  return (
    <Column align="center" justify="center" style={{ height: TOUCH_TARGET_DP.minimum }}>
      {consent && !isNight && (
        <FaultBoundary>
          <FontScaleLimit maximum={1.15}>
            {consent.canRequestAds ? (
              <platform.ads.Banner />
            ) : (
              <Button variant="plain" label="Choose your ad privacy" onPress={editConsent} />
            )}
          </FontScaleLimit>
        </FaultBoundary>
      )}
    </Column>
  );
}
