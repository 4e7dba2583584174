import { loadTideDataCredits } from '@skipper/tides';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { useAsyncValue } from '../../hooks/use-async-value';
import { Caption } from '../../ui/text/Text';

async function loadRows(): Promise<{ text: string; isNotice: boolean }[]> {
  const { default: licenses } = await import('./licenses.generated.json');
  const tideLicenses = (await loadTideDataCredits()).map(({ title, text }) => ({ notices: [title], text }));
  return [...tideLicenses, ...licenses].flatMap(({ notices, text }) => [
    ...notices.map((notice) => ({ text: notice, isNotice: true })),
    { text, isNotice: false },
  ]);
}

export function LicensesScreen(): ReactNode {
  return (
    <Screen title="Licences" subtitle="Each applies to the software above it" hasOwnScrolling>
      <ScreenList
        data={useAsyncValue(loadRows).value}
        renderItem={({ item }) => (
          <Caption weight={item.isNotice ? 'strong' : 'regular'} color={item.isNotice ? 'text' : 'textSecondary'}>
            {item.text}
          </Caption>
        )}
      />
    </Screen>
  );
}
