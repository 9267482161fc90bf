import type { Device } from 'react-native-ble-plx';
import type { DiscoveredBand } from '../../services/devices/bandLink';
import { toLinkError, type BleClient } from './bleClient';
import { DRIVERS } from './drivers';

const KNOWN_NAME_PATTERN = /^(COLMI|R\d\d|H59|boAtring)/i;
/** `ScanMode.LowLatency`. Android's default listens for a tenth of the time. */
const LOW_LATENCY_SCAN_MODE = 2;
/** Android reports every advertisement, each with a slightly different signal. */
const MIN_RSSI_CHANGE = 8;

/** Returns null for a device that she could not tell apart: no name, no known service. */
function mergeResult(
  device: Device,
  previous: DiscoveredBand | undefined,
  serviceUuids: readonly string[],
): DiscoveredBand | null {
  const name = device.localName || device.name || previous?.name;
  const isRecognized =
    previous?.isRecognized ||
    KNOWN_NAME_PATTERN.test(name ?? '') ||
    (device.serviceUUIDs ?? []).some(uuid =>
      serviceUuids.includes(uuid.toLowerCase()),
    );
  if (!name && !isRecognized) {
    return null;
  }
  const { id, rssi } = device;
  return { id, name: name ?? id, rssi, isRecognized };
}

function hasChanged(band: DiscoveredBand, previous: DiscoveredBand): boolean {
  return (
    band.name !== previous.name ||
    band.isRecognized !== previous.isRecognized ||
    Math.abs((band.rssi ?? 0) - (previous.rssi ?? 0)) >= MIN_RSSI_CHANGE
  );
}

/** Scans without a service filter, because rings need not advertise their service. */
export async function scanForDevices(
  client: BleClient,
  listener: (band: DiscoveredBand) => void,
  signal: AbortSignal,
): Promise<void> {
  const serviceUuids = DRIVERS.flatMap(driver => driver.serviceUuids);
  const reported = new Map<string, DiscoveredBand>();

  function reportDevice(device: Device): void {
    const previous = reported.get(device.id);
    const band = mergeResult(device, previous, serviceUuids);
    if (band && !signal.aborted && (!previous || hasChanged(band, previous))) {
      reported.set(band.id, band);
      listener(band);
    }
  }

  try {
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', resolve);
      client
        .startDeviceScan(
          null,
          { scanMode: LOW_LATENCY_SCAN_MODE },
          (error, device) => (device ? reportDevice(device) : reject(error)),
        )
        // A device that is connected to the phone does not advertise.
        .then(() => client.connectedDevices(serviceUuids))
        .then(devices => devices.forEach(reportDevice), reject);
    });
  } catch (error) {
    throw toLinkError(error, 'scanFailed');
  } finally {
    await client.stopDeviceScan().catch(() => undefined);
  }
}
