import type { Timestamp } from '../dates';
import { BAND_METRICS } from '../readings/types';

export const BAND_SERIES = [...BAND_METRICS, 'sleep'] as const;
/** A kind of data that a band records: a metric, or sleep sessions. */
export type BandSeries = (typeof BAND_SERIES)[number];

/** Why the phone cannot use Bluetooth at the moment. */
export type BluetoothProblem =
  'permissionDenied' | 'bluetoothOff' | 'locationOff' | 'bluetoothUnsupported';

/** `unknownId` means that iOS has discarded the id that it gave the band. */
export type LinkProblem =
  | BluetoothProblem
  | 'scanFailed'
  | 'unknownId'
  | 'connectionFailed'
  | 'unsupportedDevice';

export type StorageProblem = 'storageFull' | 'saveFailed';

/** Why the latest sync did not finish. */
export type SyncProblem = LinkProblem | StorageProblem | 'partialSync';

export interface PairedBand {
  id: string;
  name: string;
  /** Percent; null when the band does not report it. */
  battery: number | null;
  supportedMetrics: BandSeries[];
  /** The days that the band stores, today included; 0 when it only streams. */
  memoryDays: number;
  pairedAt: Timestamp;
  /** Earlier data is another person's, or was recorded under a wrong clock. */
  importFrom: Timestamp;
  /** The time up to which each series is stored. */
  syncPositions: Partial<Record<BandSeries, Timestamp>>;
  lastSyncAt: Timestamp;
  lastReadingAt: Timestamp | null;
  /** When data was last dropped because the band's date was wrong. */
  lastMisdatedAt: Timestamp | null;
}
