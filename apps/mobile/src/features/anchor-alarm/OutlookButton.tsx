import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/controls/Button';
import type { WatchForm } from './use-watch-form';

/** unsavedForm passes its depth and rode to the outlook while no watch exists to hold them. */
export function OutlookButton({ unsavedForm }: { unsavedForm?: WatchForm }): ReactNode {
  const { stay } = useServices();
  const navigation = useAppNavigation();

  function openOutlook(): void {
    if (unsavedForm?.newSounding) stay.updateStay({ sounding: unsavedForm.newSounding });
    if (unsavedForm?.values.rodeM) stay.updateStay({ rodeM: unsavedForm.values.rodeM });
    navigation.navigate('Outlook');
  }

  return <Button icon={MoonStar} label="Tonight's outlook" onPress={openOutlook} />;
}
