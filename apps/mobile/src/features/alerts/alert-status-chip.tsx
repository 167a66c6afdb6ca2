import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { TentIcon } from 'phosphor-react-native/src/icons/Tent';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/chip';
import type { IconSource } from '../../ui/icon';
import type { AlertStatus } from './alert-status';

const STATUS_ICONS: Record<AlertStatus, IconSource> = {
  paused: PauseIcon,
  pending: CloudArrowUpIcon,
  failed: WarningCircleIcon,
  notificationsOff: BellSlashIcon,
  datesPassed: CalendarXIcon,
  seasonOver: FlagCheckeredIcon,
  tentsRemoved: TentIcon,
};

export function AlertStatusChip({ status }: { status: AlertStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`alerts.status.${status}`)}
      icon={STATUS_ICONS[status]}
      iconWeight={status === 'paused' ? 'fill' : 'bold'}
      tone={status === 'failed' ? 'error' : 'neutral'}
    />
  );
}
