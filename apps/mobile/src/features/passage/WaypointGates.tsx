import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { LoadFailureBanner } from '../../components/LoadFailureBanner';
import { describeGate } from '../../components/tides/gate-text';
import { useTools } from '../../components/tools/use-tools';
import type { GateReference } from '../../db/schema/passages';
import { useLiveQuery } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import { listAttachedGates } from '../../services/planning/departure-plan';
import { Button } from '../../ui/controls/Button';
import { SwitchRow } from '../../ui/controls/ListRow';
import { Section } from '../../ui/layout/Section';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';

interface WaypointGatesProps {
  readonly gates: readonly GateReference[];
  readonly onChange: (gates: readonly GateReference[]) => void;
}

/** Attaching a gate requires Premium; detaching one does not. */
export function WaypointGates({ gates, onChange }: WaypointGatesProps): ReactNode {
  const { openTool, requirePremium } = useTools();
  const units = useUnits();
  const { value: savedGates, hasFailed } = useLiveQuery(useServices().tideGates.gatesQuery);
  if (!savedGates) return hasFailed && <LoadFailureBanner />;
  const options = [
    ...listAttachedGates({ gates }, savedGates).filter(({ gate }) => !gate),
    ...savedGates.map((gate) => ({ id: gate.id, name: gate.name, gate })),
  ];
  return (
    <Section title="Tide gates here">
      {options.length === 0 && (
        <Caption>Save a bar, bridge or race as a gate, and the passage checks your ETA.</Caption>
      )}
      {options.map(({ id, name, gate }) => (
        <SwitchRow
          key={id}
          title={name}
          detail={gate ? describeGate(units, gate) : 'This gate was deleted'}
          isOn={gates.some((reference) => reference.id === id)}
          onChange={(isOn) =>
            isOn
              ? requirePremium(() => onChange([...gates, { id, name }]))
              : onChange(gates.filter((reference) => reference.id !== id))
          }
        />
      ))}
      <Button icon={Plus} label="New gate" onPress={() => openTool('tide-gate')} />
    </Section>
  );
}
