import mitt from 'mitt';
import { MINUTE_MS, SECOND_MS, type Timestamp } from '../../domain/dates';
import type { ReadingBatch } from '../../domain/readings/types';
import { clamp } from '../../domain/statistics';
import {
  BandLinkError,
  type BandEvent,
  type BandLink,
} from '../../services/devices/bandLink';
import type { Clock } from '../../services/devices/clock';
import { waitForDelay } from '../abortable';
import type { DriverSession } from '../types';
import {
  cancelConnection,
  getAdapterProblem,
  toLinkError,
  type BleClient,
} from './bleClient';
import { DRIVERS } from './drivers';
import { openGattConnection } from './openGattConnection';
import { scanForDevices } from './scanForDevices';
import { waitUntilReachable } from './waitUntilReachable';

/** On iOS the adapter's state is unknown for as long as the system's prompt is open. */
const PROMPT_TIMEOUT_MS = 2 * MINUTE_MS;
/** Android refuses a sixth scan within 30 seconds. */
const MIN_SCAN_INTERVAL_MS = 7 * SECOND_MS;
/** A band that is in range but never completes a sync would drain both batteries. */
const MAX_IMMEDIATE_RECONNECTIONS = 3;
const RECONNECTION_BACKOFF_MS = 5 * MINUTE_MS;

/** The run-time permissions that the system asks for apart from the manager. */
export interface BluetoothPermissions {
  check(): Promise<boolean>;
  request(): Promise<boolean>;
}

interface BleBandLinkOptions {
  /** Called on first use, because creating the manager prompts on iOS. */
  createClient(): BleClient;
  permissions: BluetoothPermissions;
  clock: Clock;
}

/** A connection to one device, or the attempt to make one. */
interface Link {
  id: string;
  controller: AbortController;
  session: DriverSession | null;
}

export function createBleBandLink({
  createClient,
  permissions,
  clock,
}: BleBandLinkOptions): BandLink {
  const events = mitt<{ readings: ReadingBatch; event: BandEvent }>();
  const clockResetTimes = new Map<string, Timestamp>();
  let createdClient: BleClient | undefined;
  let currentLink: Link | null = null;
  let lastScanAt = -Infinity;
  let reconnectionCount = 0;

  function getClient(): BleClient {
    createdClient ??= createClient();
    return createdClient;
  }

  async function assertAdapterReady(signal: AbortSignal): Promise<void> {
    const problem = (await permissions.check())
      ? await getAdapterProblem(getClient(), signal)
      : 'permissionDenied';
    if (problem) {
      throw new BandLinkError(problem);
    }
  }

  /** Aborts the current link's operations, and leaves the system's connection as it is. */
  function replaceLink<Next extends Link | null>(next: Next): Next {
    const previous = currentLink;
    currentLink = next;
    previous?.controller.abort();
    return next;
  }

  function beginLink(id: string): Link {
    return replaceLink({
      id,
      controller: new AbortController(),
      session: null,
    });
  }

  async function startSession(
    { id, controller }: Link,
    isRetry: boolean,
  ): Promise<DriverSession> {
    const gatt = await openGattConnection(getClient(), id, isRetry, controller);
    const driver = DRIVERS.find(({ isSupported }) => isSupported(gatt));
    if (!driver) {
      // Only a retry refreshes Android's service cache, which can be stale.
      throw new BandLinkError(
        isRetry ? 'unsupportedDevice' : 'connectionFailed',
      );
    }
    return driver.start(gatt, {
      clock,
      emitReadings: batch => events.emit('readings', batch),
      emitEvent: event => events.emit('event', event),
      reportWrongClock: () => clockResetTimes.set(id, clock.getTime()),
    });
  }

  async function disconnect(): Promise<void> {
    const id = currentLink?.id;
    replaceLink(null);
    if (id !== undefined) {
      await cancelConnection(getClient(), id);
    }
  }

  async function watchForBand({ id, controller }: Link): Promise<void> {
    const { signal } = controller;
    if (reconnectionCount >= MAX_IMMEDIATE_RECONNECTIONS) {
      await waitForDelay(RECONNECTION_BACKOFF_MS, signal);
    }
    // Permission comes back only through the system's settings, and so with a resume.
    if (await permissions.check()) {
      await waitUntilReachable(getClient(), id, signal);
      reconnectionCount += 1;
      events.emit('event', { type: 'inRange' });
    }
  }

  return {
    async requestPermission() {
      if (!(await permissions.request())) {
        return 'denied';
      }
      const { signal } = new AbortController();
      const problem = await getAdapterProblem(
        getClient(),
        signal,
        PROMPT_TIMEOUT_MS,
      );
      return problem === 'permissionDenied' ? 'denied' : 'granted';
    },

    async scan(listener, signal) {
      try {
        await assertAdapterReady(signal);
        const remainingMs = lastScanAt + MIN_SCAN_INTERVAL_MS - clock.getTime();
        await waitForDelay(clamp(remainingMs, 0, MIN_SCAN_INTERVAL_MS), signal);
        lastScanAt = clock.getTime();
        await scanForDevices(getClient(), listener, signal);
      } catch (error) {
        if (!signal.aborted) {
          throw error;
        }
      }
    },

    async connect(id, retryCount) {
      const link = beginLink(id);
      const { signal } = link.controller;
      try {
        if (retryCount > 0) {
          await waitForDelay(retryCount * SECOND_MS, signal);
        }
        await assertAdapterReady(signal);
        link.session = await startSession(link, retryCount > 0);
        if (signal.aborted) {
          throw new BandLinkError('connectionFailed');
        }
      } catch (error) {
        if (currentLink === link) {
          await disconnect();
        }
        throw toLinkError(error);
      }
      signal.addEventListener('abort', () => {
        if (currentLink === link) {
          void disconnect();
          events.emit('event', { type: 'disconnected' });
        }
      });
      const { supportedMetrics, memoryDays } = link.session;
      const clockResetAt = clockResetTimes.get(id) ?? null;
      return { supportedMetrics, memoryDays, clockResetAt };
    },

    watchForBand(id) {
      if (currentLink?.id !== id) {
        // The watch rejects only when `connect` or `disconnect` replaces it.
        watchForBand(beginLink(id)).catch(() => undefined);
      }
    },

    async readHistory(request, onProgress) {
      if (!currentLink?.session) {
        throw new BandLinkError('connectionFailed');
      }
      const history = await currentLink.session.readHistory(
        request,
        onProgress,
      );
      reconnectionCount = 0;
      return history;
    },

    onReadings(listener) {
      events.on('readings', listener);
      return () => events.off('readings', listener);
    },

    onEvent(listener) {
      events.on('event', listener);
      return () => events.off('event', listener);
    },

    disconnect,
  };
}
