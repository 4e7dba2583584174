import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import {
  describeFixAge,
  formatPositionReport,
  getEntryPosition,
  listEntryReadings,
} from '../../services/logbook/entry-description';
import type { LogEntry } from '../../services/logbook/entry-repository';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Card } from '../../ui/layout/Card';
import { Column, Row } from '../../ui/layout/Stack';
import { ReadoutRow } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useUnits } from '../../ui/units';

/** The position and the readings of an entry. A snapshot also shows which are missing. */
export function EntryReadings({ entry }: { entry: LogEntry }): ReactNode {
  const units = useUnits();
  const position = getEntryPosition(entry);
  const fixAgeText = describeFixAge(entry);
  const readouts = listEntryReadings(entry, units, entry.type === 'snapshot');
  return (
    <Card isInstrument={readouts.length > 0}>
      <Column gap="none">
        <Caption>
          {entry.accuracyM === null ? 'Position' : `Position, ±${units.formatRange(entry.accuracyM).text}`}
        </Caption>
        <FontScaleLimit maximum={1.5}>
          <Text size={readouts.length > 0 ? 'title' : 'body'} weight="bold" selectable>
            {position ? units.formatPosition(position) : 'No position'}
          </Text>
        </FontScaleLimit>
      </Column>
      {fixAgeText ? (
        <Row>
          <Chip icon={TriangleAlert} tone="warning" text={`GPS ${fixAgeText}`} />
        </Row>
      ) : null}
      {readouts.length > 0 && <ReadoutRow readouts={readouts} />}
    </Card>
  );
}

export function SharePositionButton({ entry }: { entry: LogEntry }): ReactNode {
  const { lifecycle, platform } = useServices();
  const units = useUnits();
  const sharePosition = (): void =>
    lifecycle.runTask('shareText', () => platform.sharing.shareText(formatPositionReport(entry, units)));
  return getEntryPosition(entry) && <Button icon={Share2} label="Share position" onPress={sharePosition} />;
}
