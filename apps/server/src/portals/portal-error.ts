export type PortalFailure = 'blocked' | 'rate-limited' | 'unreachable' | 'unrecognized';

interface PortalErrorOptions extends ErrorOptions {
  retryAfterMs?: number | null;
}

/** A failed read. It says nothing about which tables are free. */
export class PortalError extends Error {
  override readonly name = 'PortalError';
  readonly failure: PortalFailure;
  /** From the response's `Retry-After` header. */
  readonly retryAfterMs: number | null;

  constructor(failure: PortalFailure, message: string, options: PortalErrorOptions = {}) {
    super(message, options);
    this.failure = failure;
    this.retryAfterMs = options.retryAfterMs ?? null;
  }
}
