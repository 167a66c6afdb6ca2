export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Offers files of every type. Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
