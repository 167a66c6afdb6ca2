import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services-context';
import { NewerSchemaError } from '../../store/app-store';
import { Button } from '../../ui/button';
import { MessageScreen } from './message-screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { errorReporter } = useServices();

  // An error that a boundary catches never reaches the global handler.
  useEffect(() => errorReporter.reportError(error), [errorReporter, error]);

  const message = t(error instanceof NewerSchemaError ? 'storage.newerVersion' : 'common.crash.message');
  return (
    <MessageScreen title={t('common.crash.title')} message={message}>
      <Button label={t('common.retry')} onPress={() => void retry()} />
    </MessageScreen>
  );
}
