import type { ReactNode } from 'react';
import type { UnitPreferences } from '../../format/unit-formatter';
import { useServices } from '../../hooks/use-services';
import { Choice } from '../../ui/controls/Choice';
import { Section } from '../../ui/layout/Section';
import { useUnits } from '../../ui/units';

function UnitChoice<Kind extends keyof UnitPreferences>(props: {
  kind: Kind;
  label: string;
  labels: Record<UnitPreferences[Kind], string>;
}): ReactNode {
  const setting = useServices().preferences.units;
  return (
    <Choice<string>
      label={props.label}
      options={Object.entries<string>(props.labels).map(([value, label]) => ({ value, label }))}
      value={useUnits().preferences[props.kind]}
      onChange={(unit) => setting.updateValue((units) => ({ ...units, [props.kind]: unit }))}
    />
  );
}

export function UnitSettings(): ReactNode {
  return (
    <Section title="Units">
      <UnitChoice kind="length" label="Depth and length" labels={{ m: 'Metres', ft: 'Feet' }} />
      <UnitChoice kind="distance" label="Distance" labels={{ nm: 'Nautical miles', km: 'km', mi: 'Miles' }} />
      <UnitChoice kind="speed" label="Speed" labels={{ kn: 'Knots', 'km/h': 'km/h', mph: 'mph', 'm/s': 'm/s' }} />
      <UnitChoice kind="pressure" label="Pressure" labels={{ hPa: 'hPa', inHg: 'inHg', mmHg: 'mmHg' }} />
      <UnitChoice
        kind="position"
        label="Position format"
        labels={{ ddm: '50°09.21′', dms: '50°09′13″', dd: '50.1535°' }}
      />
    </Section>
  );
}
