import { Mutex } from 'async-mutex';
import type { SyncProblem } from '../../domain/band/types';
import type { Timestamp } from '../../domain/dates';
import type { ServiceContext } from '../context';
import { createContextState } from '../createContextState';
import type {
  BandHistory,
  BandInfo,
  DiscoveredBand,
} from '../devices/bandLink';

/** A band that is connected and read, but not yet saved as hers. */
export interface PairingCandidate {
  band: DiscoveredBand;
  info: BandInfo;
  history: BandHistory;
  readAt: Timestamp;
}

interface BandState {
  /** Null while disconnected. */
  connection: BandInfo | null;
  /** A fraction of 1; null while no sync runs. */
  progress: number | null;
  problem: SyncProblem | null;
}

/** The band's state that lasts only as long as the process. */
interface BandRuntime extends BandState {
  candidate: PairingCandidate | null;
  /** The sync that waits for its turn; further requests share it. */
  queuedSync: Promise<void> | null;
  mutex: Mutex;
  abortController: AbortController;
}

export const getBandRuntime = createContextState<BandRuntime>(() => ({
  connection: null,
  progress: null,
  problem: null,
  candidate: null,
  queuedSync: null,
  mutex: new Mutex(),
  abortController: new AbortController(),
}));

export function updateBandState(
  context: ServiceContext,
  changes: Partial<BandState>,
): void {
  Object.assign(getBandRuntime(context), changes);
  context.events.emit('change', ['band']);
}

/** Runs `task` after all earlier ones. `interruptBandTasks` aborts its `signal`. */
export function runBandTask<Result>(
  context: ServiceContext,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const { mutex, abortController } = getBandRuntime(context);
  return mutex.runExclusive(() => task(abortController.signal));
}

/** Aborts the running and waiting tasks, disconnects, and then runs `cleanUp`. */
export async function interruptBandTasks(
  context: ServiceContext,
  cleanUp?: () => Promise<void>,
): Promise<void> {
  const runtime = getBandRuntime(context);
  runtime.abortController.abort();
  runtime.abortController = new AbortController();
  runtime.queuedSync = null;
  await Promise.all([
    context.bandLink.disconnect(),
    runBandTask(context, async () => {
      // An attempt that was under way can have connected since the first call.
      await context.bandLink.disconnect();
      await cleanUp?.();
      runtime.candidate = null;
      updateBandState(context, { connection: null, problem: null });
    }),
  ]);
}
