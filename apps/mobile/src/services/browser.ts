export type BrowserChoice = 'in-app' | 'external';

export interface Browser {
  openUrl: (url: string, choice: BrowserChoice) => Promise<void>;
}
