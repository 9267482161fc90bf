import { Mutex } from 'async-mutex';
import { MINUTE_MS, SECOND_MS, toIsoDate } from '../../domain/dates';
import type { Reading } from '../../domain/readings/types';
import type { BandLink } from '../../services/devices/bandLink';
import { waitForDelay } from '../abortable';
import type {
  BandDriver,
  DriverHost,
  DriverSession,
  GattConnection,
} from '../types';
import { CHANNELS, createTransport } from './createTransport';
import { findLowSpo2Time, followLowSpo2, measureSpo2 } from './followLowSpo2';
import { MEMORY_DAYS, readHistory } from './readHistory';
import { SERIES_READERS } from './readSeries';
import { enableMeasurements, hasWrongDate, setBandTime } from './setUpBand';

/** Subscribing gives no signal when it has taken effect. */
const SUBSCRIPTION_DELAY_MS = 2 * SECOND_MS;
/** The band announces new steps every few seconds during a walk. */
const MIN_NEW_DATA_INTERVAL_MS = 4 * MINUTE_MS;

function hasChannel(
  gatt: GattConnection,
  name: keyof typeof CHANNELS,
): boolean {
  return Object.values(CHANNELS[name]).every(gatt.hasCharacteristic);
}

async function startSession(
  gatt: GattConnection,
  host: DriverHost,
): Promise<DriverSession> {
  const { clock } = host;
  const mutex = new Mutex();
  let lastNewDataAt = clock.getTime();
  let lastFollowedAt: number | null = null;

  const transport = createTransport(gatt, event => {
    if (event.type === 'newData') {
      if (
        Math.abs(clock.getTime() - lastNewDataAt) < MIN_NEW_DATA_INTERVAL_MS
      ) {
        return;
      }
      lastNewDataAt = clock.getTime();
    }
    host.emitEvent(event);
  });

  await waitForDelay(SUBSCRIPTION_DELAY_MS, gatt.signal);
  if (await hasWrongDate(transport, clock)) {
    host.reportWrongClock();
  }
  let bandDate = toIsoDate(clock.getTime());
  const capabilities = await setBandTime(transport, clock);
  const readers = SERIES_READERS.filter(
    ({ series, channel }) =>
      capabilities.includes(series) && hasChannel(gatt, channel),
  );
  const supportedMetrics = readers.map(({ series }) => series);
  await enableMeasurements(transport, supportedMetrics);

  /** Replies are dated relative to the band's today, so it must be the phone's. */
  const readWithinOneDate: BandLink['readHistory'] = async (
    request,
    onProgress,
  ) => {
    const today = toIsoDate(clock.getTime());
    if (today !== bandDate) {
      await setBandTime(transport, clock);
      bandDate = today;
    }
    const history = await readHistory(
      transport,
      readers,
      { today, request },
      onProgress,
    );
    return toIsoDate(clock.getTime()) === today
      ? history
      : readWithinOneDate(request, onProgress);
  };

  let isFollowingSpo2 = false;
  function followNewLowSpo2(readings: readonly Reading[]): void {
    const lowAt = findLowSpo2Time(readings, clock.getTime());
    if (lowAt === null || lowAt === lastFollowedAt || isFollowingSpo2) {
      return;
    }
    lastFollowedAt = lowAt;
    isFollowingSpo2 = true;
    const takeMeasurement = (): Promise<number | null> =>
      mutex.runExclusive(() => measureSpo2(transport, host));
    followLowSpo2(takeMeasurement, host, gatt.signal)
      // Only a failed connection rejects, and the next session starts again.
      .catch(() => undefined)
      .finally(() => {
        isFollowingSpo2 = false;
      });
  }

  return {
    supportedMetrics,
    memoryDays: MEMORY_DAYS,
    async readHistory(request, onProgress) {
      const history = await mutex.runExclusive(() =>
        readWithinOneDate(request, onProgress),
      );
      followNewLowSpo2(history.batch.readings);
      return history;
    },
  };
}

/** Colmi rings, the H59 and other bands of the QRing app. */
export const qringDriver: BandDriver = {
  serviceUuids: [CHANNELS.command.write.serviceUuid],
  isSupported: gatt => hasChannel(gatt, 'command'),
  start: startSession,
};
