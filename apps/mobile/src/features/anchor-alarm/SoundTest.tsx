import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo, type ReactNode } from 'react';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/controls/Button';
import { Caption } from '../../ui/text/Text';

export const SoundTest = memo(function SoundTest(): ReactNode {
  const { alarms, platform } = useServices();
  return (
    <>
      <Button icon={Volume2} label="Test sound" onPress={() => alarms.testSound()} />
      {platform.device.os === 'ios' && (
        <Caption>
          The alarm rings in silent mode too. The notice that the app has been stopped does not, so leave the ringer on.
        </Caption>
      )}
    </>
  );
});
