import type { Sharing } from '../sharing';

interface SharingDependencies {
  readonly linking: typeof import('react-native').Linking;
  readonly loadClipboard: () => typeof import('expo-clipboard');
  readonly loadSharing: () => typeof import('expo-sharing');
  readonly share: typeof import('react-native').Share;
}

export function createNativeSharing({ linking, loadClipboard, loadSharing, share }: SharingDependencies): Sharing {
  return {
    shareText: async (text) => void (await share.share({ message: text })),
    shareFile: async ({ uri, fileName, mimeType }) =>
      loadSharing().shareAsync(uri, { mimeType, dialogTitle: fileName }),
    copyText: async (text) => void (await loadClipboard().setStringAsync(text)),
    openUrl: async (url) => void (await linking.openURL(url)),
  };
}
