import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  tentLastSuccessfulRead: Gauge<'tent'>;
  portalRequests: Counter<'tent' | 'result'>;
  skippedPortalRows: Counter<'tent'>;
  detectionToPush: Histogram<'platform'>;
  pushes: Counter<'platform' | 'result'>;
  queueDepth: Gauge<'platform'>;
  feedGenerated: Gauge;
  eventStreams: Gauge;
  httpProblems: Counter<'code'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    tentLastSuccessfulRead: new Gauge({
      name: 'festival_tent_last_successful_read_timestamp_seconds',
      help: "Time of the last successful read of a tent's portal",
      labelNames: ['tent'],
      registers,
    }),
    portalRequests: new Counter({
      name: 'festival_portal_requests_total',
      help: 'Requests sent to portals, by result',
      labelNames: ['tent', 'result'],
      registers,
    }),
    skippedPortalRows: new Counter({
      name: 'festival_portal_skipped_rows_total',
      help: 'Portal rows that could not be turned into a listing',
      labelNames: ['tent'],
      registers,
    }),
    detectionToPush: new Histogram({
      name: 'festival_detection_to_push_seconds',
      help: 'Time from the read that found a listing until the push channel accepted its notification',
      labelNames: ['platform'],
      buckets: [0.1, 0.25, 0.5, 1, 2, 5, 10, 30, 60, 120],
      registers,
    }),
    pushes: new Counter({
      name: 'festival_pushes_total',
      help: 'Push delivery attempts, by result',
      labelNames: ['platform', 'result'],
      registers,
    }),
    queueDepth: new Gauge({
      name: 'festival_push_queue_depth',
      help: 'Delivery jobs that are waiting or running',
      labelNames: ['platform'],
      registers,
    }),
    feedGenerated: new Gauge({
      name: 'festival_feed_generated_timestamp_seconds',
      help: 'generatedAt of the feed that this instance serves',
      registers,
    }),
    eventStreams: new Gauge({
      name: 'festival_event_streams',
      help: 'Open event streams',
      registers,
    }),
    httpProblems: new Counter({
      name: 'festival_http_problems_total',
      help: 'Error responses, by problem code',
      labelNames: ['code'],
      registers,
    }),
  };
}
