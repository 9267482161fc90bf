import { parseSubject } from './parseSubject';

function buildLine(...days: object[]) {
  return JSON.stringify({ subjectId: '1', lifeStage: 'menopause', days });
}

it('accepts a byte-order mark and a Windows line ending', () => {
  expect(
    parseSubject(`\ufeff${buildLine({ date: '2027-01-11' })}\r`).days,
  ).toHaveLength(1);
});

it.each([
  ['date', { date: '11/01/2027' }],
  ['flow', { date: '2027-01-11', flow: 'Medium' }],
  ['rhr', { date: '2027-01-11', rhr: '60' }],
])('names an invalid %s', (field, day) => {
  expect(() => parseSubject(buildLine(day))).toThrow(`days[0].${field}`);
});

it('refuses dates that do not ascend', () => {
  expect(() =>
    parseSubject(buildLine({ date: '2027-01-11' }, { date: '2027-01-10' })),
  ).toThrow('Dates must ascend');
});
