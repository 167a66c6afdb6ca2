export interface NotificationTables {
  alertActivity: {
    userId: string;
    alertId: string;
    lastTriggeredAt: Date;
  };
}
