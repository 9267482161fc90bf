import {
  buildPlan,
  buildUserConditions,
} from '../../../test/builders/buildPlan';
import { buildPractitionerState } from '../../../test/builders/buildPractitionerState';
import { listTemplateIds, runPlan } from '../../../test/builders/runPlan';
import type { UserConditions } from './dayConditions';
import { selectTasks } from './selectTasks';

function selectFirstDay(overrides: Partial<UserConditions>) {
  return selectTasks(
    buildPlan(),
    '2027-01-11',
    buildUserConditions(overrides),
    [],
  );
}

it('leads with a task for her symptom, and says so', () => {
  const tasks = selectFirstDay({
    practitioner: buildPractitionerState({ symptoms: ['headache'] }),
  });

  expect(tasks).toContainEqual(
    expect.objectContaining({ templateId: 'workBreak', reason: 'headache' }),
  );
});

it('leads with period tasks during a period', () => {
  expect(
    listTemplateIds(selectFirstDay({ phase: 'menstruation' }), 'sleep'),
  ).toEqual(['warmCompress']);
});

it('leads with a task for her life stage', () => {
  const tasks = selectFirstDay({
    practitioner: buildPractitionerState({ lifeStage: 'pregnant' }),
  });

  expect(listTemplateIds(tasks, 'nutrition')).toEqual(['smallMeals']);
});

it('differs between doshas', () => {
  const [vataTasks, kaphaTasks] = (['vata', 'kapha'] as const).map(dosha =>
    selectFirstDay({ practitioner: buildPractitionerState({ dosha }) }),
  );

  expect(listTemplateIds(vataTasks!, 'sleep')).not.toEqual(
    listTemplateIds(kaphaTasks!, 'sleep'),
  );
});

it.each([
  ['2027-01-01', 'winterGreens', 'sattu'],
  ['2027-04-15', 'sattu', 'winterGreens'],
])(
  'a plan from %s has %s and not %s',
  (startDate, seasonalId, unseasonalId) => {
    const ids = listTemplateIds(
      runPlan(buildPlan({ startDate }), buildUserConditions()),
      'nutrition',
    );

    expect(ids).toContain(seasonalId);
    expect(ids).not.toContain(unseasonalId);
  },
);

it('helps a night-shift worker to sleep by day', () => {
  const routine = { wakeTime: '17:00', sleepTime: '09:30' };

  const tasks = runPlan(buildPlan(), buildUserConditions({ routine }));

  expect(tasks).toContainEqual(
    expect.objectContaining({ templateId: 'darkRoom', time: '09:10' }),
  );
});

it('sets no Jain meal after sunset', () => {
  const tasks = runPlan(buildPlan(), buildUserConditions({ diet: 'jain' }));

  expect(
    tasks.filter(
      ({ category, time }) =>
        category === 'nutrition' && time !== null && time > '17:30',
    ),
  ).toEqual([]);
});

it('sends nobody into daylight after sunset', () => {
  const routine = { wakeTime: '19:00', sleepTime: '11:00' };

  expect(
    listTemplateIds(
      runPlan(buildPlan(), buildUserConditions({ routine })),
      'sleep',
    ),
  ).not.toContain('daylight');
});

it('assigns no exercise while she needs medical care', () => {
  const tasks = selectFirstDay({
    practitioner: buildPractitionerState({ needsMedicalCare: true }),
  });

  expect(tasks.map(task => task.category)).toEqual(['nutrition', 'sleep']);
});

it.each(['steadyBedtime', 'firstAlarm', 'shortNap'])(
  'does not assign %s after a birth',
  templateId => {
    const practitioner = buildPractitionerState({ lifeStage: 'postpartum' });

    expect(
      listTemplateIds(
        runPlan(buildPlan(), buildUserConditions({ practitioner })),
        'sleep',
      ),
    ).not.toContain(templateId);
  },
);

it.each([
  ['vegan', true],
  ['vegetarian', false],
] as const)('a %s diet gets the vitamin B12 task: %s', (diet, expected) => {
  const practitioner = buildPractitionerState({ symptoms: ['lowEnergy'] });

  const ids = listTemplateIds(
    runPlan(buildPlan(), buildUserConditions({ diet, practitioner })),
    'nutrition',
  );

  expect(ids.includes('fortifiedFood')).toBe(expected);
});

it('assigns a cross-legged pose on a chair after a knee injury', () => {
  const practitioner = buildPractitionerState({ conditions: ['kneeInjury'] });

  const reasons = runPlan(buildPlan(), buildUserConditions({ practitioner }))
    .filter(task => task.templateId === 'sukhasana')
    .map(task => task.reason);

  expect(new Set(reasons)).toEqual(new Set(['chair']));
});

it.each([true, false])(
  'assigns a premenstrual meal only when her period is near: %s',
  isPremenstrual => {
    const practitioner = buildPractitionerState({ isPremenstrual });

    const ids = listTemplateIds(
      selectFirstDay({ phase: 'luteal', practitioner }),
      'nutrition',
    );

    expect(ids.includes('lutealSnack')).toBe(isPremenstrual);
  },
);

it('keeps the meal that she has seen when her day changes', () => {
  const shownTasks = selectFirstDay({});

  const tasks = selectTasks(
    buildPlan(),
    '2027-01-11',
    buildUserConditions({ phase: 'menstruation' }),
    shownTasks,
  );

  expect(listTemplateIds(tasks, 'nutrition')).toEqual(
    listTemplateIds(shownTasks, 'nutrition'),
  );
});
