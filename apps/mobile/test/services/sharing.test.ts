import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createNativeSharing } from '../../src/services/sharing';

const mockFileContents = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(directory, fileName) {
      this.uri = `${directory}/${fileName}`;
    }
    create({ overwrite }) {
      if (mockFileContents.has(this.uri) && !overwrite) throw new Error('The file exists');
      mockFileContents.set(this.uri, '');
    }
    async write(content) {
      await Promise.resolve();
      mockFileContents.set(this.uri, content);
    }
  },
}));

test('shares text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createNativeSharing().shareText('Table free');

  expect(share).toHaveBeenCalledWith({ message: 'Table free' });
});

test('shares a file as JSON', async () => {
  await createNativeSharing().shareJsonFile('alerts.json', '{}');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/alerts.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('replaces an earlier export before the share sheet opens', async () => {
  const sharedContents = [];
  shareAsync.mockImplementation((uri) => sharedContents.push(mockFileContents.get(uri)));

  await createNativeSharing().shareJsonFile('alerts.json', '[1]');
  await createNativeSharing().shareJsonFile('alerts.json', '[2]');

  expect(sharedContents).toEqual(['[1]', '[2]']);
});
