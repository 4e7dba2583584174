import { useEffect } from 'react';
import { useServices } from './use-services';
import { useIsVisible } from './use-visibility';

/** Keeps the display on while the calling screen is visible. */
export function useScreenAwake(): void {
  const { lifecycle, platform } = useServices();
  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) return undefined;
    lifecycle.runTask('setScreenAwake', () => platform.device.setScreenAwake(true));
    return () => lifecycle.runTask('setScreenAwake', () => platform.device.setScreenAwake(false));
  }, [isVisible, lifecycle, platform]);
}
