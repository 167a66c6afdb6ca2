import type { notificationChannel as english } from '../en/notification-channel';
import type { Translation } from '../translation';

export const notificationChannel: Translation<typeof english> = { name: 'Freie Tische' };
