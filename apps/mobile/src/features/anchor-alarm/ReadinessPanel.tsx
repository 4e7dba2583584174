import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import type { ReadinessIssue } from '../../services/anchor/readiness-issues';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { Caption } from '../../ui/text/Text';

export function ReadinessIssues({ issues }: { issues: readonly ReadinessIssue[] }): ReactNode {
  const { lifecycle, platform } = useServices();
  return issues.map(({ title, remedy, settingsPage, isBlocking }) => (
    <Banner
      key={title}
      tone={isBlocking ? 'alarm' : 'warning'}
      title={title}
      message={remedy}
      action={
        settingsPage && {
          label: 'Open Settings',
          onPress: () => lifecycle.runTask('openSettings', () => platform.device.openSettings(settingsPage)),
        }
      }
    />
  ));
}

export function SoundTest(): ReactNode {
  const { alarms, platform } = useServices();
  return (
    <>
      <Button icon={Volume2} label="Test sound" onPress={() => alarms.testSound()} />
      {platform.device.os === 'ios' && (
        <Caption>
          The alarm rings in silent mode too. The notice that the app has been stopped does not, so leave the ringer on.
        </Caption>
      )}
    </>
  );
}
