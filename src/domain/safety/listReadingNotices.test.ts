import type { ManualKind } from '../manual/types';
import { listReadingNotices } from './listReadingNotices';

function listNoticeKinds(...entries: [ManualKind, number][]) {
  const readings = entries.map(([kind, value], id) => ({
    id,
    kind,
    value,
    diastolic: null,
    measuredAt: id,
  }));
  return listReadingNotices(readings, 'menstruating').map(({ kind }) => kind);
}

it('clears a notice with a later reading of the same kind', () => {
  expect(listNoticeKinds(['spo2', 90], ['spo2', 97])).toEqual([]);
});

it('keeps a notice after a reading of another kind', () => {
  expect(listNoticeKinds(['spo2', 90], ['rhr', 70])).toEqual(['spo2Low']);
});

it('clears a low fasting glucose with the recheck after eating', () => {
  expect(
    listNoticeKinds(['glucoseFasting', 60], ['glucoseAfterMeal', 110]),
  ).toEqual([]);
});

it('keeps a high fasting glucose after an ordinary after-meal one', () => {
  expect(
    listNoticeKinds(['glucoseFasting', 140], ['glucoseAfterMeal', 150]),
  ).toEqual(['glucoseHigh']);
});
