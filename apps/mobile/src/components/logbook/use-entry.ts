import { useMemo } from 'react';
import { useLiveQuery, type AsyncValue } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import type { LogEntry } from '../../services/logbook/entry-repository';

export function useEntry(entryId: string): AsyncValue<LogEntry | null> {
  const { logbook } = useServices();
  return useLiveQuery(useMemo(() => logbook.queryEntry(entryId), [logbook, entryId]));
}
