import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <MessageScreen title={t('common.notFound.title')} message={t('common.notFound.message')}>
      <Button label={t('common.notFound.openBoard')} onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
