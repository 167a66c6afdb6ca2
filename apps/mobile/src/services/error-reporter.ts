/** Sends nothing until it is enabled. No method throws. */
export interface ErrorReporter {
  setEnabled: (isEnabled: boolean) => void;
  setUserId: (userId: string | null) => void;
  reportError: (error: unknown) => void;
}
