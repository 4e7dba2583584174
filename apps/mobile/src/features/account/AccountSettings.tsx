import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { DeletionNotice } from '../../components/DeletionNotice';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/controls/ListRow';
import { ErrorBanner } from '../../ui/feedback/Banner';
import { useConfirmation } from '../../ui/feedback/confirmation';
import { Section } from '../../ui/layout/Section';

const DELETION_MESSAGE =
  'Every alarm stops. Your logbook, vessels, anchorages, files and account are erased for good. If another phone ' +
  'shares the account, it loses the account but keeps its own data. A Premium subscription continues until you ' +
  'cancel it in the store.';

export function AccountSettings(): ReactNode {
  const { account, adConsent, deletion } = useServices();
  const { email, isPremium } = useStore(account.store);
  const consent = useStore(adConsent.store);
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction('The consent form needs a connection. Try again later.');
  const needsNoConsent = consent?.canRequestAds && !consent.hasPrivacyOptions;
  const confirmDeletion = (): void =>
    requestConfirmation({
      title: 'Delete all your data?',
      message: DELETION_MESSAGE,
      onConfirm: () => void deletion.deleteAllData(),
    });
  return (
    <Section title="Account">
      <ListRow
        icon={Star}
        title="Premium"
        detail={isPremium ? 'Active' : 'You have the free version'}
        onPress={() => navigation.navigate('Premium')}
      />
      <ListRow
        icon={Mail}
        title={email ? 'Signed in' : 'Sign in'}
        detail={email ?? 'Optional: one account for several phones'}
        onPress={() => navigation.navigate('SignIn')}
      />
      <ListRow
        icon={Megaphone}
        title="Ads consent"
        detail={needsNoConsent ? 'There is nothing to choose in your region' : 'Change your privacy choices'}
        onPress={() => runAction(() => adConsent.loadConsent().then(adConsent.editConsent))}
      />
      <ErrorBanner message={errorMessage} />
      <DeletionNotice />
      <Button variant="destructive" icon={Trash} label="Delete my data" onPress={confirmDeletion} />
    </Section>
  );
}
