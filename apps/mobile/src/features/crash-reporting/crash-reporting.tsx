import { useEffect } from 'react';

import { useServices } from '../../services/services-context';
import { useStoredValue } from '../../store/store-context';

/** Applies the Settings switch. `StoreProvider` mounts it only once the stored value is known. */
export function CrashReporting(): null {
  const { errorReporter } = useServices();
  const [isEnabled] = useStoredValue('isCrashReportingEnabled');

  useEffect(() => {
    errorReporter.setEnabled(isEnabled);
  }, [errorReporter, isEnabled]);

  return null;
}
