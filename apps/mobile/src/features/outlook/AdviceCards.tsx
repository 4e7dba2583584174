import type { Position } from '@skipper/geo';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Sailboat from 'lucide-react-native/icons/sailboat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { NoteRow } from '../../components/planning/NoteRow';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/controls/Button';
import { Banner, ErrorBanner } from '../../ui/feedback/Banner';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP } from '../../ui/theme/tokens';
import type { Advice, DataGap } from './outlook-advice';

const ICONS = {
  aground: TriangleAlert,
  back: RotateCcw,
  clearance: ArrowDownToLine,
  depth: ArrowDownToLine,
  gust: Wind,
  rode: Ruler,
  swing: CircleDashed,
  tide: Waves,
  veer: RotateCw,
  vessel: Sailboat,
  wind: Wind,
} as const;

export function AdviceCards({ advice }: { advice: readonly Advice[] }): ReactNode {
  const { colors } = useTheme();
  const grounding = advice.find(({ kind }) => kind === 'aground');
  const warnings = advice.filter((item) => item !== grounding);
  return (
    <>
      {grounding && <Banner tone="alarm" title={grounding.title} message={grounding.detail} />}
      {warnings.length > 0 && (
        <Card style={{ backgroundColor: colors.warningSurface, padding: SPACING_DP.md }}>
          {warnings.map(({ kind, title, detail }) => (
            <NoteRow key={title} icon={ICONS[kind]} color="warning" title={title} detail={detail} />
          ))}
        </Card>
      )}
    </>
  );
}

export function DataGapCard({ gaps, position }: { gaps: readonly DataGap[]; position: Position | null }): ReactNode {
  const { forecasts } = useServices();
  const { runAction, isRunning, errorMessage } = useAction('No forecast came. Check your connection and try again.');
  return (
    <Card style={{ padding: SPACING_DP.md }}>
      <Text role="heading" aria-level={2} weight="bold" color="warning">
        Not fully checked
      </Text>
      {gaps.map(({ kind, title, detail }) => (
        <NoteRow key={title} icon={ICONS[kind]} color="textSecondary" title={title} detail={detail} isCompact />
      ))}
      {position && gaps.some(({ kind }) => kind === 'wind') && (
        <>
          <Button
            variant="outlined"
            label="Get forecast"
            isDisabled={isRunning}
            onPress={() => runAction(() => forecasts.refreshForecast(position))}
          />
          <ErrorBanner message={errorMessage} />
        </>
      )}
    </Card>
  );
}
