import { DAY_MS, type IsoDate } from '../dates';
import type { Symptom } from '../profile/types';
import { isPracticeSafe } from './contraindications';
import {
  isPhysicalPractice,
  type LibraryItem,
  type PracticeGoal,
  type PractitionerState,
} from './types';

export function listMatchingSymptoms(
  item: LibraryItem,
  state: PractitionerState,
): Symptom[] {
  return item.symptomTags.filter(symptom => state.symptoms.includes(symptom));
}

/** Moves the contraindicated `items` to the end, and otherwise keeps their order. */
export function sortSafeFirst(
  items: readonly LibraryItem[],
  state: PractitionerState,
): LibraryItem[] {
  return [
    ...items.filter(item => isPracticeSafe(item, state)),
    ...items.filter(item => !isPracticeSafe(item, state)),
  ];
}

/** Returns the safe `items` tagged with a symptom in `state`, most matches first. */
export function filterBySymptoms(
  items: readonly LibraryItem[],
  state: PractitionerState,
): LibraryItem[] {
  const countMatches = (item: LibraryItem): number =>
    listMatchingSymptoms(item, state).length;
  return items
    .filter(item => countMatches(item) > 0 && isPracticeSafe(item, state))
    .sort((first, second) => countMatches(second) - countMatches(first));
}

/**
 * Returns a safe asana or pranayama for `goal`, rotating by `date`. It is never
 * vigorous, because a suggestion usually follows a score that is off.
 */
export function suggestPractice(
  items: readonly LibraryItem[],
  goal: PracticeGoal,
  state: PractitionerState,
  date: IsoDate,
): LibraryItem {
  const candidates = items.filter(
    item =>
      isPhysicalPractice(item) &&
      item.intensity !== 'vigorous' &&
      item.goalTags.includes(goal) &&
      isPracticeSafe(item, state),
  );
  const doshaCandidates = candidates.filter(item =>
    item.doshaTags.includes(state.dosha),
  );
  // A single match for her dosha would repeat every day.
  const rotation = doshaCandidates.length > 1 ? doshaCandidates : candidates;
  const suggestion = rotation[(Date.parse(date) / DAY_MS) % rotation.length];
  if (!suggestion) {
    throw new Error(`No safe item has goal "${goal}"`);
  }
  return suggestion;
}
