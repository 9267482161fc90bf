import type { InputKey } from '../domain/scores/types';
import type { Formats } from './formats';

/** Formats a score input in everyday units. */
export function formatInputValue(
  { formatDuration, formatNumber }: Formats,
  key: InputKey,
  value: number,
): string {
  switch (key) {
    case 'sleepMin':
    case 'deepMin':
    case 'remMin':
      return formatDuration(value);
    case 'sleepEfficiency':
      return `${formatNumber(value * 100)}%`;
    case 'spo2':
      return `${formatNumber(value, 1)}%`;
    case 'skinTemp':
      return `${value.toFixed(1)}\u00a0°C`;
    case 'respRate':
    case 'vo2max':
      return formatNumber(value, 1);
    default:
      return formatNumber(value);
  }
}
