import fc from 'fast-check';
import {
  buildPlan,
  buildUserConditions,
} from '../../../test/builders/buildPlan';
import {
  buildPractitionerState,
  practitionerStateArbitrary,
} from '../../../test/builders/buildPractitionerState';
import { getTaskTemplate } from '../../content/plan';
import { LIBRARY_ITEMS } from '../../content/library';
import { addDays, listDates, toClockTime } from '../dates';
import { isPracticeSafe } from '../practice/contraindications';
import { DIETS, type Diet } from '../profile/types';
import { getGentleReason, type UserConditions } from './dayConditions';
import { getLastPlanDate } from './planCalendar';
import { previewTasks, selectTasks } from './selectTasks';
import {
  PLAN_TYPES,
  TASK_CATEGORIES,
  type Plan,
  type Task,
  type TaskCategory,
} from './types';

function runPlan(plan: Plan, user: UserConditions, earlierTasks: Task[] = []) {
  const tasks = [...earlierTasks];
  for (const date of listDates(plan.startDate, getLastPlanDate(plan))) {
    tasks.push(...selectTasks(plan, date, user, tasks));
  }
  return tasks;
}

function listPractices(tasks: Task[]) {
  return tasks
    .map(getTaskTemplate)
    .flatMap(template =>
      'practiceId' in template ? [LIBRARY_ITEMS[template.practiceId]] : [],
    );
}

function listIds(tasks: Task[], category: TaskCategory) {
  return tasks
    .filter(task => task.category === category)
    .map(task => task.templateId);
}

function getEnglishText(task: Task) {
  const template = getTaskTemplate(task);
  return 'title' in template
    ? `${template.title.en} ${template.instruction.en}`
    : '';
}

describe('for every profile, on every day of a plan', () => {
  const clockTimeArbitrary = fc.nat(1439).map(toClockTime);
  const userArbitrary = fc
    .record({
      practitioner: practitionerStateArbitrary,
      routine: fc.record({
        wakeTime: clockTimeArbitrary,
        sleepTime: clockTimeArbitrary,
      }),
      diet: fc.constantFrom(...DIETS),
      phase: fc.constantFrom(
        null,
        'menstruation',
        'follicular',
        'ovulation',
        'luteal',
      ),
      recoveryScore: fc.option(fc.nat(100), { freq: 2 }),
    })
    .map(({ recoveryScore, ...user }) => ({
      ...user,
      gentleReason: getGentleReason(user.practitioner, recoveryScore),
    }));
  const planArbitrary = fc
    .record({
      type: fc.constantFrom(...PLAN_TYPES),
      startDate: fc.nat(364).map(offset => addDays('2027-01-01', offset)),
    })
    .map(buildPlan);
  const runs = fc
    .sample(fc.tuple(planArbitrary, userArbitrary), 200)
    .map(([plan, user]) => ({ plan, user, tasks: runPlan(plan, user) }));

  // Reads the text instead of `foodTraits`, so that a missing trait fails.
  const MEAT = 'chicken|fish|mutton|meat';
  const EXCLUDED_WORDS: Record<Exclude<Diet, 'nonVegetarian'>, string> = {
    eggs: MEAT,
    vegetarian: `${MEAT}|egg`,
    vegan: `${MEAT}|egg|milk|curd|paneer|ghee|chaas|butter|raita|honey`,
    jain: `${MEAT}|egg|onion|garlic|ginger|potato|carrot|beetroot|radish|mushroom|brinjal|honey|sprout|idli|dosa`,
  };

  it('selects no contraindicated practice', () => {
    const unsafePractices = runs.flatMap(({ user, tasks }) =>
      listPractices(tasks).filter(
        practice => !isPracticeSafe(practice, user.practitioner),
      ),
    );

    expect(unsafePractices).toEqual([]);
  });

  it.each(Object.entries(EXCLUDED_WORDS))(
    'names no food against the %s diet',
    (diet, words) => {
      const text = runs
        .filter(({ user }) => user.diet === diet)
        .flatMap(({ tasks }) => tasks.map(getEnglishText))
        .join(' ');

      expect(text).toContain('dal');
      expect(text.match(new RegExp(`\\b(${words})s?\\b`, 'gi'))).toBeNull();
    },
  );

  it('leaves no category empty', () => {
    for (const { plan, tasks } of runs) {
      const dates = listDates(plan.startDate, getLastPlanDate(plan));

      expect(tasks.map(task => task.category)).toEqual(
        dates.flatMap(() => TASK_CATEGORIES),
      );
    }
  });

  it('never repeats a task on the next day', () => {
    const repeats = runs.flatMap(({ tasks }) =>
      tasks.filter(
        (task, index) =>
          task.templateId === tasks[index + TASK_CATEGORIES.length]?.templateId,
      ),
    );

    expect(repeats).toEqual([]);
  });

  it('selects only gentle practices on a gentle day', () => {
    const gentleDayTasks = runs
      .filter(({ user }) => user.gentleReason)
      .flatMap(({ tasks }) => tasks);

    expect(
      new Set(
        listPractices(gentleDayTasks).map(practice => practice.intensity),
      ),
    ).toEqual(new Set(['gentle']));
  });
});

describe('progression', () => {
  const tasks = runPlan(buildPlan(), buildUserConditions());

  it.each([
    ['2027-01-11', '2027-01-24', ['gentle']],
    ['2027-01-25', '2027-02-07', ['gentle', 'moderate']],
    ['2027-02-08', '2027-02-21', ['gentle', 'moderate', 'vigorous']],
  ])(
    'from %s to %s has the intensities %j',
    (firstDate, lastDate, expectedIntensities) => {
      const practices = listPractices(
        tasks.filter(({ date }) => date >= firstDate && date <= lastDate),
      );

      expect(new Set(practices.map(practice => practice.intensity))).toEqual(
        new Set(expectedIntensities),
      );
    },
  );

  it('stops short of vigorous practices in pregnancy', () => {
    const practitioner = buildPractitionerState({ lifeStage: 'pregnant' });

    const practices = listPractices(
      runPlan(buildPlan(), buildUserConditions({ practitioner })),
    );

    expect(practices.map(practice => practice.intensity)).not.toContain(
      'vigorous',
    );
  });

  it('follows the theme of the week', () => {
    const secondWeekTasks = tasks.filter(
      ({ date, category }) =>
        category === 'sleep' && date >= '2027-01-18' && date <= '2027-01-24',
    );

    expect(
      secondWeekTasks.filter(task =>
        getTaskTemplate(task).themes?.includes('rest'),
      ),
    ).toHaveLength(7);
  });
});

describe('variety over two plans in a row', () => {
  const user = buildUserConditions();
  const secondPlan = buildPlan({
    type: 'enhancement21',
    startDate: '2027-02-22',
  });
  const tasks = runPlan(secondPlan, user, runPlan(buildPlan(), user));

  it.each([
    ['yoga', 5],
    ['pranayama', 5],
    ['nutrition', 21],
    ['breathing', 10],
    ['sleep', 12],
  ] as const)('repeats no %s task within %i days', (category, dayCount) => {
    const ids = listIds(tasks, category);

    expect(
      ids.filter((id, index) =>
        ids.slice(index + 1, index + dayCount).includes(id),
      ),
    ).toEqual([]);
  });
});

describe('personalisation', () => {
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
    expect(listIds(selectFirstDay({ phase: 'menstruation' }), 'sleep')).toEqual(
      ['warmCompress'],
    );
  });

  it('leads with a task for her life stage', () => {
    const tasks = selectFirstDay({
      practitioner: buildPractitionerState({ lifeStage: 'pregnant' }),
    });

    expect(listIds(tasks, 'nutrition')).toEqual(['smallMeals']);
  });

  it('differs between doshas', () => {
    const [vataTasks, kaphaTasks] = (['vata', 'kapha'] as const).map(dosha =>
      selectFirstDay({ practitioner: buildPractitionerState({ dosha }) }),
    );

    expect(listIds(vataTasks!, 'sleep')).not.toEqual(
      listIds(kaphaTasks!, 'sleep'),
    );
  });

  it.each([
    ['2027-01-01', 'winterGreens', 'sattu'],
    ['2027-04-15', 'sattu', 'winterGreens'],
  ])(
    'a plan from %s has %s and not %s',
    (startDate, seasonalId, unseasonalId) => {
      const ids = listIds(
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
      listIds(runPlan(buildPlan(), buildUserConditions({ routine })), 'sleep'),
    ).not.toContain('daylight');
  });
});

it('previews the tasks that a later day gets when nothing changes', () => {
  const plan = buildPlan();
  const user = buildUserConditions();
  const firstDayTasks = selectTasks(plan, plan.startDate, user, []);

  const preview = previewTasks(plan, '2027-02-10', user, firstDayTasks);

  expect(preview).toEqual(
    runPlan(plan, user).filter(task => task.date === '2027-02-10'),
  );
});
