import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { ListRow, SwitchRow } from '../../ui/controls/ListRow';
import { Column } from '../../ui/layout/Stack';
import { Icon } from '../../ui/text/Icon';
import { useUnits } from '../../ui/units';
import type { WatchForm } from './use-watch-form';

export function RadiusSuggestions({ form: { fields, suggestedRadii, values } }: { form: WatchForm }): ReactNode {
  const { isDragWarningEnabled, usesGpsAllowance } = useServices().anchorOptions;
  const isWarningOn = useStore(isDragWarningEnabled);
  const { formatRange } = useUnits();
  if (!suggestedRadii) return null;
  const { baseM, withAllowanceM } = suggestedRadii;
  const options = [
    {
      radiusM: baseM,
      name: values.boatLengthM ? 'Rode plus boat length' : 'Rode alone, as no boat length is set',
      detail: 'Rings soonest, but GPS error sets it off on many nights',
    },
    {
      radiusM: withAllowanceM,
      name: 'With GPS allowance',
      detail: `Far fewer false alarms, but rings ${formatRange(withAllowanceM - baseM).text} later`,
    },
  ];
  return (
    <>
      <Column role="radiogroup" aria-label="Suggested radius" gap="xs">
        {options.map(({ radiusM, name, detail }, index) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={fields.radiusM.value === radiusM}
            title={`${name}: ${formatRange(radiusM).text}`}
            detail={detail}
            accessory={fields.radiusM.value === radiusM && <Icon icon={Check} color="accent" />}
            onPress={() => {
              fields.radiusM.setValue(radiusM);
              usesGpsAllowance.setValue(index === 1);
            }}
          />
        ))}
      </Column>
      <SwitchRow
        title="Early drag warning"
        detail="Wakes you when the track suggests dragging"
        isOn={isWarningOn}
        onChange={isDragWarningEnabled.setValue}
      />
    </>
  );
}
