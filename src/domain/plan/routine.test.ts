import { isDaySleeper, resolveTiming } from './routine';

it.each([
  ['06:30', '23:00', { beforeBedMin: 30 }, '22:30'],
  ['07:00', '00:15', { beforeBedMin: 30 }, '23:45'],
  ['15:30', '08:30', { beforeBedMin: 420 }, '01:30'],
  ['20:00', '12:00', { afterWakingMin: 390 }, '02:30'],
  ['09:00', '15:00', { afterWakingMin: 600 }, '15:00'],
  ['09:00', '15:00', { beforeBedMin: 420 }, '09:00'],
])(
  'awake from %s to %s, resolves %j to %s',
  (wakeTime, sleepTime, timing, expectedTime) => {
    expect(resolveTiming(timing, { wakeTime, sleepTime })).toBe(expectedTime);
  },
);

it.each([
  ['23:00', '06:30', false],
  ['02:00', '10:00', false],
  ['08:30', '15:30', true],
])('sleep from %s to %s is day sleep: %s', (sleepTime, wakeTime, expected) => {
  expect(isDaySleeper({ wakeTime, sleepTime })).toBe(expected);
});
