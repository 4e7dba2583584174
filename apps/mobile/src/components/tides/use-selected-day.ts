import { getDayRange, getIsoDate, MINUTE_MS, type TimeRange } from '@skipper/geo';
import { useMemo, useState } from 'react';
import { useRoundedTimeMs } from '../../hooks/use-time';

/** Also the props of DayNavigator. The ranges keep their identity, so they can be dependencies of useMemo. */
export interface SelectedDay {
  readonly nowMs: number;
  readonly isoDate: string;
  readonly todayIsoDate: string;
  readonly range: TimeRange;
  readonly todayRange: TimeRange;
  readonly onChange: (isoDate: string) => void;
}

/** A calendar day in timeZone. While it is today, it advances at midnight. */
export function useSelectedDay(timeZone: string): SelectedDay {
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const todayIsoDate = getIsoDate(nowMs, timeZone);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const isoDate = chosenDate ?? todayIsoDate;
  return {
    nowMs,
    isoDate,
    todayIsoDate,
    range: useMemo(() => getDayRange(isoDate, timeZone), [isoDate, timeZone]),
    todayRange: useMemo(() => getDayRange(todayIsoDate, timeZone), [todayIsoDate, timeZone]),
    onChange: (nextDate) => setChosenDate(nextDate === todayIsoDate ? null : nextDate),
  };
}
