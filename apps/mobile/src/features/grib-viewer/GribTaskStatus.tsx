import type { ReactNode } from 'react';
import { Banner } from '../../ui/feedback/Banner';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import type { GribTask } from './use-grib-task';

/** The progress or the failure of task. Renders nothing for a quick, successful one. */
export function GribTaskStatus({ task }: { task: GribTask<unknown> }): ReactNode {
  const { errorMessage, progress, cancelTask, retryTask } = task;
  if (errorMessage)
    return <Banner tone="warning" title={errorMessage} action={{ label: 'Retry', onPress: retryTask }} />;
  return progress !== undefined && <ProgressBar label="Reading GRIB file" fraction={progress} onCancel={cancelTask} />;
}
