import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '../../ui/banner';
import { useTheme } from '../../ui/use-theme';

export function RowSpinner(): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors.secondaryText} />;
}

export function ServerActionError({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner tone="error" icon={WarningCircleIcon} title={title} message={t('settings.connectionHint')} />
  );
}
