import { DAY_MS, HOUR_MS } from '../dates';
import { selectBandNotices } from './selectBandNotices';
import type { PairedBand } from './types';

const SYNCED_AT = Date.parse('2027-03-01T21:00+05:30');

const BAND: PairedBand = {
  id: 'ring',
  name: 'Ring',
  battery: 21,
  supportedMetrics: ['hr'],
  memoryDays: 7,
  pairedAt: SYNCED_AT - 30 * DAY_MS,
  importFrom: 0,
  syncPositions: {},
  lastSyncAt: SYNCED_AT,
  lastReadingAt: SYNCED_AT,
  lastMisdatedAt: null,
};

it.each<[Partial<PairedBand>, string[]]>([
  [{}, []],
  [{ battery: 20 }, ['lowBattery']],
  [{ battery: null }, []],
  [{ battery: 20, lastSyncAt: SYNCED_AT - DAY_MS }, []],
  [{ lastReadingAt: SYNCED_AT - 11 * HOUR_MS }, []],
  [{ lastReadingAt: SYNCED_AT - 12 * HOUR_MS }, ['noData']],
  [{ lastReadingAt: null, pairedAt: SYNCED_AT }, ['awaitingData']],
  [{ lastMisdatedAt: SYNCED_AT - HOUR_MS }, ['wrongDate']],
  [{ lastMisdatedAt: SYNCED_AT - DAY_MS }, []],
])('gives a synced band with %j the notices %j', (changes, expected) => {
  const notices = selectBandNotices({ ...BAND, ...changes }, null, SYNCED_AT);

  expect(notices.map(({ kind }) => kind)).toEqual(expected);
});

it.each([
  [3, []],
  [4, [{ kind: 'memoryFilling', dayCount: 2 }]],
  [6, [{ kind: 'memoryFilling', dayCount: 0 }]],
  [7, [{ kind: 'memoryFull' }]],
])('warns about memory after %i days away with %j', (dayCount, expected) => {
  const now = SYNCED_AT + dayCount * DAY_MS;

  expect(selectBandNotices(BAND, 'connectionFailed', now)).toEqual([
    { kind: 'connectionFailed' },
    ...expected,
  ]);
});

it('gives no memory warning for a device that only streams', () => {
  const strap = { ...BAND, memoryDays: 0 };

  expect(
    selectBandNotices(strap, 'connectionFailed', SYNCED_AT + 9 * DAY_MS),
  ).toHaveLength(1);
});
