export interface Reading {
  /** Epoch milliseconds. */
  ts: number;
  value: number;
}
