import { SECOND_MS } from '../../domain/dates';
import type { ServiceContext } from '../context';
import { BandLinkError, type DiscoveredBand } from '../devices/bandLink';
import { expectPermissionDialog } from '../pin/permissionDialog';

const SCAN_TIMEOUT_MS = 15 * SECOND_MS;

type BandsListener = (bands: DiscoveredBand[]) => void;

/**
 * Scans until the timeout or until `signal` aborts. `onBands` receives all devices
 * so far in order of discovery, so that a row never moves while she aims at it.
 */
export async function scanUntilTimeout(
  { bandLink }: ServiceContext,
  signal: AbortSignal,
  onBands?: BandsListener,
): Promise<DiscoveredBand[]> {
  if (signal.aborted) {
    return [];
  }
  const bands = new Map<string, DiscoveredBand>();
  const scanController = new AbortController();
  const stopScan = (): void => scanController.abort();
  const timeout = setTimeout(stopScan, SCAN_TIMEOUT_MS);
  signal.addEventListener('abort', stopScan);
  try {
    await bandLink.scan(band => {
      bands.set(band.id, band);
      onBands?.([...bands.values()]);
    }, scanController.signal);
    return [...bands.values()];
  } finally {
    clearTimeout(timeout);
    signal.removeEventListener('abort', stopScan);
  }
}

/** Asks for permission, then scans. */
export async function scanForBands(
  context: ServiceContext,
  signal: AbortSignal,
  onBands?: BandsListener,
): Promise<DiscoveredBand[]> {
  expectPermissionDialog(context);
  if ((await context.bandLink.requestPermission()) !== 'granted') {
    throw new BandLinkError('permissionDenied');
  }
  return scanUntilTimeout(context, signal, onBands);
}
