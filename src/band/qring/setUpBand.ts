import type { BandSeries } from '../../domain/band/types';
import { MINUTE_MS, toIsoDate } from '../../domain/dates';
import { BandLinkError } from '../../services/devices/bandLink';
import type { Clock } from '../../services/devices/clock';
import { decodeStepsRows, hasLastStepsRow } from './commandHistory';
import type { Transport } from './createTransport';
import {
  buildSetTimeRequest,
  buildStepsRequest,
  Command,
  decodeBatteryReply,
  decodeCapabilities,
  MEASUREMENT_SETTINGS,
  type MeasurementSetting,
} from './messages';

/** Near midnight, a clock that has only drifted can show the other date. */
const MAX_CLOCK_DRIFT_MS = 10 * MINUTE_MS;

function requestFrame(
  transport: Transport,
  content: readonly number[],
): Promise<Uint8Array | null> {
  return transport.request({ content, decode: ([frame]) => frame ?? null });
}

/** The clock cannot be read, but today's step rows carry the band's date. */
export async function hasWrongDate(
  transport: Transport,
  clock: Clock,
): Promise<boolean> {
  const rows = await transport.request({
    content: buildStepsRequest(0),
    isComplete: hasLastStepsRow,
    decode: decodeStepsRows,
  });
  const plausibleDates = [-MAX_CLOCK_DRIFT_MS, MAX_CLOCK_DRIFT_MS].map(drift =>
    toIsoDate(clock.getTime() + drift),
  );
  return (
    rows !== null &&
    rows.length > 0 &&
    !rows.some(row => plausibleDates.includes(toIsoDate(row.measuredAt)))
  );
}

/** Sets Indian time, whatever the phone's zone. Returns the band's capabilities. */
export async function setBandTime(
  transport: Transport,
  clock: Clock,
): Promise<BandSeries[]> {
  const reply = await requestFrame(
    transport,
    buildSetTimeRequest(clock.getTime()),
  );
  if (!reply) {
    throw new BandLinkError('connectionFailed');
  }
  return decodeCapabilities(reply);
}

async function enableMeasurement(
  transport: Transport,
  { readRequest, isEnabled, buildEnableRequests }: MeasurementSetting,
): Promise<void> {
  let reply = await requestFrame(transport, readRequest);
  for (const request of buildEnableRequests(reply ?? new Uint8Array())) {
    if (reply && isEnabled(reply)) {
      return;
    }
    await requestFrame(transport, request);
    // The acknowledgement does not reliably hold the new state.
    reply = await requestFrame(transport, readRequest);
  }
}

export async function enableMeasurements(
  transport: Transport,
  supportedMetrics: readonly BandSeries[],
): Promise<void> {
  for (const setting of MEASUREMENT_SETTINGS) {
    if (supportedMetrics.includes(setting.series)) {
      await enableMeasurement(transport, setting);
    }
  }
}

export async function readBattery(
  transport: Transport,
): Promise<number | null> {
  const reply = await requestFrame(transport, [Command.battery]);
  return reply && decodeBatteryReply(reply);
}
