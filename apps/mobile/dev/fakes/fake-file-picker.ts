import type { FilePicker } from '../../src/services/file-picker';

export interface FakeFilePicker extends FilePicker {
  /** Sets the content of the file that the user picks. With null the user cancels. */
  setNextFile: (content: string | Uint8Array | null) => void;
}

export function createFakeFilePicker(content: string | Uint8Array | null = null): FakeFilePicker {
  return {
    pickFile: () => {
      if (content === null) return Promise.resolve(null);
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      return Promise.resolve({ byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) });
    },
    setNextFile: (nextContent) => {
      content = nextContent;
    },
  };
}
