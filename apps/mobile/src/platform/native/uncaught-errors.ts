import type { ErrorUtils } from 'react-native';

/**
 * Error boundaries do not cover event handlers or timers. In a release build, an exception in one is fatal by default
 * and ends the process with its monitors.
 */
export function reportUncaughtErrorsAsNonFatal(errorUtils: ErrorUtils): void {
  const defaultHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error) => defaultHandler(error, false));
}
