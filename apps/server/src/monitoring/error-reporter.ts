/** Tells the operator about a fault. Never throws. */
export interface ErrorReporter {
  reportError: (error: unknown, tags?: Record<string, string>) => void;
}
