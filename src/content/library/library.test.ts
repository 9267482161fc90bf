import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { VOICE_GUIDE_TIMINGS, VOICE_GUIDES } from '../../assets/audio';
import {
  PRACTICE_IMAGES,
  PRACTICE_THUMBNAILS,
} from '../../assets/illustrations';
import {
  ASANA_IDS,
  NIYAMA_IDS,
  PRACTICE_IDS,
  PRANAYAMA_IDS,
  YAMA_IDS,
} from '../../domain/practice/types';
import { LIBRARY_ITEMS } from '.';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const MAX_MEDIA_BYTES = 20_000_000;
const DEVANAGARI = /\p{Script=Devanagari}/u;
const LATIN = /[a-z]/i;

function measureDirectoryBytes(name: string): number {
  const directory = path.join(ASSET_DIRECTORY, name);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(file => statSync(path.join(directory, file)).size)
    .reduce((total, size) => total + size, 0);
}

/** Jest resolves an imported asset to `{ testUri }`, which holds its path. */
function matchAsset(id: string): unknown {
  return { testUri: expect.stringContaining(id) };
}

describe('the library', () => {
  it.each([
    ['asana', ASANA_IDS, 15],
    ['pranayama', PRANAYAMA_IDS, 15],
    ['yama', YAMA_IDS, 5],
    ['niyama', NIYAMA_IDS, 5],
  ])('holds every %s', (kind, ids, expectedCount) => {
    const items = Object.values(LIBRARY_ITEMS).filter(
      item => item.kind === kind,
    );

    expect(items).toHaveLength(expectedCount);
    expect(items.map(item => item.id)).toEqual(ids);
  });

  it('keeps audio and images under 20 MB', () => {
    expect(
      measureDirectoryBytes('audio') + measureDirectoryBytes('illustrations'),
    ).toBeLessThan(MAX_MEDIA_BYTES);
  });
});

describe.each(PRACTICE_IDS)('%s', id => {
  const item = LIBRARY_ITEMS[id];
  const timing = VOICE_GUIDE_TIMINGS[id];

  it('has every text in Hindi and in English', () => {
    for (const { hi, en } of [
      item.title,
      item.meaning,
      ...item.steps,
      ...item.benefits,
      ...item.cautions,
    ]) {
      expect(hi).toMatch(DEVANAGARI);
      expect(hi).not.toMatch(LATIN);
      expect(en).toMatch(LATIN);
      expect(en).not.toMatch(DEVANAGARI);
    }
  });

  it('has steps, cautions and tags', () => {
    for (const list of [
      item.steps,
      item.cautions,
      item.symptomTags,
      item.doshaTags,
      item.goalTags,
    ]) {
      expect(list).not.toEqual([]);
    }
  });

  it('has its own image and audio file', () => {
    expect(PRACTICE_IMAGES[id]).toEqual(matchAsset(id));
    expect(PRACTICE_THUMBNAILS[id]).toEqual(matchAsset(id));
    expect(VOICE_GUIDES[id]).toEqual(matchAsset(id));
  });

  it('has a voice guide that leaves time for each step', () => {
    const boundaries = [...timing.stepStartSeconds, timing.durationSeconds];

    expect(timing.stepStartSeconds).toHaveLength(item.steps.length);
    item.steps.forEach((step, index) => {
      expect(boundaries[index + 1]! - boundaries[index]!).toBeGreaterThan(
        step.pauseSeconds,
      );
    });
  });

  it('states the duration of its voice guide', () => {
    expect(item.durationMinutes).toBe(Math.round(timing.durationSeconds / 60));
  });

  it('has one paced step if it has a breath pattern, else none', () => {
    expect(item.steps.filter(step => step.isPaced)).toHaveLength(
      item.breathPattern ? 1 : 0,
    );
  });

  it('declares breath retention exactly when its pattern holds the breath', () => {
    expect(item.demands.includes('breathRetention')).toBe(
      item.breathPattern?.holdSeconds !== undefined,
    );
  });
});
