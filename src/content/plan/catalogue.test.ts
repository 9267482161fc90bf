import { PLAN_LENGTH_DAYS, PLAN_TYPES } from '../../domain/plan/types';
import { TASK_CATALOGUE } from '.';
import { PROGRAMMES } from './programmes';

const templates = Object.values(TASK_CATALOGUE).flat();
const texts = [
  ...templates.flatMap(template =>
    'title' in template ? [template.title, template.instruction] : [],
  ),
  ...Object.values(PROGRAMMES)
    .flat()
    .flatMap(week => [week.title, week.introduction]),
];

it('gives every template its own id', () => {
  expect(new Set(templates.map(({ id }) => id)).size).toBe(templates.length);
});

it('writes every Hindi text in Devanagari alone', () => {
  expect(
    texts.filter(({ hi }) => /[a-z]/i.test(hi) || !/[क-ह]/.test(hi)),
  ).toEqual([]);
});

it('recommends no fasting, cleanse, dose or weight loss', () => {
  expect(
    texts.filter(({ en }) =>
      /\b(fast|fasting|detox|cleanse|dose|mg|weight|cure)\b/i.test(en),
    ),
  ).toEqual([]);
});

it.each(PLAN_TYPES)('has a week for every seven days of %s', type => {
  expect(PROGRAMMES[type]).toHaveLength(PLAN_LENGTH_DAYS[type] / 7);
});
