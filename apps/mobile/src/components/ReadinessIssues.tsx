import type { ReactNode } from 'react';
import { useSettingsAction } from '../hooks/use-settings-action';
import type { ReadinessIssue } from '../services/anchor/readiness-issues';
import { Banner } from '../ui/feedback/Banner';

function IssueBanner({ issue: { title, remedy, settingsPage, isBlocking } }: { issue: ReadinessIssue }): ReactNode {
  const action = useSettingsAction(settingsPage ?? 'app');
  return (
    <Banner tone={isBlocking ? 'alarm' : 'warning'} title={title} message={remedy} action={settingsPage && action} />
  );
}

export function ReadinessIssues({ issues }: { issues: readonly ReadinessIssue[] }): ReactNode {
  return issues.map((issue) => <IssueBanner key={issue.title} issue={issue} />);
}
