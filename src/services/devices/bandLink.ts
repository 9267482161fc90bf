import type { BandSeries, LinkProblem } from '../../domain/band/types';
import type { Timestamp } from '../../domain/dates';
import type { ReadingBatch } from '../../domain/readings/types';
import type { PermissionStatus } from './permissionStatus';

export interface DiscoveredBand {
  id: string;
  name: string;
  /** dBm; null for a device that is already connected to the phone. */
  rssi: number | null;
  /** True when the name or an advertised service is that of a supported band. */
  isRecognized: boolean;
}

export interface BandInfo {
  supportedMetrics: BandSeries[];
  /** The days that the band stores, today included; 0 when it only streams. */
  memoryDays: number;
  /** When a wrong date on the band was corrected. Earlier data is misdated. */
  clockResetAt: Timestamp | null;
}

/** The time from which each series is requested. */
export type HistoryRequest = Record<BandSeries, Timestamp>;

export interface BandHistory {
  batch: ReadingBatch;
  /** The series whose reply timed out or was corrupt; `batch` may hold a part. */
  incompleteSeries: BandSeries[];
  battery: number | null;
}

export type BandEvent =
  | { type: 'inRange' }
  | { type: 'disconnected' }
  | { type: 'newData' }
  | { type: 'battery'; percent: number };

export class BandLinkError extends Error {
  constructor(
    readonly problem: LinkProblem,
    options?: ErrorOptions,
  ) {
    super(`Band link failed with problem "${problem}"`, options);
    this.name = 'BandLinkError';
  }
}

/**
 * The connection to one band. Methods reject with `BandLinkError`, and each
 * `on…` method returns its unsubscribe function.
 */
export interface BandLink {
  requestPermission(): Promise<PermissionStatus>;
  /** Reports devices, repeatedly as their signal changes, until `signal` aborts. */
  scan(
    listener: (band: DiscoveredBand) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Makes one attempt. `retryCount` is the number of attempts that just failed. */
  connect(id: string, retryCount: number): Promise<BandInfo>;
  /** Emits `inRange` once the band is reachable. `connect` and `disconnect` cancel it. */
  watchForBand(id: string): void;
  /** Reads the connected band's memory. `onProgress` receives a fraction of 1. */
  readHistory(
    request: HistoryRequest,
    onProgress: (fraction: number) => void,
  ): Promise<BandHistory>;
  /** Reports live readings, which `readHistory` does not repeat. */
  onReadings(listener: (batch: ReadingBatch) => void): () => void;
  onEvent(listener: (event: BandEvent) => void): () => void;
  /** Ends the connection and any operation on it, without a `disconnected` event. */
  disconnect(): Promise<void>;
}
