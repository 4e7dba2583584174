import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { PositionPicker } from '../../components/PositionPicker';
import { Screen } from '../../components/screen/Screen';
import type { GateReference, Waypoint } from '../../db/schema/passages';
import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/controls/Button';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { createPositionFormat, NAME_FORMAT } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { readFieldValues, useField } from '../../ui/fields/use-field';
import { Section } from '../../ui/layout/Section';
import { Row } from '../../ui/layout/Stack';
import { RouteLayer } from '../../ui/map/RouteLayer';
import { useUnits } from '../../ui/units';
import { WaypointGates } from './WaypointGates';

export function WaypointScreen(): ReactNode {
  const { passages, platform } = useServices();
  const { passageId, waypointId } = useRouteParams<'Waypoint'>();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const waypoints =
    useLiveQuery(useMemo(() => passages.queryPassage(passageId), [passages, passageId])).value?.waypoints ?? [];
  const storedIndex = waypoints.findIndex(({ id }) => id === waypointId);
  const waypoint = waypoints[storedIndex];
  const others = waypoints.filter((other) => other !== waypoint);
  const [chosenIndex, setChosenIndex] = useState<number>();
  const index = chosenIndex ?? (waypoint ? storedIndex : others.length);
  const [chosenGates, setChosenGates] = useState<readonly GateReference[]>();
  const gates = chosenGates ?? waypoint?.gates;
  const fields = {
    name: useField(NAME_FORMAT, { defaultValue: waypoint?.name }),
    position: useField(createPositionFormat(useUnits()), {
      defaultValue: waypoint,
      requiredMessage: 'Enter the waypoint’s position.',
    }),
  };
  const leaveScreen = useDiscardGuard(
    (chosenIndex ?? chosenGates) !== undefined || fields.name.isEdited || fields.position.isEdited,
  );

  async function replaceWaypoint(...replacements: Waypoint[]): Promise<void> {
    await passages.updatePassage(passageId, (passage) => {
      const nextWaypoints = passage.waypoints.filter(({ id }) => id !== waypointId);
      nextWaypoints.splice(index, 0, ...replacements);
      return { waypoints: nextWaypoints };
    });
    leaveScreen();
  }

  async function saveWaypoint(): Promise<void> {
    const { name, position } = readFieldValues(fields);
    const id = waypointId ?? platform.device.createUuid();
    if (position)
      await replaceWaypoint({
        ...waypoint,
        id,
        gates,
        lat: position.lat,
        lon: position.lon,
        name: name ?? `Waypoint ${others.length + 1}`,
      });
  }

  const confirmDeletion = (): void =>
    requestConfirmation({
      title: 'Delete this waypoint?',
      message: 'The legs on each side become one.',
      onConfirm: () => runAction(replaceWaypoint),
    });

  return (
    <Screen
      title={waypointId ? 'Edit waypoint' : 'New waypoint'}
      errorMessage={errorMessage}
      footer={<Button variant="primary" icon={Check} label="Save" isFlexible onPress={() => runAction(saveWaypoint)} />}
    >
      <TextField label="Name" autoCapitalize="words" field={fields.name} />
      <PositionPicker
        label="Position"
        field={fields.position}
        nearbyPosition={others[index - 1]}
        renderLayers={(viewport) => <RouteLayer positions={waypoints} viewport={viewport} />}
      />
      <WaypointGates gates={gates ?? []} onChange={setChosenGates} />
      {others.length > 0 && (
        <Section title={`Number ${index + 1}, ${index === 0 ? 'the start' : `after ${others[index - 1]?.name}`}`}>
          <Row canWrap>
            <Button
              icon={ArrowUp}
              label="Move earlier"
              isFlexible
              isDisabled={index === 0}
              onPress={() => setChosenIndex(index - 1)}
            />
            <Button
              icon={ArrowDown}
              label="Move later"
              isFlexible
              isDisabled={index === others.length}
              onPress={() => setChosenIndex(index + 1)}
            />
          </Row>
        </Section>
      )}
      {waypoint && <Button variant="destructive" icon={Trash} label="Delete waypoint" onPress={confirmDeletion} />}
    </Screen>
  );
}
