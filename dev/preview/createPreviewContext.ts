import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {
  getDayStart,
  HOUR_MS,
  SECOND_MS,
  toIsoDate,
  type Timestamp,
} from '../../src/domain/dates';
import { LANGUAGES } from '../../src/domain/language';
import { LANGUAGE_SETTING, writeSetting } from '../../src/services/settings';
import {
  createFakeContext,
  type FakeContext,
} from '../fakes/createFakeContext';
import { SCENARIOS } from '../scenarios';
import { SCENARIO_TIME } from '../scenarios/types';
import { createSqlJsFile, type SqlJsFile } from '../sqlite/createSqlJsFile';
import { BrowserAudioPlayer } from './BrowserAudioPlayer';

const STORAGE_KEY = 'ritulaya-preview';
const BAND_LATENCY_MS = 250;

interface SavedState {
  databaseBytes: Uint8Array | null;
  settings: Map<string, string>;
  /** The fake clock's distance from the real one. */
  clockOffsetMs: number;
}

function persistOnChange(context: FakeContext, file: SqlJsFile): Promise<void> {
  async function saveState(): Promise<void> {
    // An export reopens the connection, so it must not overlap a transaction.
    const databaseBytes = await context.database
      .read(async () => file.exportBytes())
      .catch(file.exportBytes);
    const state: SavedState = {
      databaseBytes,
      settings: context.settingsStore.items,
      clockOffsetMs: context.clock.getTime() - Date.now(),
    };
    await set(STORAGE_KEY, state);
  }
  context.events.on('change', saveState);
  return saveState();
}

/** A first run in India's small hours starts in the morning, when today has scores. */
function getStartTime(saved: SavedState | undefined): Timestamp {
  const now = Date.now();
  const morning = getDayStart(toIsoDate(now)) + 9 * HOUR_MS;
  return saved ? now + saved.clockOffsetMs : Math.max(now, morning);
}

/** Restores the last state, or builds the one that `?scenario=` names. */
export async function createPreviewContext(
  parameters: URLSearchParams,
): Promise<FakeContext> {
  const scenarioName = parameters.get('scenario');
  const scenario = scenarioName === null ? null : SCENARIOS[scenarioName];
  if (scenario === undefined) {
    throw new Error(
      `Unknown scenario ${scenarioName}; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }

  const saved = scenario ? undefined : await get<SavedState>(STORAGE_KEY);
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const databaseFile = createSqlJsFile(
    sqlJs,
    saved?.databaseBytes ?? undefined,
  );
  const context = createFakeContext(
    { databaseFile, AudioPlayer: BrowserAudioPlayer },
    scenario ? SCENARIO_TIME : getStartTime(saved),
  );
  context.events.on('error', console.warn);
  saved?.settings.forEach((value, key) =>
    context.settingsStore.items.set(key, value),
  );

  const language = LANGUAGES.find(code => code === parameters.get('language'));
  if (language) {
    await writeSetting(context, LANGUAGE_SETTING, language);
  }
  await scenario?.(context);
  await persistOnChange(context, databaseFile);

  context.bandLink.latencyMs ||= BAND_LATENCY_MS;
  setInterval(() => context.clock.advanceTime(SECOND_MS), SECOND_MS);
  return context;
}
