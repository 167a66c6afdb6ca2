import { ConfigurationError } from './configuration/configuration-error.ts';

/** Runs an entry point. A `ConfigurationError` becomes its message and exit code 1. */
export async function runCommand(runEntryPoint: () => Promise<void>): Promise<void> {
  try {
    await runEntryPoint();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
