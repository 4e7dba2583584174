import type { ReactNode } from 'react';
import { Deferred } from '../../components/Deferred';
import { FaultBoundary } from '../../components/FaultBoundary';
import { SafetyNoticeText } from '../../components/SafetyNoticeText';
import { Screen } from '../../components/screen/Screen';
import { useTools } from '../../components/tools/use-tools';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { Choice } from '../../ui/controls/Choice';
import { Section } from '../../ui/layout/Section';
import { Column } from '../../ui/layout/Stack';
import { useTheme } from '../../ui/theme/theme';
import { UnitSettings } from './UnitSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'day', label: 'Day' },
  { value: 'dark', label: 'Dark' },
  { value: 'night', label: 'Night' },
] as const;

function ThemeSetting(): ReactNode {
  const { colorScheme, isNightTheme } = useServices().preferences;
  const schemeName = useStore(colorScheme);
  return (
    <Section title="Theme">
      <Choice<(typeof THEME_OPTIONS)[number]['value']>
        label="Theme"
        isLabelHidden
        options={THEME_OPTIONS}
        value={useTheme().isNight ? 'night' : schemeName}
        onChange={(value) => {
          isNightTheme.setValue(value === 'night');
          if (value !== 'night') colorScheme.setValue(value);
        }}
      />
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <Column gap="xl">
        <ThemeSetting />
        <UnitSettings />
        <Deferred>
          {useTools().tools.map(({ id, SettingsSection }) => (
            <FaultBoundary key={id}>{SettingsSection && <SettingsSection />}</FaultBoundary>
          ))}
          <Section title="Safety notice">
            <SafetyNoticeText />
          </Section>
        </Deferred>
      </Column>
    </Screen>
  );
}
