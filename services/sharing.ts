// Hands text to the system's share sheet, and links to the app that opens them.
import { Linking, Share } from 'react-native';

export interface SharingService {
  shareText: (text: string) => Promise<void>;
  /** Opens an https:, tel: or mailto: URL. Rejects when no app handles it. */
  openUrl: (url: string) => Promise<void>;
}

export function createSharingService(): SharingService {
  return {
    shareText: async (text) => void (await Share.share({ message: text })),
    openUrl: (url) => Linking.openURL(url),
  };
}
