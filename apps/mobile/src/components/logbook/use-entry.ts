export function useEntry(entryId: string): AsyncValue<LogEntry | null> {
  const { logbook } = useServices();
  return useLiveQuery(useMemo(() => logbook.queryEntry(entryId), [logbook, entryId]));
}
