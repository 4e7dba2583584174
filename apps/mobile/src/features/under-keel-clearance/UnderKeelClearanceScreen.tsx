import { computeClearance, type ClearanceLimit } from '@skipper/tides';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ClearanceFields, useClearanceForm } from '../../components/tides/ClearanceFields';
import { formatClearance, formatShortfall } from '../../components/tides/tide-text';
import { formatClearanceWorking } from '../../components/tides/working-text';
import { Choice } from '../../ui/controls/Choice';
import { Banner } from '../../ui/feedback/Banner';
import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Readout } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';
import { ClearanceDiagram } from './ClearanceDiagram';
import { TideHeightFields, useTideHeightForm } from './TideHeightFields';

const MINIMUM_FULL_HEIGHT_DP = 760;
const KIND_OPTIONS = [
  { value: 'depth', label: 'Keel' },
  { value: 'bridge', label: 'Bridge' },
] as const;

const LABELS = {
  depth: { clearance: 'Under the keel', available: 'Water depth', contact: 'Aground' },
  bridge: { clearance: 'Over the mast', available: 'Bridge clears', contact: 'Too tall' },
} as const;

export function UnderKeelClearanceScreen(): ReactNode {
  const units = useUnits();
  const { heightDp } = useWindowLayout();
  const { fontScale } = useTheme();
  const [kind, setKind] = useState<ClearanceLimit['kind']>('depth');
  const form = useClearanceForm(kind, 'Margin');
  const tideForm = useTideHeightForm();
  const { limit } = form;
  const { heightM, allowanceM } = tideForm;
  const labels = LABELS[kind];
  const result =
    limit && heightM !== null
      ? {
          ...computeClearance(limit, heightM, allowanceM),
          marginM: limit.marginM,
          working: formatClearanceWorking(units, limit, heightM, allowanceM),
        }
      : null;
  const isBelowMargin = result?.isSufficient === false;

  // In a short window the warning takes the diagram's space, so that it needs no scrolling.
  const hasDiagram = !isBelowMargin || heightDp / fontScale >= MINIMUM_FULL_HEIGHT_DP;

  const renderSummary = ({ isCompact }: { isCompact: boolean }): ReactNode => (
    <>
      <Card isInstrument style={{ gap: 0 }}>
        <Row justify="space-between" align="flex-end">
          <Readout
            label={labels.clearance}
            size={isCompact ? 'small' : 'medium'}
            widthShare={0.6}
            color={isBelowMargin ? 'alarm' : 'text'}
            quantity={formatClearance(units, result?.clearanceM)}
          />
          <Readout
            label={labels.available}
            size={isCompact ? 'compact' : 'small'}
            color="accent"
            align="right"
            widthShare={0.38}
            quantity={formatClearance(units, result ? Math.max(0, result.availableM) : undefined)}
          />
        </Row>
        <Caption>{result?.working ?? form.missingText ?? tideForm.missingText}</Caption>
        {!isCompact && hasDiagram && <ClearanceDiagram kind={kind} clearance={result} />}
      </Card>
      {isBelowMargin && (
        <Banner
          tone="alarm"
          title={
            result.clearanceM < 0
              ? `${labels.contact} by ${formatShortfall(units, -result.clearanceM)}`
              : 'Warning: below your margin'
          }
          message={
            isCompact
              ? undefined
              : `${formatShortfall(units, result.shortfallM)} short of the ${units.formatDimension(result.marginM)} you want clear.`
          }
        />
      )}
    </>
  );

  return (
    <Screen title="Under Keel Clearance" renderSummary={renderSummary}>
      <Choice label="Clearance to check" isLabelHidden options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <ClearanceFields form={form}>
        <TideHeightFields form={tideForm} />
      </ClearanceFields>
    </Screen>
  );
}
