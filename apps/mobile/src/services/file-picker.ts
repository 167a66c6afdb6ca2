import { File } from 'expo-file-system';

export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Offers files of every type. Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export function createNativeFilePicker(): FilePicker {
  return {
    pickFile: async () => {
      const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return file && { byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
