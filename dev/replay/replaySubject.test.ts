import { addDays } from '../../src/domain/dates';
import { sampleNoise } from '../fakes/band/planFakeDay';
import { replaySubject } from './replaySubject';
import type { InputDay } from './parseSubject';

const FIRST_DATE = '2027-01-01';
const LUTEAL_DAY_COUNT = 13;

/** Returns three cycles in which every vital shifts after `ovulationDay`. */
function buildCycleDays(ovulationDay: number, noiseScale: number): InputDay[] {
  const lengthDays = ovulationDay + LUTEAL_DAY_COUNT;
  return Array.from({ length: 3 * lengthDays }, (_, index) => {
    const cycleDay = (index % lengthDays) + 1;
    const shift = cycleDay > ovulationDay ? 1 : 0;
    const getNoise = (channel: number) =>
      sampleNoise(index, channel) * noiseScale;
    return {
      date: addDays(FIRST_DATE, index),
      flow: cycleDay <= 4 ? 'medium' : null,
      rhr: 60 + 4 * shift + 3 * getNoise(1),
      skinTemp: 34 + 0.3 * shift + 0.3 * getNoise(2),
      respRate: 15 + 0.4 * shift + 0.7 * getNoise(3),
      hrv: 45 - 4.5 * shift + 8 * getNoise(4),
    };
  });
}

function replayDays(days: InputDay[]) {
  return replaySubject({
    subjectId: '1',
    lifeStage: 'menstruating',
    cycleLengthDays: 28,
    days,
  });
}

describe('replaySubject', () => {
  describe.each([
    ['noiseless', 0],
    ['noisy', 1],
  ])('with %s nights from the first cycle on', (_, noiseScale) => {
    it.each([
      ['an early', 9],
      ['a usual', 14],
      ['a late', 21],
    ])('raises nothing for %s luteal phase', (_, ovulationDay) => {
      const { days } = replayDays(buildCycleDays(ovulationDay, noiseScale));

      expect(days.flatMap(day => day.alertRules)).toEqual([]);
    });
  });

  it('reports an alert on the day that raises it', () => {
    const days = buildCycleDays(14, 0).map((day, index) =>
      index >= 34 && index < 37 ? { ...day, rhr: 70 } : day,
    );

    expect(replayDays(days).days[36]?.alertRules).toEqual(['rhrHigh']);
  });

  it('reports each day as known at its end', () => {
    const days = buildCycleDays(14, 1);

    expect(replayDays(days.slice(0, 20)).days).toEqual(
      replayDays(days).days.slice(0, 20),
    );
  });

  it('scores from the eighth measured day', () => {
    const { days } = replayDays(buildCycleDays(14, 0));

    expect(days.slice(6, 8).map(day => day.scores.cardiac)).toEqual([
      null,
      100,
    ]);
  });

  it('drops a value outside its physical range', () => {
    const days = buildCycleDays(14, 0).slice(0, 8);

    const result = replayDays([...days, { date: '2027-01-09', skinTemp: 25 }]);

    expect(result.days[8]?.scores.temperature).toBeNull();
  });
});
