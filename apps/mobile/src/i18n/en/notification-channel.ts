export const notificationChannel = { name: 'Free tables' } as const;
