import { DAY_MS, HOUR_MS } from '@skipper/geo';
import { findGateSchedule } from '@skipper/tides';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Fence from 'lucide-react-native/icons/fence';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { NoteRow } from '../../components/planning/NoteRow';
import { useTimeZone } from '../../hooks/use-time';
import type { AttachedGate } from '../../services/planning/departure-plan';
import { describeGateArrival, type GateText } from './waypoint-text';

const STATE_STYLES = {
  open: { icon: CircleCheck, color: 'ok' },
  closed: { icon: TriangleAlert, color: 'alarm' },
  unknown: { icon: Fence, color: 'warning' },
} as const;
const DELETED_TEXT: GateText = { state: 'unknown', status: 'gate deleted', detail: 'It cannot be checked' };
const NO_ETA_TEXT: GateText = { state: 'unknown', status: 'not known', detail: 'It needs an arrival time' };

export function GateNote({
  attachedGate: { gate, name },
  arrivalMs,
}: {
  attachedGate: AttachedGate;
  arrivalMs: number | null;
}): ReactNode {
  const timeZone = useTimeZone();
  // Under way arrivalMs changes with each fix; the schedule changes only with its hour.
  const hourMs = arrivalMs && Math.round(arrivalMs / HOUR_MS) * HOUR_MS;
  const schedule = useMemo(
    () => (gate && hourMs ? findGateSchedule(gate, { startMs: hourMs - DAY_MS, endMs: hourMs + DAY_MS }) : null),
    [gate, hourMs],
  );
  const fallbackText = gate ? NO_ETA_TEXT : DELETED_TEXT;
  const { state, status, detail } =
    schedule && arrivalMs ? describeGateArrival(schedule, arrivalMs, timeZone) : fallbackText;
  return <NoteRow {...STATE_STYLES[state]} title={`${name}: ${status}`} detail={detail} isCompact />;
}
