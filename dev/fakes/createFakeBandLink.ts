import mitt from 'mitt';
import type { BluetoothProblem } from '../../src/domain/band/types';
import {
  addDays,
  getDayStart,
  toIsoDate,
  type Timestamp,
} from '../../src/domain/dates';
import type { ReadingBatch } from '../../src/domain/readings/types';
import {
  BandLinkError,
  type BandEvent,
  type BandLink,
} from '../../src/services/devices/bandLink';
import type { Clock } from '../../src/services/devices/clock';
import { createFakeBands, type FakeBand } from './band/fakeBands';
import {
  FAKE_SAMPLING_INTERVAL_MIN,
  generateFakeHistory,
} from './band/generateFakeHistory';

const PROGRESS_STEPS = [0.25, 0.5, 0.75, 1];
const DUPLICATE_COUNT = 12;

export interface FakeBandLink extends BandLink {
  /** The devices that a scan finds. Edit them freely. */
  bands: FakeBand[];
  /** Makes every scan and connection fail, as a denied permission does. */
  bluetoothProblem: BluetoothProblem | null;
  /** The number of coming connection attempts that fail. */
  failingConnectCount: number;
  /** The real time that each step takes; 0 uses no timer. */
  latencyMs: number;
  isInRange: boolean;
  connectedId: string | null;
  setInRange(isInRange: boolean): void;
  /** Delivers live readings, as a streaming band does. */
  emitBatch(batch: Partial<ReadingBatch>): void;
  emitEvent(event: BandEvent): void;
}

/** Bands whose wearer's data is a function of `clock`. */
export function createFakeBandLink(clock: Clock): FakeBandLink {
  const events = mitt<{ readings: ReadingBatch; event: BandEvent }>();
  const pairingTimes = new Map<string, Timestamp>();
  let isWatching = false;

  async function waitForLatency(): Promise<void> {
    if (link.latencyMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, link.latencyMs));
    }
  }

  function assertBluetoothReady(): void {
    if (link.bluetoothProblem) {
      throw new BandLinkError(link.bluetoothProblem);
    }
  }

  function getReachableBand(id: string | null): FakeBand {
    const band = link.bands.find(candidate => candidate.id === id);
    if (!band || !link.isInRange) {
      throw new BandLinkError('connectionFailed');
    }
    return band;
  }

  function generateBatch(band: FakeBand, since: Timestamp): ReadingBatch {
    const now = clock.getTime();
    // Only pairing asks for everything. After a reload of the preview there is
    // no pairing time, and the band continues from `since`.
    if (since === 0 && !pairingTimes.has(band.id)) {
      pairingTimes.set(band.id, now);
    }
    const pairedAt = pairingTimes.get(band.id) ?? 0;
    const pairingDate = toIsoDate(pairedAt);
    const wornSince =
      band.historyDays > 0
        ? getDayStart(addDays(pairingDate, -band.historyDays))
        : pairedAt + 1;
    const batch = generateFakeHistory(
      Math.max(since, wornSince),
      now,
      date => ({
        ...(date === pairingDate && band.pairingDay),
        ...band.shapeDay(date),
      }),
      band.isNoiseless ? 0 : 1,
    );
    const readings = batch.readings.filter(({ metric }) =>
      band.supportedMetrics.includes(metric),
    );
    // Real back-fills repeat rows and hold sensor artefacts.
    const [first] = readings;
    if (first) {
      readings.push(...readings.slice(-DUPLICATE_COUNT), {
        metric: 'spo2',
        measuredAt: first.measuredAt + 1,
        value: 65,
      });
    }
    const hasSleep = band.supportedMetrics.includes('sleep');
    return {
      ...batch,
      readings,
      sleepSessions: hasSleep ? batch.sleepSessions : [],
    };
  }

  const link: FakeBandLink = {
    bands: createFakeBands(),
    bluetoothProblem: null,
    failingConnectCount: 0,
    latencyMs: 0,
    isInRange: true,
    connectedId: null,

    requestPermission: async () =>
      link.bluetoothProblem === 'permissionDenied' ? 'denied' : 'granted',

    async scan(listener, signal) {
      assertBluetoothReady();
      for (const { id, name, rssi, isRecognized } of link.bands) {
        await waitForLatency();
        if (link.isInRange && !signal.aborted) {
          listener({ id, name, rssi, isRecognized });
        }
      }
      if (!signal.aborted) {
        await new Promise(resolve => signal.addEventListener('abort', resolve));
      }
    },

    async connect(id) {
      isWatching = false;
      assertBluetoothReady();
      await waitForLatency();
      if (link.failingConnectCount > 0) {
        link.failingConnectCount -= 1;
        throw new BandLinkError('connectionFailed');
      }
      const { supportedMetrics } = getReachableBand(id);
      if (supportedMetrics.length === 0) {
        throw new BandLinkError('unsupportedDevice');
      }
      link.connectedId = id;
      return { supportedMetrics, memoryDays: 7, clockResetAt: null };
    },

    watchForBand() {
      isWatching = true;
    },

    async readHistory(request, onProgress) {
      for (const fraction of PROGRESS_STEPS) {
        await waitForLatency();
        onProgress(fraction);
      }
      const band = getReachableBand(link.connectedId);
      const since = Math.min(
        ...band.supportedMetrics.map(series => request[series]),
      );
      return {
        batch: generateBatch(band, since),
        incompleteSeries: [],
        battery: band.battery,
      };
    },

    onReadings(listener) {
      events.on('readings', listener);
      return () => events.off('readings', listener);
    },

    onEvent(listener) {
      events.on('event', listener);
      return () => events.off('event', listener);
    },

    async disconnect() {
      isWatching = false;
      link.connectedId = null;
    },

    setInRange(isInRange) {
      link.isInRange = isInRange;
      if (isInRange && isWatching) {
        link.emitEvent({ type: 'inRange' });
      } else if (!isInRange && link.connectedId) {
        link.connectedId = null;
        link.emitEvent({ type: 'disconnected' });
      }
    },

    emitBatch: batch =>
      events.emit('readings', {
        readings: [],
        sleepSessions: [],
        samplingIntervalMin: FAKE_SAMPLING_INTERVAL_MIN,
        ...batch,
      }),

    emitEvent: event => events.emit('event', event),
  };
  return link;
}
