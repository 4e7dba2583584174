import { isFixAccurate } from '@skipper/anchor';
import { formatAge, formatClockTimeWithSeconds, formatDuration, formatPosition, SECOND_MS } from '@skipper/geo';
import { useState, type ReactNode } from 'react';
import { LocationPrompt } from '../../components/LocationPrompt';
import { formatBearing } from '../../format/unit-formatter';
import { useServices } from '../../hooks/use-services';
import { useTimeZone } from '../../hooks/use-time';
import { MAXIMUM_MARK_FIX_OFFSET_MS, type MobEvent, type MobMark } from '../../services/mob/mob-state';
import { Choice } from '../../ui/controls/Choice';
import { Banner } from '../../ui/feedback/Banner';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Readout } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP } from '../../ui/theme/tokens';
import { useUnits } from '../../ui/units';
import type { MobGuidance } from './use-mob-guidance';

const ANNOUNCEMENT_INTERVAL_MS = 10 * SECOND_MS;
/** At a font scale of 1. A line never breaks inside a coordinate. */
const POSITION_CARD_WIDTH_DP = { oneLine: 335, twoLines: 185 } as const;

function describeFixOffset({ position }: MobMark): string | null {
  if (!position) return 'No position yet. The time is saved, and the first fix will be added.';
  const { fixOffsetMs } = position;
  if (Math.abs(fixOffsetMs) <= MAXIMUM_MARK_FIX_OFFSET_MS) return null;
  const duration = formatDuration(Math.abs(fixOffsetMs));
  return fixOffsetMs < 0 ? `This fix was ${duration} old when marked.` : `This fix came ${duration} after the tap.`;
}

function MarkCard({ mark }: { mark: MobMark }): ReactNode {
  const offsetText = describeFixOffset(mark);
  const { contentWidthDp } = useWindowLayout();
  const requiredWidthDp = POSITION_CARD_WIDTH_DP[useTheme().fontScale > 1 ? 'twoLines' : 'oneLine'];
  return (
    <Card accessible style={{ gap: 0, paddingVertical: SPACING_DP.md }}>
      <Caption>{`For the radio · marked ${formatClockTimeWithSeconds(mark.markedAt.timeMs, 'UTC')} UTC`}</Caption>
      {mark.position && (
        <FontScaleLimit maximum={contentWidthDp / requiredWidthDp}>
          <Text size="title" weight="bold">
            {formatPosition(mark.position, 'ddm')}
          </Text>
        </FontScaleLimit>
      )}
      {offsetText ? (
        <Caption weight="bold" color="warning">
          {offsetText}
        </Caption>
      ) : (
        <Caption>Where they fell. They drift with the stream.</Caption>
      )}
    </Card>
  );
}

export function MobDetails({ event, guidance }: { event: MobEvent; guidance: MobGuidance }): ReactNode {
  const { mark, fix, staleFixAgeMs, elapsedMs } = guidance;
  const { mob } = useServices();
  const timeZone = useTimeZone();
  const { formatRange } = useUnits();
  const distance = formatRange(guidance.distanceM);
  const bearing = formatBearing(guidance.bearingDeg);
  const accuracyWarning = fix && !isFixAccurate(fix) ? `Poor GPS: ±${formatRange(fix.accuracyM).text}` : null;
  const fixWarning = staleFixAgeMs === null ? accuracyWarning : `No GPS: last known, ${formatAge(staleFixAgeMs)}`;
  const color = fixWarning === null ? 'text' : 'textSecondary';

  const periodIndex = Math.floor(elapsedMs / ANNOUNCEMENT_INTERVAL_MS);
  const [announcement, setAnnouncement] = useState({ periodIndex: -1, text: '' });
  if (announcement.periodIndex !== periodIndex) {
    setAnnouncement({ periodIndex, text: `${distance.spokenText}, bearing ${bearing.spokenText}` });
  }
  useAnnouncement(announcement.text);

  const markOptions = event.marks.map(({ id, markedAt, position }, index) => ({
    value: id,
    label: `Mark ${index + 1} · ${formatClockTimeWithSeconds(markedAt.timeMs + Math.max(0, position?.fixOffsetMs ?? 0), timeZone)}`,
  }));

  return (
    <>
      <Row justify="space-between" align="flex-end">
        <Readout label="Distance" size="large" color={color} widthShare={0.6} quantity={distance} />
        <Readout label="Bearing" size="medium" color={color} widthShare={0.4} quantity={bearing} />
      </Row>
      {fixWarning !== null && <Banner tone="warning" title={fixWarning} />}
      {mark && <MarkCard mark={mark} />}
      {markOptions.length > 1 && (
        <Choice
          label="Steer to"
          isLabelHidden
          options={markOptions}
          value={event.targetMarkId}
          onChange={mob.selectTarget}
        />
      )}
      <LocationPrompt reason="To guide you back, MOB needs your position." />
    </>
  );
}
