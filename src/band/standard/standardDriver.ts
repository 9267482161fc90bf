import type { BandSeries } from '../../domain/band/types';
import { SECOND_MS, type Timestamp } from '../../domain/dates';
import type { Reading, ReadingBatch } from '../../domain/readings/types';
import { waitForDelay } from '../abortable';
import { toPercent } from '../bytes';
import type {
  BandDriver,
  DriverHost,
  DriverSession,
  GattCharacteristic,
  GattConnection,
} from '../types';
import {
  createMinuteAggregator,
  type MinuteAggregator,
} from './createMinuteAggregator';
import {
  decodeHeartRate,
  decodeOximeter,
  decodeTemperature,
} from './measurements';

/** A thermometer sends its stored records right after the subscription. */
const STORED_RECORDS_DELAY_MS = 2 * SECOND_MS;
/** Gastro-intestinal, mouth, rectum and ear drum: core rather than skin temperature. */
const CORE_SITES = [5, 6, 7, 9];

function defineCharacteristic(
  serviceId: string,
  characteristicId: string,
): GattCharacteristic {
  const expandUuid = (id: string): string =>
    `0000${id}-0000-1000-8000-00805f9b34fb`;
  return {
    serviceUuid: expandUuid(serviceId),
    uuid: expandUuid(characteristicId),
  };
}

const BATTERY_LEVEL = defineCharacteristic('180f', '2a19');

interface Profile {
  characteristic: GattCharacteristic;
  metrics: BandSeries[];
  record(value: Uint8Array, aggregator: MinuteAggregator, now: Timestamp): void;
}

const PROFILES: readonly Profile[] = [
  {
    characteristic: defineCharacteristic('180d', '2a37'),
    metrics: ['hr', 'hrv'],
    record(value, aggregator, now) {
      const measurement = decodeHeartRate(value);
      if (!measurement?.bpm || measurement.hasContact === false) {
        aggregator.breakRrSequence();
        return;
      }
      aggregator.addSample('hr', measurement.bpm, now);
      aggregator.addRrIntervals(measurement.rrIntervalsMs, now);
    },
  },
  {
    characteristic: defineCharacteristic('1809', '2a1c'),
    metrics: ['skinTemp'],
    record(value, aggregator, now) {
      const measurement = decodeTemperature(value);
      if (measurement && !CORE_SITES.includes(measurement.site ?? 0)) {
        const { celsius, measuredAt } = measurement;
        aggregator.addSample('skinTemp', celsius, measuredAt ?? now);
      }
    },
  },
  {
    characteristic: defineCharacteristic('1822', '2a5f'),
    metrics: ['hr', 'spo2'],
    record(value, aggregator, now) {
      const measurement = decodeOximeter(value);
      if (measurement?.isReliable) {
        aggregator.addSample('spo2', measurement.spo2, now);
        aggregator.addSample('hr', measurement.pulse, now);
      }
    },
  },
];

function listProfiles(gatt: GattConnection): Profile[] {
  return PROFILES.filter(profile =>
    gatt.hasCharacteristic(profile.characteristic),
  );
}

function toBatch(readings: Reading[]): ReadingBatch {
  return { readings, sleepSessions: [], samplingIntervalMin: 1 };
}

/** The level is optional, so a device that refuses the read still syncs. */
function readBattery(gatt: GattConnection): Promise<number | null> | null {
  return gatt.hasCharacteristic(BATTERY_LEVEL)
    ? gatt.read(BATTERY_LEVEL).then(
        ([level]) => toPercent(level),
        () => null,
      )
    : null;
}

async function startSession(
  gatt: GattConnection,
  host: DriverHost,
): Promise<DriverSession> {
  const aggregator = createMinuteAggregator();
  const profiles = listProfiles(gatt);
  // What arrives during set-up is history, of which pairing asks whose it is.
  let isLive = false;

  function emitReadings(readings: Reading[]): void {
    if (readings.length > 0) {
      host.emitReadings(toBatch(readings));
    }
  }

  // A notification closes the previous minute, since iOS runs no timer in the background.
  for (const { characteristic, record } of profiles) {
    gatt.subscribe(characteristic, value => {
      const now = host.clock.getTime();
      record(value, aggregator, now);
      if (isLive) {
        emitReadings(aggregator.takeFinishedReadings(now));
      }
    });
  }
  gatt.subscribe(BATTERY_LEVEL, ([level]) => {
    const percent = toPercent(level);
    if (percent !== null) {
      host.emitEvent({ type: 'battery', percent });
    }
  });
  gatt.signal.addEventListener('abort', () =>
    emitReadings(aggregator.listReadings()),
  );
  await waitForDelay(STORED_RECORDS_DELAY_MS, gatt.signal);

  return {
    supportedMetrics: [...new Set(profiles.flatMap(({ metrics }) => metrics))],
    memoryDays: 0,
    async readHistory() {
      const battery = await readBattery(gatt);
      const readings = [
        ...aggregator.takeFinishedReadings(host.clock.getTime()),
        ...aggregator.listReadings(),
      ];
      isLive = true;
      return { batch: toBatch(readings), incompleteSeries: [], battery };
    },
  };
}

/** Chest straps, thermometers and oximeters with the Bluetooth SIG's profiles. */
export const standardDriver: BandDriver = {
  serviceUuids: PROFILES.map(
    ({ characteristic }) => characteristic.serviceUuid,
  ),
  isSupported: gatt => listProfiles(gatt).length > 0,
  start: startSession,
};
