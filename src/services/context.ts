import mitt, { type Emitter } from 'mitt';
import { createDatabase } from '../database/createDatabase';
import type { Database, DatabaseFile } from '../database/types';
import { toIsoDate, type IsoDate } from '../domain/dates';
import type { AudioPlayer } from './devices/audioPlayer';
import type { BackgroundMonitor } from './devices/backgroundMonitor';
import type { BandLink } from './devices/bandLink';
import type { Clock } from './devices/clock';
import type { Haptics } from './devices/haptics';
import type { Notifier } from './devices/notifier';
import type { SettingsStore } from './devices/settingsStore';
import type { SpeechRecognizer } from './devices/speechRecognizer';

/** What an entry point hands in. */
export interface Dependencies {
  databaseFile: DatabaseFile;
  settingsStore: SettingsStore;
  clock: Clock;
  bandLink: BandLink;
  backgroundMonitor: BackgroundMonitor;
  notifier: Notifier;
  speechRecognizer: SpeechRecognizer;
  AudioPlayer: AudioPlayer;
  haptics: Haptics;
}

export const TOPICS = [
  'settings',
  'profile',
  'band',
  'insights',
  'manualReadings',
  'cycle',
  'alerts',
  'plan',
  'chat',
  'errorLog',
] as const;

/** A group of stored data that screens reload when a service changes it. */
export type Topic = (typeof TOPICS)[number];

export type ServiceEvents = {
  change: readonly Topic[];
  /** A failure that no caller can handle, such as one in background work. */
  error: unknown;
};

/** The first parameter of every service function. */
export interface ServiceContext extends Omit<Dependencies, 'databaseFile'> {
  database: Database;
  events: Emitter<ServiceEvents>;
}

export function createServiceContext({
  databaseFile,
  ...devices
}: Dependencies): ServiceContext {
  return { ...devices, database: createDatabase(databaseFile), events: mitt() };
}

export function getToday({ clock }: Pick<ServiceContext, 'clock'>): IsoDate {
  return toIsoDate(clock.getTime());
}
