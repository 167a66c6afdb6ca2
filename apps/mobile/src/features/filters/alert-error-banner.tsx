import { type AlertValidationError, MAX_ALERT_COUNT } from '@festival-tables/domain';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';

export function AlertErrorBanner({ error }: { error: AlertValidationError }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      icon={WarningCircleIcon}
      title={t(`filters.errors.${error}`, { maxCount: MAX_ALERT_COUNT })}
    />
  );
}
