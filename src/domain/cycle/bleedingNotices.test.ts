import {
  buildCycleLog,
  buildStageChange,
} from '../../../test/builders/buildCycleHistory';
import { listDates } from '../dates';
import type { LifeStage } from '../profile/types';
import { detectBleedingNotices } from './bleedingNotices';
import { derivePeriods } from './periods';
import type { CycleLog } from './types';

function listKinds(logs: CycleLog[], lifeStage: LifeStage, today: string) {
  const changes = [buildStageChange('2027-01-01', lifeStage)];
  return detectBleedingNotices(
    logs,
    derivePeriods(logs).at(-1) ?? null,
    changes,
    today,
  ).map(notice => notice.kind);
}

describe('detectBleedingNotices', () => {
  it.each([
    ['pregnant', ['bleedingInPregnancy']],
    ['menopause', ['bleedingAfterMenopause']],
    ['postpartum', []],
    ['menstruating', []],
  ] as const)('for spotting while %s raises %j', (lifeStage, expected) => {
    expect(
      listKinds(
        [buildCycleLog('2027-03-01', 'spotting')],
        lifeStage,
        '2027-03-01',
      ),
    ).toEqual(expected);
  });

  it('raises nothing for symptoms without bleeding in pregnancy', () => {
    expect(
      listKinds(
        [buildCycleLog('2027-03-01', 'none', ['nausea'])],
        'pregnant',
        '2027-03-01',
      ),
    ).toEqual([]);
  });

  it.each([
    [true, '2027-03-02', ['heavyFlow']],
    [true, '2027-03-03', []],
    [false, '2027-03-01', []],
  ])(
    'for heavy flow on 1 March with the answer %s raises on %s %j',
    (hasHeavyFlowWarning, today, expected) => {
      const logs = [
        { ...buildCycleLog('2027-03-01', 'heavy'), hasHeavyFlowWarning },
      ];

      expect(listKinds(logs, 'postpartum', today)).toEqual(expected);
    },
  );

  it.each([
    ['medium', []],
    ['heavy', ['heavyFlow']],
  ] as const)(
    'on the day after a heavy-flow notice, %s flow leaves %j',
    (flow, expected) => {
      const logs = [
        { ...buildCycleLog('2027-03-01', 'heavy'), hasHeavyFlowWarning: true },
        buildCycleLog('2027-03-02', flow),
      ];

      expect(listKinds(logs, 'menstruating', '2027-03-02')).toEqual(expected);
    },
  );

  it.each([
    ['menstruating', '2027-03-08', []],
    ['menstruating', '2027-03-09', ['longPeriod']],
    ['postpartum', '2027-03-20', []],
  ] as const)(
    'for flow while %s from 1 March to %s raises %j',
    (lifeStage, today, expected) => {
      const logs = listDates('2027-03-01', today).map(date =>
        buildCycleLog(date),
      );

      expect(listKinds(logs, lifeStage, today)).toEqual(expected);
    },
  );

  it.each([
    ['perimenopause', '2027-03-31', []],
    ['perimenopause', '2027-04-01', ['absentPeriod']],
    ['pregnant', '2027-04-01', []],
  ] as const)(
    'after a start on 1 January while %s raises on %s %j',
    (lifeStage, today, expected) => {
      expect(
        listKinds([buildCycleLog('2027-01-01')], lifeStage, today),
      ).toEqual(expected);
    },
  );
});
