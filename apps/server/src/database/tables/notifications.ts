import type { Generated } from 'kysely';

export interface NotificationTables {
  /** One row per alert that has fired. */
  alertActivity: {
    userId: string;
    alertId: string;
    /** Stands for the alert in `openings`, which therefore holds no user id. */
    alertKey: Generated<string>;
    lastTriggeredAt: Date;
    /** The end of the burst cap's window, which starts with the first match after the previous one. */
    windowEndsAt: Date;
    windowMatchCount: number;
  };
  /** One row per `ListingGroup` and read, with the alerts that fired for it. */
  openings: {
    id: Generated<number>;
    alertKeys: string[];
  };
  openingListings: {
    openingId: number;
    listingId: string;
    firstSeenAt: Date;
  };
  /** The openings that the burst cap withheld from an alert during the window that ends at `dueAt`. */
  pendingSummaries: {
    dueAt: Date;
    userId: string;
    alertId: string;
    openingIds: number[];
  };
}
