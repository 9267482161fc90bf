import {
  buildBatch,
  buildReadings,
  buildSleepSession,
  parseIndiaTime,
} from '../../../test/builders/buildReadingBatch';
import { mergeReadings } from '../readings/readingSeries';
import type { ReadingBatch } from '../readings/types';
import { validateBatch } from '../readings/validateBatch';
import { summarizeDay } from './summarizeDay';

const NIGHT = buildSleepSession('03-14 23:00', '03-15 06:00');

function summarizeBatch(
  batch: Partial<ReadingBatch>,
  schedule = { sleepTime: '23:00', wakeTime: '06:30' },
) {
  const { readings, sleepSessions } = validateBatch(
    buildBatch(batch),
    parseIndiaTime('03-17 00:00'),
  );
  const { series } = mergeReadings([], readings);
  return summarizeDay('2027-03-15', series, sleepSessions, schedule);
}

describe('summarizeDay', () => {
  it('returns null for a date without data', () => {
    const readings = buildReadings('hr', '03-14 12:00', [70]);

    expect(summarizeBatch({ readings })).toBeNull();
  });

  it('caps the wear time of a reading at the sampling interval', () => {
    const readings = buildReadings('hr', '03-15 10:00', [70, 70, 70], 60);

    expect(summarizeBatch({ readings })?.wearMinutes).toBe(15);
  });

  it('counts only the time to the next reading when that is shorter', () => {
    const readings = buildReadings('hr', '03-15 10:00', [70, 70, 70], 1);

    expect(summarizeBatch({ readings })?.wearMinutes).toBe(7);
  });

  it('adds up the steps of the India calendar day', () => {
    const readings = buildReadings('steps', '03-14 23:00', [900, 40, 60], 60);

    expect(summarizeBatch({ readings })?.steps).toBe(100);
  });

  it('adds up the sessions of a date', () => {
    const sleepSessions = [
      buildSleepSession('03-14 23:00', '03-15 06:00', {
        deepMin: 70,
        remMin: 90,
        awakeMin: 48,
      }),
      buildSleepSession('03-15 14:00', '03-15 15:00', { deepMin: 10 }),
    ];

    expect(summarizeBatch({ sleepSessions })).toMatchObject({
      sleepMin: 432,
      sleepEfficiency: 0.9,
      deepMin: 80,
      remMin: 90,
    });
  });

  it('counts a night once when the band revises its start', () => {
    const revised = buildSleepSession('03-14 22:50', '03-15 06:00');

    expect(summarizeBatch({ sleepSessions: [NIGHT, revised] })?.sleepMin).toBe(
      430,
    );
  });

  it('takes medians over the main sleep, not a nap or the day', () => {
    const nap = buildSleepSession('03-15 14:00', '03-15 15:00');
    const readings = [
      ...buildReadings('skinTemp', '03-14 23:30', [34, 34.2, 39], 60),
      ...buildReadings('skinTemp', '03-15 14:00', [31, 31, 31, 31]),
    ];

    const day = summarizeBatch({ readings, sleepSessions: [nap, NIGHT] });

    expect(day?.skinTemp).toBe(34.2);
  });

  it.each([
    ['23:00', '06:30', 40],
    ['08:00', '15:00', 70],
  ])(
    'uses her usual window %s to %s without a session',
    (sleepTime, wakeTime, expected) => {
      const readings = [
        ...buildReadings('hrv', '03-14 23:30', [40]),
        ...buildReadings('hrv', '03-15 09:00', [70]),
      ];

      expect(summarizeBatch({ readings }, { sleepTime, wakeTime })?.hrv).toBe(
        expected,
      );
    },
  );

  it('gives no night values to a band that came off before she slept', () => {
    const readings = [
      ...buildReadings('hr', '03-14 23:00', Array(18).fill(75)),
      ...buildReadings('skinTemp', '03-14 23:00', [32.8, 32.9], 30),
    ];

    const day = summarizeBatch({ readings });

    expect([day?.skinTemp, day?.rhr]).toEqual([undefined, undefined]);
  });

  it('derives resting heart rate as the lowest 30-minute mean', () => {
    const values = [70, 70, 56, 58, 60, 62, 58, 54, 70, 70];
    const readings = buildReadings('hr', '03-15 02:00', values);

    expect(summarizeBatch({ readings, sleepSessions: [NIGHT] })?.rhr).toBe(58);
  });

  it('does not let one stray reading set the resting heart rate', () => {
    const readings = [
      ...buildReadings('hr', '03-15 01:00', [35]),
      ...buildReadings('hr', '03-15 03:00', Array(6).fill(61)),
    ];

    expect(summarizeBatch({ readings, sleepSessions: [NIGHT] })?.rhr).toBe(61);
  });

  it("prefers the band's own resting heart rate", () => {
    const readings = [
      ...buildReadings('hr', '03-15 03:00', Array(6).fill(61)),
      ...buildReadings('rhr', '03-15 09:00', [64]),
    ];

    expect(summarizeBatch({ readings })?.rhr).toBe(64);
  });
});
