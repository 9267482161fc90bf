import { MINUTE_MS } from '../dates';
import { findSpo2Drops } from './findSpo2Drops';

function findDrops(valuesByMinute: Record<number, number>) {
  return findSpo2Drops(
    Object.entries(valuesByMinute).map(([minute, value]) => ({
      metric: 'spo2',
      measuredAt: Number(minute) * MINUTE_MS,
      value,
      coverageMin: 0,
    })),
  );
}

describe('findSpo2Drops', () => {
  it('finds low readings that span 10 minutes with gaps of 5', () => {
    expect(findDrops({ 0: 91, 5: 88, 10: 90 })).toEqual([
      { endedAt: 10 * MINUTE_MS, durationMin: 10, medianValue: 90 },
    ]);
  });

  it.each([
    ['a span of 9 minutes', { 0: 90, 5: 90, 9: 90 }],
    ['a gap of 6 minutes', { 0: 90, 6: 90, 11: 90 }],
    ['a reading of 92 in between', { 0: 90, 4: 90, 5: 92, 6: 90, 10: 90 }],
    ['hourly low readings', { 0: 90, 60: 90, 120: 90 }],
  ])('ignores %s', (_, valuesByMinute) => {
    expect(findDrops(valuesByMinute)).toEqual([]);
  });
});
