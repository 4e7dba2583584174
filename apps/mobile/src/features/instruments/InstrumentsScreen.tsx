import type { ReactNode } from 'react';
import * as v from 'valibot';
import { createBoatFormat } from '../../components/fields/boat-formats';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/use-action';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { Button } from '../../ui/controls/Button';
import { createLengthFormat, createSpeedFormat } from '../../ui/fields/number-formats';
import { NumberField } from '../../ui/fields/NumberField';
import { createSchemaFormat } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { readFieldValues, useField } from '../../ui/fields/use-field';
import { Section } from '../../ui/layout/Section';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { InstrumentSummary } from './InstrumentSummary';

const HOST_MESSAGE = 'Enter the gateway’s IP address or name, without the port.';
const PORT_MESSAGE = 'Enter a port from 1 to 65535.';
const HOST_FORMAT = createSchemaFormat(v.pipe(v.string(), v.trim(), v.regex(/^[\w.-]{1,253}$/)), HOST_MESSAGE);
const PORT_FORMAT = createSchemaFormat(
  v.pipe(
    v.string(),
    v.trim(),
    v.digits(),
    v.check((text) => Number(text) >= 1 && Number(text) <= 65_535),
  ),
  PORT_MESSAGE,
);

export function InstrumentsScreen(): ReactNode {
  const { instruments, instrumentLimits } = useServices();
  const gateway = useStore(instruments.gateway);
  const limits = useStore(instrumentLimits);
  const units = useUnits();
  const { runAction, errorMessage } = useAction();
  const fields = {
    host: useField(HOST_FORMAT, { defaultValue: gateway.host || null, requiredMessage: HOST_MESSAGE }),
    port: useField(PORT_FORMAT, { defaultValue: String(gateway.port), requiredMessage: PORT_MESSAGE }),
    offsetM: useField(createLengthFormat(units, { maximumM: 20 }), {
      defaultValue: useStore(instruments.transducerDepthM),
    }),
    minimumDepthM: useField(createBoatFormat(units, 'depth'), { defaultValue: limits.minimumDepthM }),
    maximumWindKn: useField(createSpeedFormat(units, { minimumKn: 1, maximumKn: 100, step: 5 }), {
      defaultValue: limits.maximumWindKn,
    }),
  };
  useDiscardGuard(Object.values(fields).some((field) => field.isEdited));

  async function saveSettings(): Promise<void> {
    const { host, port, offsetM, ...nextLimits } = readFieldValues(fields);
    instruments.transducerDepthM.setValue(offsetM);
    instrumentLimits.setValue(nextLimits);
    instruments.gateway.setValue({ isEnabled: true, host: host ?? '', port: Number(port) });
    for (const field of Object.values(fields)) field.resetField();
  }

  return (
    <Screen
      title="Boat instruments"
      subtitle="NMEA 0183 over Wi-Fi"
      errorMessage={errorMessage}
      renderSummary={() => <InstrumentSummary />}
      footer={
        <>
          {gateway.isEnabled && (
            <Button
              label="Disconnect"
              size="primary"
              isFlexible
              onPress={() => instruments.gateway.setValue({ ...gateway, isEnabled: false })}
            />
          )}
          <Button
            variant="primary"
            label={gateway.isEnabled ? 'Save' : 'Connect'}
            isFlexible
            onPress={() => runAction(saveSettings)}
          />
        </>
      }
    >
      <TextField
        label="Gateway address"
        hint="From the gateway’s manual"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        field={fields.host}
      />
      <TextField label="TCP port" inputMode="numeric" field={fields.port} />
      <NumberField label="Offset" hint="Waterline to transducer" field={fields.offsetM} />
      <Caption>Leave the offset empty to use the sounder’s own. The position always comes from this phone.</Caption>
      <Section title="Alarms at anchor">
        <Caption>They ring while the Anchor Alarm is armed. Leave a limit empty to switch it off.</Caption>
        <NumberField label="Shallower than" hint="From waterline" field={fields.minimumDepthM} />
        <NumberField label="Wind above" field={fields.maximumWindKn} />
      </Section>
    </Screen>
  );
}
