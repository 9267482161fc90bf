import { BAND_SERIES, type BandSeries } from '../../../src/domain/band/types';
import type { DiscoveredBand } from '../../../src/services/devices/bandLink';
import type { FakeDay, ShapeDay } from './planFakeDay';

export const NEW_BAND_ID = 'fake-new';
export const WORN_BAND_ID = 'fake-worn';

export interface FakeBandOptions {
  /** The whole days before the day of pairing that the band holds; at most 89. */
  historyDays: number;
  /** Overrides for a date. */
  shapeDay: ShapeDay;
  /** Overrides for the day of pairing, under those of `shapeDay`. */
  pairingDay: Partial<FakeDay>;
  /** Makes each day's values exactly `USUAL_FAKE_DAY` with its overrides. */
  isNoiseless: boolean;
  battery: number;
  /** An empty list makes the band an unsupported device. */
  supportedMetrics: BandSeries[];
}

export interface FakeBand extends DiscoveredBand, FakeBandOptions {}

export const DEFAULT_BAND_OPTIONS: FakeBandOptions = {
  historyDays: 0,
  shapeDay: () => undefined,
  pairingDay: {},
  isNoiseless: false,
  battery: 82,
  supportedMetrics: [...BAND_SERIES],
};

export function createFakeBands(): FakeBand[] {
  return [
    {
      ...DEFAULT_BAND_OPTIONS,
      id: WORN_BAND_ID,
      name: 'R09_4F2A',
      rssi: -52,
      isRecognized: true,
      historyDays: 14,
      pairingDay: {
        sleepStart: '23:40',
        sleepMin: 355,
        awakeMin: 38,
        rhr: 62,
        hrv: 39,
      },
    },
    {
      ...DEFAULT_BAND_OPTIONS,
      id: NEW_BAND_ID,
      name: 'COLMI R10_81C0',
      rssi: -84,
      isRecognized: true,
    },
  ];
}
