import { SECOND_MS } from '../../domain/dates';
import { rejectOnAbort, waitForDelay } from '../abortable';
import { getAdapterProblem, waitForState, type BleClient } from './bleClient';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Resolves when a connection to the device is worth trying: it came into range,
 * or Bluetooth came back on. It rejects only when `signal` aborts.
 */
export async function waitUntilReachable(
  client: BleClient,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    const problem = await getAdapterProblem(client, signal);
    if (problem || signal.aborted) {
      await waitForState(client, state => state === 'PoweredOn', signal);
      return;
    }
    try {
      // Without a timeout the system keeps this attempt open, also in the background.
      await rejectOnAbort(
        client.connectToDevice(id, { autoConnect: true }),
        signal,
      );
      return;
    } catch {
      if (!(await getAdapterProblem(client, signal))) {
        await waitForDelay(RETRY_DELAY_MS, signal);
      }
    }
  }
}
