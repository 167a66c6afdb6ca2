export interface Clock {
  /** Returns the phone's time in epoch milliseconds. */
  now: () => number;
}
