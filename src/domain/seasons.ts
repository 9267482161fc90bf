import type { IsoDate } from './dates';

export type Season = 'winter' | 'spring' | 'summer' | 'monsoon' | 'autumn';

/** Returns the season that most of India has on `date`. */
export function getSeason(date: IsoDate): Season {
  const month = Number(date.slice(5, 7));
  if (month === 12 || month <= 2) {
    return 'winter';
  }
  if (month <= 6) {
    return month === 3 ? 'spring' : 'summer';
  }
  return month <= 9 ? 'monsoon' : 'autumn';
}
