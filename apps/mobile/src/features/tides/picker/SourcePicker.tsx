import { formatDateWithYear } from '@skipper/geo';
import { loadCurrentStations, loadTideStations, type TideSourceReference } from '@skipper/tides';
import BookOpen from 'lucide-react-native/icons/book-open';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { LoadFailureBanner } from '../../../components/LoadFailureBanner';
import type { HeaderProps } from '../../../components/screen/Header';
import { Screen } from '../../../components/screen/Screen';
import { ScrollingContent, useContentStyle } from '../../../components/screen/ScreenBody';
import { useLiveQuery } from '../../../hooks/use-async-value';
import { useAppNavigation, useRouteParams } from '../../../hooks/use-navigation';
import { useServices } from '../../../hooks/use-services';
import { Button, IconButton } from '../../../ui/controls/Button';
import { Choice } from '../../../ui/controls/Choice';
import { ListRow } from '../../../ui/controls/ListRow';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { InputBox } from '../../../ui/fields/InputBox';
import { Column } from '../../../ui/layout/Stack';
import { useWindowLayout } from '../../../ui/layout/WindowLayout';
import { FontScaleLimit } from '../../../ui/theme/FontScaleLimit';
import { StationBrowser } from './StationBrowser';

const CATEGORY_OPTIONS = [
  { value: 'heights', label: 'Heights' },
  { value: 'streams', label: 'Streams' },
  { value: 'almanac', label: 'Almanac' },
] as const;

interface SourcePickerProps extends HeaderProps {
  readonly requestId?: string;
  /** The picker is a route of its own, which a pick closes. */
  readonly isRoute?: boolean;
  /** Shown above the categories. */
  readonly children?: ReactNode;
}

function AlmanacList({ onSelect }: { onSelect: (almanacId: string) => void }): ReactNode {
  const { value: almanacs, hasFailed } = useLiveQuery(useServices().tideAlmanacs.almanacsQuery);
  return (
    <>
      {hasFailed && <LoadFailureBanner />}
      {almanacs?.length === 0 && (
        <EmptyState
          title="No station near you?"
          message="Type the high and low waters from your almanac, and use them like a station."
        />
      )}
      {almanacs?.map(({ id, name, extremes, timeZone }) => (
        <ListRow
          key={id}
          icon={BookOpen}
          title={name}
          detail={`Until ${formatDateWithYear(Math.max(...extremes.map(({ timestampMs }) => timestampMs)), timeZone)}`}
          onPress={() => onSelect(id)}
        />
      ))}
    </>
  );
}

export function SourcePicker({ requestId, isRoute, children, ...headerProps }: SourcePickerProps): ReactNode {
  const { tideSources } = useServices();
  const navigation = useAppNavigation();
  const contentStyle = useContentStyle();
  const { isWide } = useWindowLayout();
  const [category, setCategory] = useState<(typeof CATEGORY_OPTIONS)[number]['value']>('heights');
  const [query, setQuery] = useState('');
  const [isMapShown, setIsMapShown] = useState(false);
  const isAlmanac = category === 'almanac';

  function pickSource(reference: TideSourceReference): void {
    tideSources.pickSource({ requestId, reference });
    if (isRoute && navigation.isFocused()) navigation.goBack();
  }

  function openAlmanacForm(): void {
    if (isRoute) navigation.replace('TideAlmanac', { requestId });
    else navigation.navigate('TideAlmanac', { requestId });
  }

  const controls = (
    <>
      {children}
      <Choice
        label="Kind of tide data"
        isLabelHidden
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
      {!isAlmanac && (
        <InputBox
          label="Search stations"
          placeholder="Search by name or country"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
    </>
  );
  return (
    <Screen
      {...headerProps}
      hasOwnScrolling
      headerAction={
        !isAlmanac && (
          <IconButton
            icon={isMapShown ? List : MapIcon}
            label={isMapShown ? 'Show list' : 'Show map'}
            onPress={() => setIsMapShown(!isMapShown)}
          />
        )
      }
      renderSummary={isWide ? () => controls : undefined}
      footer={
        isAlmanac && (
          <Button variant="primary" icon={Plus} label="Type new tides" isFlexible onPress={openAlmanacForm} />
        )
      }
    >
      {!isWide && (
        <FontScaleLimit maximum={1.15}>
          <Column style={contentStyle}>{controls}</Column>
        </FontScaleLimit>
      )}
      {isAlmanac && (
        <ScrollingContent>
          <AlmanacList onSelect={(id) => pickSource({ kind: 'almanac', id })} />
        </ScrollingContent>
      )}
      {category === 'heights' && (
        <StationBrowser
          loadStations={loadTideStations}
          query={query}
          isMapShown={isMapShown}
          coverageText="Choose Almanac to type the tides for any port."
          onSelect={({ id }) => pickSource({ kind: 'station', id })}
        />
      )}
      {category === 'streams' && (
        <StationBrowser
          loadStations={loadCurrentStations}
          query={query}
          isMapShown={isMapShown}
          coverageText="Stream stations cover the waters of the United States."
          onSelect={({ id }) => navigation.navigate('TidalStream', { stationId: id })}
        />
      )}
    </Screen>
  );
}

export function SourcePickerScreen(): ReactNode {
  return <SourcePicker title="Choose a station" isRoute requestId={useRouteParams<'TideSourcePicker'>()?.requestId} />;
}
