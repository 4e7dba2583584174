import { computeDistanceM } from '@skipper/geo';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { ReadinessIssues } from '../../components/ReadinessIssues';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { Button } from '../../ui/controls/Button';
import { Choice } from '../../ui/controls/Choice';
import { NumberField } from '../../ui/fields/NumberField';
import { PositionField, TextField } from '../../ui/fields/TextField';
import { Section } from '../../ui/layout/Section';
import { Caption } from '../../ui/text/Text';
import { DistanceSummary } from './DistanceSummary';
import { OutlookButton } from './OutlookButton';
import { RadiusSuggestions } from './RadiusSuggestions';
import { SoundTest } from './SoundTest';
import type { AnchorStatus } from './use-anchor-status';
import type { WatchForm } from './use-watch-form';

const BEARING_REFERENCE_OPTIONS = [
  { value: 'true', label: 'True' },
  { value: 'magnetic', label: 'Magnetic' },
] as const;

interface WatchFormPanelProps {
  readonly status: AnchorStatus;
  readonly form: WatchForm;
  readonly onApplyOffset: () => void;
}

export function WatchFormPanel({ status, form, onApplyOffset }: WatchFormPanelProps): ReactNode {
  const { fields, offsetFields } = form;
  const permission = useStore(useServices().permissions.store, (statuses) => statuses.backgroundLocation);
  const distanceM = status.fix && fields.anchor.value && computeDistanceM(fields.anchor.value, status.fix);
  return (
    <>
      <DistanceSummary status={status} distanceM={distanceM} radiusM={fields.radiusM.value} size="medium" />
      {permission === 'undetermined' && !status.issues[0]?.isBlocking && (
        <Caption>
          To wake you, the alarm needs your location while the screen is off. When asked, choose “Always”.
        </Caption>
      )}
      <ReadinessIssues issues={status.issues} />
      <NumberField label="Radius" hint="Of the alarm circle" field={fields.radiusM} />
      <NumberField label="Rode out" hint="Suggests a radius" field={fields.rodeM} />
      <RadiusSuggestions form={form} />
      <NumberField label="Depth" hint={form.depthHint} field={fields.depthM} />
      <OutlookButton unsavedForm={status.watch ? undefined : form} />
      <Section title="Anchored a while ago?">
        <Caption>Drag the pin, or say where the anchor lies from the boat.</Caption>
        <NumberField label="Bearing" hint="Boat to anchor" field={offsetFields.bearingDeg} />
        <Choice
          label="Kind of north"
          isLabelHidden
          options={BEARING_REFERENCE_OPTIONS}
          value={form.bearingReference}
          onChange={form.setBearingReference}
        />
        <NumberField label="Distance" hint="From this phone" field={offsetFields.distanceM} />
        <Button icon={Compass} label="Place anchor by bearing" onPress={onApplyOffset} />
      </Section>
      {status.watch && <PositionField label="Anchor position" field={fields.anchor} />}
      <TextField label="Anchorage name" autoCapitalize="words" field={fields.name} />
      <SoundTest />
    </>
  );
}
