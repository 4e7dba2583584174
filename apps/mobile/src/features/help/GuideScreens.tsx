import type { ReactNode } from 'react';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/screen/Screen';
import { useTools } from '../../components/tools/use-tools';
import { useAsyncValue } from '../../hooks/use-async-value';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { ListRow } from '../../ui/controls/ListRow';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/text/Text';
import type guidePages from './guide.generated.json';

const loadPages = async (): Promise<typeof guidePages> => (await import('./guide.generated.json')).default;

function GuideBlock({ marker, text }: { marker: string; text: string }): ReactNode {
  if (marker === '##') {
    return (
      <Text role="heading" aria-level={2} size="heading" weight="bold">
        {text}
      </Text>
    );
  }
  return (
    <Row align="flex-start">
      {marker !== '' && <Text style={{ flexShrink: 0 }}>{marker === '-' ? '•' : marker}</Text>}
      <Text style={{ flex: 1 }}>
        {text.split('**').map((span, index) => (
          <Text key={index} weight={index % 2 === 1 ? 'bold' : 'regular'}>
            {span}
          </Text>
        ))}
      </Text>
    </Row>
  );
}

export function GuidePageScreen(): ReactNode {
  const { pageId } = useRouteParams<'GuidePage'>();
  const page = useAsyncValue(loadPages).value?.find(({ id }) => id === pageId);
  return (
    <Screen title={page?.title ?? 'Guide'}>
      {page?.blocks.map((block, index) => (
        <GuideBlock key={index} {...block} />
      ))}
    </Screen>
  );
}

export function GuideScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { tools } = useTools();
  const pages = useAsyncValue(loadPages).value;
  return (
    <Screen title="Guide">
      {pages && (
        <Deferred>
          <Column>
            {tools.map(({ id: pageId, icon }) => {
              const page = pages.find(({ id }) => id === pageId);
              return (
                page && (
                  <ListRow
                    key={pageId}
                    icon={icon}
                    title={page.title}
                    onPress={() => navigation.navigate('GuidePage', { pageId })}
                  />
                )
              );
            })}
          </Column>
        </Deferred>
      )}
    </Screen>
  );
}
