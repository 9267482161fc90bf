import fc from 'fast-check';
import {
  buildPlan,
  buildUserConditions,
} from '../../../test/builders/buildPlan';
import {
  buildPractitionerState,
  practitionerStateArbitrary,
} from '../../../test/builders/buildPractitionerState';
import { listTemplateIds, runPlan } from '../../../test/builders/runPlan';
import { getTaskTemplate } from '../../content/plan';
import { LIBRARY_ITEMS } from '../../content/library';
import { addDays, listDates, toClockTime } from '../dates';
import { isPracticeSafe } from '../practice/contraindications';
import type { PractitionerState } from '../practice/types';
import { DIETS, type Diet } from '../profile/types';
import { getGentleReason } from './dayConditions';
import { getLastPlanDate } from './planCalendar';
import { previewTasks, selectTasks } from './selectTasks';
import { PLAN_TYPES, TASK_CATEGORIES, type Task } from './types';

function listPractices(tasks: Task[]) {
  return tasks
    .map(getTaskTemplate)
    .flatMap(template =>
      'practiceId' in template ? [LIBRARY_ITEMS[template.practiceId]] : [],
    );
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

  it.each<[string, Partial<PractitionerState>, number]>([
    ['in pregnancy', { lifeStage: 'pregnant' }, 2],
    ['while a period is late', { cycleStatus: 'late' }, 2],
    ['before a period', { isPremenstrual: true }, 2],
    ['under 18', { ageYears: 15 }, 2],
    ['after surgery', { conditions: ['recentSurgery'] }, 1],
  ])('limits the level %s', (_, overrides, expectedLevel) => {
    const practitioner = buildPractitionerState(overrides);

    const levels = runPlan(
      buildPlan(),
      buildUserConditions({ practitioner }),
    ).map(task => task.level);

    expect(Math.max(...levels)).toBe(expectedLevel);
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
    const ids = listTemplateIds(tasks, category);

    expect(
      ids.filter((id, index) =>
        ids.slice(index + 1, index + dayCount).includes(id),
      ),
    ).toEqual([]);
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
