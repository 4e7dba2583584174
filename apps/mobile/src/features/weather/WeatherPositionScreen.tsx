import { formatAge, MINUTE_MS, type Position } from '@skipper/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactNode } from 'react';
import { PositionPicker } from '../../components/PositionPicker';
import { Screen } from '../../components/screen/Screen';
import { useApproximatePosition } from '../../hooks/use-approximate-position';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useRoundedTimeMs } from '../../hooks/use-time';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { createPositionFormat } from '../../ui/fields/text-formats';
import { useField } from '../../ui/fields/use-field';
import { Section } from '../../ui/layout/Section';
import { useUnits } from '../../ui/units';

export function WeatherPositionScreen(): ReactNode {
  const navigation = useAppNavigation();
  const units = useUnits();
  const nowMs = useRoundedTimeMs(MINUTE_MS);
  const boatPosition = useApproximatePosition();
  const forecasts = useStore(useServices().forecasts.store);
  const field = useField(createPositionFormat(units), {
    defaultValue: useRouteParams<'WeatherPosition'>().position,
    requiredMessage: 'Type a position, or pick one on the map.',
  });
  const showForecast = (position?: Position): void => navigation.popTo('Weather', { position });
  return (
    <Screen
      title="Forecast position"
      footer={
        <Button
          variant="primary"
          label="Show forecast"
          isFlexible
          onPress={() => (field.value ? showForecast(field.value) : field.showError())}
        />
      }
    >
      {boatPosition && (
        <ListRow
          icon={Sailboat}
          title="Follow the boat"
          detail={units.formatPosition(boatPosition)}
          onPress={() => showForecast()}
        />
      )}
      <PositionPicker label="Position" field={field} />
      {forecasts.length > 0 && (
        <Section title="Stored on this phone">
          {forecasts.map(({ id, position, fetchedAtMs }) => (
            <ListRow
              key={id}
              icon={MapPin}
              title={units.formatPosition(position)}
              detail={`Forecast from ${formatAge(nowMs - fetchedAtMs)}`}
              onPress={() => showForecast(position)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
