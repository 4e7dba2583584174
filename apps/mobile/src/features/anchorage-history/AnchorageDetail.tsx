import { computeScopeRatio } from '@skipper/anchor';
import { formatNumber } from '@skipper/geo';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useMemo, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { Screen } from '../../components/screen/Screen';
import { ScreenBody } from '../../components/screen/ScreenBody';
import { formatDateTime } from '../../format/date-time';
import { createQuantity } from '../../format/unit-formatter';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useTimeZone } from '../../hooks/use-time';
import type { Anchorage } from '../../services/anchor/anchorage-history';
import { Button } from '../../ui/controls/Button';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { NAME_FORMAT, NOTES_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { useField } from '../../ui/fields/use-field';
import { Section } from '../../ui/layout/Section';
import { Column } from '../../ui/layout/Stack';
import { AnchorLayer } from '../../ui/map/AnchorPlot';
import { INLINE_MAP_STYLE, MapView } from '../../ui/map/MapView';
import { ReadoutRow } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';

function AnchorageMap({ anchorage }: { anchorage: Anchorage }): ReactNode {
  const { anchorages } = useServices();
  const { id, radiusM } = anchorage;
  const track = useLiveQuery(useMemo(() => anchorages.queryTrack(id), [anchorages, id])).value;
  const data = { anchor: anchorage, radiusM, track, state: 'holding' } as const;
  return (
    <MapView
      label="Map of the anchor, the alarm circle and the boat’s track"
      style={INLINE_MAP_STYLE}
      focus={{ center: anchorage, radiusM }}
      renderLayers={({ projectPosition, metersPerDp }) => (
        <AnchorLayer data={data} center={projectPosition(anchorage)} metersPerDp={metersPerDp} />
      )}
    />
  );
}

function AnchorageFacts({ anchorage }: { anchorage: Anchorage }): ReactNode {
  const { depthM, rodeM, bowHeightM, droppedAtMs, endedAtMs, vesselName, alarms } = anchorage;
  const units = useUnits();
  const timeZone = useTimeZone();
  const scopeRatio = rodeM && depthM && computeScopeRatio({ rodeM, depthM, bowHeightM: bowHeightM ?? 0 });
  return (
    <>
      <ReadoutRow
        readouts={[
          { label: 'Depth', quantity: units.formatLength(depthM) },
          { label: 'Rode', quantity: units.formatRange(rodeM) },
          { label: 'Scope', quantity: createQuantity(scopeRatio ? formatNumber(scopeRatio, 1, 'down') : null, ': 1') },
        ]}
      />
      <Column gap="none">
        <Text weight="strong" selectable>
          {units.formatPosition(anchorage, 1)}
        </Text>
        <Caption>{`${vesselName ? `${vesselName} arrived` : 'Arrived'} ${formatDateTime(droppedAtMs, timeZone)}`}</Caption>
        {endedAtMs !== null && <Caption>{`Left ${formatDateTime(endedAtMs, timeZone)}`}</Caption>}
      </Column>
      <Section title={alarms.length > 0 ? 'Alarms' : 'No alarms'}>
        {alarms.map(({ id, title, raisedAtMs, distanceM }) => (
          <Column key={id} accessible gap="none">
            <Text>{distanceM === null ? title : `${title}, ${units.formatRange(distanceM).text} from the anchor`}</Text>
            <Caption>{formatDateTime(raisedAtMs, timeZone)}</Caption>
          </Column>
        ))}
      </Section>
    </>
  );
}

export function AnchorageDetail({ watchId, onDelete }: { watchId: string; onDelete?: () => void }): ReactNode {
  const { anchorages } = useServices();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const { value: anchorage, hasFailed } = useLiveQuery(
    useMemo(() => anchorages.queryAnchorage(watchId), [anchorages, watchId]),
  );
  const nameField = useField(NAME_FORMAT, { defaultValue: anchorage?.name });
  const notesField = useField(NOTES_FORMAT, { defaultValue: anchorage?.notes });
  const [name, notes] = [nameField, notesField].map((field) =>
    field.isEdited && field.isValid ? (field.value ?? '') : undefined,
  );

  useEffect(() => {
    if (name !== undefined || notes !== undefined) anchorages.updateAnchorage(watchId, { name, notes });
  }, [anchorages, watchId, name, notes]);

  const confirmDeletion = (): void =>
    requestConfirmation({
      title: 'Delete this anchorage?',
      message: 'Its track, alarms and notes go too.',
      onConfirm: () => runAction(() => anchorages.deleteAnchorage(watchId).then(onDelete)),
    });

  return (
    <ScreenBody errorMessage={errorMessage}>
      {hasFailed && <LoadFailureBanner />}
      {anchorage && (
        <>
          <AnchorageMap anchorage={anchorage} />
          <AnchorageFacts anchorage={anchorage} />
          <TextField label="Name" hint="Saved as you type" autoCapitalize="words" field={nameField} />
          <TextField label="Notes" hint="Holding, shelter, landing" multiline field={notesField} />
          <Button variant="destructive" icon={Trash} label="Delete anchorage" onPress={confirmDeletion} />
        </>
      )}
    </ScreenBody>
  );
}

export function AnchorageScreen(): ReactNode {
  const { watchId } = useRouteParams<'Anchorage'>();
  return (
    <Screen title="Anchorage" hasOwnScrolling>
      <AnchorageDetail watchId={watchId} onDelete={useAppNavigation().goBack} />
    </Screen>
  );
}
