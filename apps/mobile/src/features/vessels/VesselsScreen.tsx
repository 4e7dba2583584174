import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { joinDetails } from '../../format/details';
import type { UnitFormatter } from '../../format/unit-formatter';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import type { Vessel } from '../../services/vessels/vessel-service';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { ListRow } from '../../ui/controls/ListRow';
import { ErrorBanner } from '../../ui/feedback/Banner';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Row } from '../../ui/layout/Stack';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useUnits } from '../../ui/units';

const ACTIVE_CHIP = (
  <FontScaleLimit maximum={1.15}>
    <Chip tone="ok" icon={Check} text="Active" />
  </FontScaleLimit>
);

function describeVessel({ lengthM, draftM }: Vessel, { formatDimension }: UnitFormatter): string {
  return joinDetails(lengthM && formatDimension(lengthM), draftM && `draft ${formatDimension(draftM)}`);
}

export function VesselsScreen(): ReactNode {
  const service = useServices().vessels;
  const { vessels } = useStore(service.store);
  const navigation = useAppNavigation();
  const units = useUnits();
  const { runAction, errorMessage } = useAction();
  const addButton = (
    <Button
      variant="primary"
      icon={Plus}
      label="Add vessel"
      isFlexible
      onPress={() => navigation.navigate('VesselForm')}
    />
  );
  return (
    <Screen title="Vessels" footer={addButton}>
      <ErrorBanner message={errorMessage} />
      {vessels.length === 0 && (
        <EmptyState title="No vessel yet" message="Enter your boat once, and the tools fill in her measurements." />
      )}
      {vessels.map((vessel) => (
        <Row key={vessel.id} align="stretch">
          <ListRow
            icon={Sailboat}
            title={vessel.name}
            detail={describeVessel(vessel, units)}
            accessoryText={vessel.isActive ? 'Active' : undefined}
            accessory={vessel.isActive ? ACTIVE_CHIP : undefined}
            style={{ flex: 1 }}
            onPress={() => navigation.navigate('VesselForm', { vesselId: vessel.id })}
          />
          {!vessel.isActive && (
            <Button
              label={`Use ${vessel.name}`}
              text="Use"
              onPress={() => runAction(() => service.activateVessel(vessel.id))}
            />
          )}
        </Row>
      ))}
    </Screen>
  );
}
