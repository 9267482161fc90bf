import {
  addDays,
  countDaysBetween,
  getDayStart,
  getMonthStart,
  getWeekday,
  toClockTime,
  toIsoDate,
} from './dates';

it.each([
  ['2027-03-04T18:29:59Z', '2027-03-04'],
  ['2027-03-04T18:30:00Z', '2027-03-05'],
])('dates the instant %s as %s in India', (instant, date) => {
  expect(toIsoDate(Date.parse(instant))).toBe(date);
});

it('starts a day at Indian midnight', () => {
  expect(getDayStart('2027-03-15')).toBe(Date.parse('2027-03-15T00:00+05:30'));
});

it('counts whole days across a daylight-saving change elsewhere', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('finds the previous month across a year boundary', () => {
  expect(getMonthStart('2027-01-31', -1)).toBe('2026-12-01');
});

it('numbers Monday as weekday 1', () => {
  expect(getWeekday('2027-01-11')).toBe(1);
});

it.each([
  [-15, '23:45'],
  [1440, '00:00'],
])('wraps minute %d to %s', (minuteOfDay, time) => {
  expect(toClockTime(minuteOfDay)).toBe(time);
});
