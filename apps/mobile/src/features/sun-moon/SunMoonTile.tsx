import { DAY_MS, getIsoDate, MINUTE_MS } from '@skipper/geo';
import { computeMoonDay, findNightIntervals } from '@skipper/geo/astronomy';
import { useMemo, type ReactNode } from 'react';
import type { TileProps } from '../../components/tools/tool-descriptor';
import { ToolTile } from '../../components/tools/ToolTile';
import { createQuantity } from '../../format/unit-formatter';
import { useApproximatePosition } from '../../hooks/use-approximate-position';
import { useRoundedTimeMs, useTimeZone } from '../../hooks/use-time';
import { Column, Row } from '../../ui/layout/Stack';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { describeMoon, formatEventTime } from './sky-text';
import { MoonDisc } from './SkyDrawings';

/** Shows the next sunrise or sunset on the phone's clock, which needs no time zone data at start-up. */
export function SunMoonTile({ tool }: TileProps): ReactNode {
  const position = useApproximatePosition();
  const timeZone = useTimeZone();
  const nowMs = useRoundedTimeMs(10 * MINUTE_MS);
  const content = useMemo(() => {
    if (!position) return null;
    const [night] = findNightIntervals(position, nowMs, nowMs + DAY_MS);
    const [eventMs, eventName] =
      night && night.startMs <= nowMs ? [night.endMs, 'sunrise'] : [night?.startMs ?? Infinity, 'sunset'];
    const event = createQuantity(eventMs < nowMs + DAY_MS ? formatEventTime(eventMs, timeZone).value : 'No', eventName);
    return { event, moon: computeMoonDay(position, getIsoDate(nowMs, timeZone), timeZone) };
  }, [position, nowMs, timeZone]);
  return (
    <ToolTile tool={tool} summary={content ? `${content.event.text}, ${describeMoon(content.moon)}` : undefined}>
      {content && (
        <Row>
          <Column gap="none" isFlexible>
            <Readout label="Next" isLabelHidden quantity={content.event} />
            <Caption>{describeMoon(content.moon)}</Caption>
          </Column>
          <MoonDisc moon={content.moon} sizeDp={48} />
        </Row>
      )}
    </ToolTile>
  );
}
