import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import { useSettingsAction } from '../../hooks/use-settings-action';
import type { ReadinessIssue } from '../../services/anchor/readiness-issues';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { Caption } from '../../ui/text/Text';

function IssueBanner({ issue: { title, remedy, settingsPage, isBlocking } }: { issue: ReadinessIssue }): ReactNode {
  const action = useSettingsAction(settingsPage ?? 'app');
  return (
    <Banner tone={isBlocking ? 'alarm' : 'warning'} title={title} message={remedy} action={settingsPage && action} />
  );
}

export function ReadinessIssues({ issues }: { issues: readonly ReadinessIssue[] }): ReactNode {
  return issues.map((issue) => <IssueBanner key={issue.title} issue={issue} />);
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
