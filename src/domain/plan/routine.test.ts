import { isDaySleeper, resolveTiming, sortTasksByTime } from './routine';
import type { Task } from './types';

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

it.each([
  ['06:30', '23:00', ['06:50', null, '16:30', '22:10']],
  ['16:00', '09:00', [null, '02:00', '08:30', '16:20', '22:30']],
  ['08:00', '00:30', ['08:20', '23:50', '00:20']],
])(
  'awake from %s to %s, orders tasks as %j',
  (wakeTime, sleepTime, expectedTimes) => {
    const tasks = [...expectedTimes].reverse().map((time): Task => ({
      date: '2027-01-11',
      category: 'sleep',
      templateId: 'dimLights',
      level: 1,
      time,
      reason: null,
      doneAt: null,
    }));

    expect(
      sortTasksByTime(tasks, { wakeTime, sleepTime }).map(task => task.time),
    ).toEqual(expectedTimes);
  },
);
