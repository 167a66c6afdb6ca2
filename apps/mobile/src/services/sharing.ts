import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, content: string) => Promise<void>;
}

export function createNativeSharing(): Sharing {
  return {
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    shareJsonFile: async (fileName, content) => {
      // The file stays in the cache, since the receiving app can read it after the sheet has closed.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      await file.write(content);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
  };
}
