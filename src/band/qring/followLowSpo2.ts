import {
  SPO2_LIMIT_PERCENT,
  SPO2_MIN_DURATION_MS,
} from '../../domain/alerts/findSpo2Drops';
import { HOUR_MS, SECOND_MS, type Timestamp } from '../../domain/dates';
import type { Reading } from '../../domain/readings/types';
import { isInPhysicalRange } from '../../domain/readings/validateBatch';
import { waitForDelay } from '../abortable';
import { floorToMinute } from '../wallClock';
import type { DriverHost } from '../types';
import type { Transport } from './createTransport';
import {
  decodeSpotReply,
  HEART_RATE_INTERVAL_MIN,
  START_SPO2_REQUEST,
  STOP_SPO2_REQUEST,
} from './messages';

/** An hourly value is dated to the start of its hour and is stored by its end. */
const MAX_TRIGGER_AGE_MS = 2 * HOUR_MS;
/** The value stays 0 for the first 15 to 25 seconds. */
const MEASUREMENT_TIMEOUT_MS = 40 * SECOND_MS;
/** Short, because iOS suspends the app about 10 seconds after a notification. */
const PAUSE_MS = 5 * SECOND_MS;
const MAX_FAILED_MEASUREMENTS = 3;

/** Returns the time of the latest SpO2 reading, when it is recent and low. */
export function findLowSpo2Time(
  readings: readonly Reading[],
  now: Timestamp,
): Timestamp | null {
  const [latest] = readings
    .filter(
      ({ metric, value, measuredAt }) =>
        metric === 'spo2' &&
        isInPhysicalRange(metric, value) &&
        measuredAt <= now &&
        measuredAt >= now - MAX_TRIGGER_AGE_MS,
    )
    .sort((a, b) => b.measuredAt - a.measuredAt);
  return latest && latest.value < SPO2_LIMIT_PERCENT ? latest.measuredAt : null;
}

/** Returns null when the band is not worn properly or gives no value in time. */
export async function measureSpo2(
  transport: Transport,
  { clock }: DriverHost,
): Promise<number | null> {
  const deadline = clock.getTime() + MEASUREMENT_TIMEOUT_MS;
  const findResult = (
    frames: Uint8Array[],
  ): ReturnType<typeof decodeSpotReply> | undefined =>
    frames.map(decodeSpotReply).find(reply => !reply.isWorn || reply.value > 0);
  const result = await transport.request({
    content: START_SPO2_REQUEST,
    timeoutMs: MEASUREMENT_TIMEOUT_MS,
    isComplete: frames =>
      findResult(frames) !== undefined || clock.getTime() >= deadline,
    decode: frames => findResult(frames) ?? { isWorn: false, value: 0 },
  });
  await transport.send(STOP_SPO2_REQUEST);
  return result?.isWorn && isInPhysicalRange('spo2', result.value)
    ? result.value
    : null;
}

/**
 * Hourly history cannot show how long SpO2 stayed low. This measures until the
 * value recovers or the low readings span the alert's duration.
 */
export async function followLowSpo2(
  takeMeasurement: () => Promise<number | null>,
  host: DriverHost,
  signal: AbortSignal,
): Promise<void> {
  let firstMeasuredAt: Timestamp | undefined;
  let failureCount = 0;
  while (failureCount < MAX_FAILED_MEASUREMENTS) {
    const value = await takeMeasurement();
    failureCount = value === null ? failureCount + 1 : 0;
    if (value !== null) {
      const measuredAt = floorToMinute(host.clock.getTime());
      firstMeasuredAt ??= measuredAt;
      host.emitReadings({
        readings: [{ metric: 'spo2', measuredAt, value }],
        sleepSessions: [],
        samplingIntervalMin: HEART_RATE_INTERVAL_MIN,
      });
      if (
        value >= SPO2_LIMIT_PERCENT ||
        measuredAt - firstMeasuredAt >= SPO2_MIN_DURATION_MS
      ) {
        return;
      }
    }
    await waitForDelay(PAUSE_MS, signal);
  }
}
