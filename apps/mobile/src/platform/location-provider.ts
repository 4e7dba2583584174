import type { Fix } from '@skipper/geo';
import type { Unsubscribe } from './subscription';

export interface LocationMode {
  /** Requests about one fix a second at the best accuracy, with no distance filter. */
  readonly isWatchingPosition: boolean;
  /**
   * Keeps the process alive in the background: a foreground service with this notification on Android, the location
   * task on iOS. null releases it, including a session that an earlier process left behind.
   */
  readonly backgroundSession: { readonly title: string; readonly body: string } | null;
}

export interface LocationProvider {
  /** Applies mode, or rejects. Calls never overlap, and repeating a mode is harmless. */
  setMode(mode: LocationMode): Promise<void>;
  /** Whether the system would deliver fixes at full rate with the screen off. */
  isBackgroundSessionActive(): Promise<boolean>;
  /** Fixes as the system reports them: possibly cached, repeated or out of order. Unknown accuracy is not delivered. */
  subscribeToFixes(listener: (fix: Fix) => void): Unsubscribe;
  /** True compass heading of the phone's top edge, or null while unknown or unreliable. Foreground only. */
  subscribeToHeading(listener: (headingDeg: number | null) => void): Unsubscribe;
}
