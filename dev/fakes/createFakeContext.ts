import type { Timestamp } from '../../src/domain/dates';
import {
  createServiceContext,
  type Dependencies,
  type ServiceContext,
} from '../../src/services/context';
import {
  createFakeNotifier,
  type FakeNotifier,
} from '../../test/fakes/createFakeNotifier';
import {
  createFakeBackgroundMonitor,
  type FakeBackgroundMonitor,
} from './createFakeBackgroundMonitor';
import { createFakeBandLink, type FakeBandLink } from './createFakeBandLink';
import { createFakeClock, type FakeClock } from './createFakeClock';
import {
  createFakeSpeechRecognizer,
  type FakeSpeechRecognizer,
} from './createFakeSpeechRecognizer';
import {
  createMemorySettingsStore,
  type MemorySettingsStore,
} from './createMemorySettingsStore';

/** A service context whose devices are fakes, typed so that a caller can script them. */
export interface FakeContext extends ServiceContext {
  clock: FakeClock;
  settingsStore: MemorySettingsStore;
  bandLink: FakeBandLink;
  backgroundMonitor: FakeBackgroundMonitor;
  notifier: FakeNotifier;
  speechRecognizer: FakeSpeechRecognizer;
  haptics: ServiceContext['haptics'] & { signalCount: number };
}

export function createFakeContext(
  dependencies: Pick<Dependencies, 'databaseFile' | 'AudioPlayer'>,
  initialTime: Timestamp,
): FakeContext {
  const clock = createFakeClock(initialTime);
  const haptics = {
    signalCount: 0,
    signalSuccess(): void {
      haptics.signalCount += 1;
    },
  };
  const fakes = {
    clock,
    haptics,
    settingsStore: createMemorySettingsStore(),
    bandLink: createFakeBandLink(clock),
    backgroundMonitor: createFakeBackgroundMonitor(),
    notifier: createFakeNotifier(),
    speechRecognizer: createFakeSpeechRecognizer(),
  };
  return { ...createServiceContext({ ...dependencies, ...fakes }), ...fakes };
}
