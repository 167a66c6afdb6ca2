import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable } from '../../async/observable';
import { useAppStore } from '../../store/store-context';
import { useShowToast } from '../../ui/toast-context';

/** Tells the user at once, on whichever screen made the change. */
export function SaveFailureToast(): null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const hasSaveFailed = useObservable(useAppStore().hasSaveFailed);
  useEffect(() => {
    if (hasSaveFailed) showToast({ message: t('storage.saveFailed') });
  }, [hasSaveFailed, showToast, t]);
  return null;
}
