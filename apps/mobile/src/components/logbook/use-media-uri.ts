import { useCallback } from 'react';
import { useAsyncValue, type AsyncValue } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import { getMediaPath } from '../../services/media/media-paths';

/** Resolves a stored media file or thumbnail. value is undefined until the URI belongs to fileName. */
export function useMediaUri(fileName: string): AsyncValue<string> {
  const { fileStore } = useServices().platform;
  const uri = useAsyncValue(useCallback(() => fileStore.getUri(getMediaPath(fileName)), [fileStore, fileName]));
  return uri.isLoading ? { ...uri, value: undefined, hasFailed: false } : uri;
}
