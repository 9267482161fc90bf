import { SECOND_MS } from '../../domain/dates';
import type { ServiceContext } from '../context';
import { BandLinkError, type DiscoveredBand } from '../devices/bandLink';
import { expectPermissionDialog } from '../pin/permissionDialog';

const SCAN_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Asks for permission, then scans until the timeout or until `signal` aborts.
 * `onBands` receives all devices so far in order of discovery, so that a row
 * never moves while she aims at it.
 */
export async function scanForBands(
  context: ServiceContext,
  onBands: (bands: DiscoveredBand[]) => void,
  signal: AbortSignal,
): Promise<void> {
  const { bandLink } = context;
  expectPermissionDialog(context);
  if ((await bandLink.requestPermission()) !== 'granted') {
    throw new BandLinkError('permissionDenied');
  }
  if (signal.aborted) {
    return;
  }
  const bands = new Map<string, DiscoveredBand>();
  const scanController = new AbortController();
  const stopScan = (): void => scanController.abort();
  const timeout = setTimeout(stopScan, SCAN_TIMEOUT_MS);
  signal.addEventListener('abort', stopScan);
  try {
    await bandLink.scan(band => {
      bands.set(band.id, band);
      onBands([...bands.values()]);
    }, scanController.signal);
  } finally {
    clearTimeout(timeout);
  }
}
