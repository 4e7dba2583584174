import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useTideSource, type TideSourceFieldState } from '../tides/use-tide-source';

/** A TideSourceField whose pick changes the skipper's present source, so that the anchoring tools share one tide. */
export function useSelectedTideSource(): TideSourceFieldState {
  const navigation = useAppNavigation();
  return {
    ...useTideSource(useStore(useServices().tideSources.selection)),
    isInherited: true,
    openPicker: () => navigation.navigate('TideSourcePicker'),
  };
}
