import { File } from 'expo-file-system';

import { createNativeFilePicker } from '../../src/services/file-picker';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

test('resolves with null when the user cancels', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  await expect(createNativeFilePicker().pickFile()).resolves.toBeNull();
});

test('offers files of every type', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  await createNativeFilePicker().pickFile();

  expect(File.pickFileAsync).toHaveBeenLastCalledWith({ mimeTypes: ['*/*'] });
});

test('reports the size first, and reads the bytes only on request', async () => {
  const bytes = jest.fn().mockResolvedValue(new Uint8Array([123, 125]));
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: { size: 2, bytes } });

  const file = await createNativeFilePicker().pickFile();

  expect(file.byteCount).toBe(2);
  expect(bytes).not.toHaveBeenCalled();
  await expect(file.readBytes()).resolves.toEqual(new Uint8Array([123, 125]));
});
