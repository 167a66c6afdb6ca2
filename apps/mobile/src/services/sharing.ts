export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, content: string) => Promise<void>;
}
