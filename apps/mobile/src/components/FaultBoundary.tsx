import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../hooks/use-services';

/** Logs an exception in children and shows fallback in their place. */
export function FaultBoundary({ fallback = null, children }: { fallback?: ReactNode; children: ReactNode }): ReactNode {
  const { logger } = useServices().platform;
  return (
    <ErrorBoundary fallback={fallback} onError={(error) => logger.logError('render failed', error)}>
      {children}
    </ErrorBoundary>
  );
}
