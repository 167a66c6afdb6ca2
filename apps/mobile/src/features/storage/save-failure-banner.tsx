import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable } from '../../async/observable';
import { useAppStore } from '../../store/store-context';
import { Banner } from '../../ui/banner';

export function SaveFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const { hasSaveFailed, retrySave } = useAppStore();
  if (!useObservable(hasSaveFailed)) return null;

  return (
    <Banner
      tone="error"
      icon={WarningCircleIcon}
      title={t('storage.saveFailed')}
      message={t('storage.saveFailedHint')}
      action={{ label: t('common.retry'), onPress: retrySave }}
      actionPosition="below"
    />
  );
}
