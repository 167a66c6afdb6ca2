import type { Clock } from '../clock.ts';
import type { Festival } from '../configuration/festival.ts';
import type { Database } from '../database/database.ts';
import type { DeliveryQueue } from './delivery-queue.ts';

export interface NotificationContext {
  database: Database;
  festival: Festival;
  clock: Clock;
  queue: DeliveryQueue;
}
