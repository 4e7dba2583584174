import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-navigation';
import { ListRow } from '../../ui/controls/ListRow';
import { Section } from '../../ui/layout/Section';

export function HelpSettings(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <Section title="Help">
      <ListRow title="Guide" detail="How each tool works" onPress={() => navigate('Guide')} />
      <ListRow title="What is shared, and when" onPress={() => navigate('GuidePage', { pageId: 'privacy' })} />
      <ListRow title="Data credits" onPress={() => navigate('GuidePage', { pageId: 'credits' })} />
      <ListRow title="Licences" onPress={() => navigate('Licenses')} />
    </Section>
  );
}
