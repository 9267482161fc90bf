/** Usage: `npm run generate:audio [-- PRACTICE_ID...]`. Needs espeak-ng and ffmpeg. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'prettier';
import { LIBRARY_ITEMS } from '../../src/content/library';
import { BREATH_PHASE_KINDS } from '../../src/domain/practice/breathPhases';
import { CHIME_FREQUENCIES_HZ, composeGuide } from './composeGuide';
import { synthesizeChime, writeAacFile } from './pcm';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/audio');
const TIMINGS_PATH = path.join(OUTPUT_DIRECTORY, 'timings.json');

async function generateAudio(requestedIds: string[]): Promise<void> {
  const unknownId = requestedIds.find(id => !(id in LIBRARY_ITEMS));
  if (unknownId) {
    throw new Error(`Unknown practice id "${unknownId}"`);
  }
  const items = Object.values(LIBRARY_ITEMS).filter(
    ({ id }) => requestedIds.length === 0 || requestedIds.includes(id),
  );
  const timings = JSON.parse(readFileSync(TIMINGS_PATH, 'utf8'));
  for (const item of items) {
    const { clip, timing } = composeGuide(item);
    writeAacFile(clip, path.join(OUTPUT_DIRECTORY, `${item.id}.m4a`));
    timings[item.id] = timing;
    console.log(`${item.id}: ${timing.durationSeconds} s`);
  }
  writeFileSync(
    TIMINGS_PATH,
    await format(JSON.stringify(timings), { parser: 'json' }),
  );

  for (const kind of BREATH_PHASE_KINDS) {
    writeAacFile(
      synthesizeChime(CHIME_FREQUENCIES_HZ[kind]),
      path.join(OUTPUT_DIRECTORY, `${kind}Chime.m4a`),
    );
  }
}

generateAudio(process.argv.slice(2));
