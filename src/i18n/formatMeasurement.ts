import type { TFunction } from 'i18next';
import type { ManualMeasurement } from '../domain/manual/types';
import type { Formats } from './formats';

/** "126/80 mmHg". */
export function formatMeasurement(
  { kind, value, diastolic }: ManualMeasurement,
  t: TFunction,
  { formatNumber }: Formats,
): string {
  const figures = diastolic === null ? [value] : [value, diastolic];
  const figureText = figures.map(figure => formatNumber(figure, 1)).join('/');
  return `${figureText} ${t(`manual.units.${kind}`)}`;
}
