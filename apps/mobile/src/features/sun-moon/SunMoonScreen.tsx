import { formatDuration, formatUtcOffset, getDayRange, getIsoDate, MINUTE_MS, type Position } from '@skipper/geo';
import { computeMoonDay, computeSunDay } from '@skipper/geo/astronomy';
import { useMemo, useState, type ReactNode } from 'react';
import { PositionPicker } from '../../components/PositionPicker';
import { Screen } from '../../components/screen/Screen';
import { useApproximatePosition } from '../../hooks/use-approximate-position';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useRoundedTimeMs, useTimeZone } from '../../hooks/use-time';
import { DayNavigator } from '../../ui/controls/DayNavigator';
import { Banner } from '../../ui/feedback/Banner';
import { createPositionFormat } from '../../ui/fields/text-formats';
import { useField } from '../../ui/fields/use-field';
import { Card } from '../../ui/layout/Card';
import { Column, Row } from '../../ui/layout/Stack';
import { Readout } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { describeMoon, describeUnusualDay, formatEventTime } from './sky-text';
import { DaylightBand, MoonDisc } from './SkyDrawings';

const MOON_VISIBILITY_TEXTS = { 'always-up': 'Moon up all day', 'always-down': 'Moon down all day' };

const loadZoneLookup = (): Promise<typeof import('@skipper/geo/time-zone')> => import('@skipper/geo/time-zone');

function SkyDay({
  position,
  isoDate,
  timeZone,
  nowMs,
}: {
  position: Position;
  isoDate: string;
  timeZone: string;
  nowMs: number;
}): ReactNode {
  const sun = useMemo(() => computeSunDay(position, isoDate, timeZone), [position, isoDate, timeZone]);
  const moon = useMemo(() => computeMoonDay(position, isoDate, timeZone), [position, isoDate, timeZone]);
  const renderPair = (timesByLabel: Record<string, number | null>, size?: 'medium'): ReactNode => (
    <Row canWrap justify="space-between">
      {Object.entries(timesByLabel).map(([label, timestampMs], index) => (
        <Readout
          key={label}
          label={label}
          size={size}
          widthShare={0.5}
          align={index === 0 ? 'left' : 'right'}
          quantity={formatEventTime(timestampMs, timeZone)}
        />
      ))}
    </Row>
  );
  return (
    <>
      <Card isInstrument style={{ gap: 0 }}>
        {renderPair({ Sunrise: sun.sunriseMs, Sunset: sun.sunsetMs }, 'medium')}
        <DaylightBand day={getDayRange(isoDate, timeZone)} bands={sun.lightBands} nowMs={nowMs} timeZone={timeZone} />
        <Text weight="strong">{describeUnusualDay(sun) ?? `${formatDuration(sun.daylightMs)} of daylight`}</Text>
      </Card>
      <Card>
        {renderPair({ 'Civil dawn': sun.civilDawnMs, 'Civil dusk': sun.civilDuskMs })}
        {renderPair({ 'Nautical dawn': sun.nauticalDawnMs, 'Nautical dusk': sun.nauticalDuskMs })}
      </Card>
      <Card>
        <Row gap="lg">
          <MoonDisc moon={moon} sizeDp={84} />
          <Column gap="xs" isFlexible>
            <Text weight="strong">{describeMoon(moon)}</Text>
            {moon.visibility === 'rises-or-sets' ? (
              renderPair({ Moonrise: moon.moonriseMs, Moonset: moon.moonsetMs })
            ) : (
              <Caption>{MOON_VISIBILITY_TEXTS[moon.visibility]}</Caption>
            )}
          </Column>
        </Row>
      </Card>
    </>
  );
}

export function SunMoonScreen(): ReactNode {
  const field = useField(createPositionFormat(useUnits()), { defaultValue: useApproximatePosition() });
  const zoneLookup = useAsyncValue(loadZoneLookup).value;
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const phoneTimeZone = useTimeZone();
  const [chosenDate, setChosenDate] = useState<string>();
  const position = field.value;
  const timeZone = position && zoneLookup?.findTimeZone(position);
  const todayIsoDate = getIsoDate(nowMs, timeZone ?? phoneTimeZone);
  const isoDate = chosenDate ?? todayIsoDate;
  return (
    <Screen
      title="Sun & Moon"
      subtitle={
        timeZone
          ? `Local time there · ${formatUtcOffset(getDayRange(isoDate, timeZone).endMs - 1, timeZone)}`
          : undefined
      }
      footer={<DayNavigator isoDate={isoDate} todayIsoDate={todayIsoDate} onChange={setChosenDate} />}
    >
      {!position && <Banner title="Choose a position" message="Use your own, type one, or pick one on the map." />}
      {position && timeZone ? <SkyDay position={position} isoDate={isoDate} timeZone={timeZone} nowMs={nowMs} /> : null}
      <PositionPicker label="Position" field={field} />
    </Screen>
  );
}
