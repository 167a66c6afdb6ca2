/** A fault that the operator must fix. Commands print its message alone, without a stack trace. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}
