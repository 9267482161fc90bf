import { createFakeContext } from '../dev/fakes/createFakeContext';
import { SCENARIO_TIME } from '../dev/scenarios/types';
import type { Dependencies } from '../src/services/context';
import { LANGUAGE_SETTING, writeSetting } from '../src/services/settings';
import { createTestDatabaseFile } from './createTestDatabase';

interface TestContextOptions extends Partial<
  Pick<Dependencies, 'databaseFile' | 'AudioPlayer'>
> {
  time?: number;
}

/** Returns fake devices and an empty SQLite database, in English, at SCENARIO_TIME. */
export async function createTestContext({
  time = SCENARIO_TIME,
  databaseFile,
  AudioPlayer = () => null,
}: TestContextOptions = {}) {
  const context = createFakeContext(
    {
      databaseFile: databaseFile ?? (await createTestDatabaseFile()),
      AudioPlayer,
    },
    time,
  );
  await writeSetting(context, LANGUAGE_SETTING, 'en');
  return context;
}
