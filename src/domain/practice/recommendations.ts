import { DAY_MS, type IsoDate } from '../dates';
import type { Symptom } from '../profile/types';
import { getSeason } from '../seasons';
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
 * vigorous, because a suggestion usually follows a score that is off. Returns
 * null while no exercise is safe.
 */
export function suggestPractice(
  items: readonly LibraryItem[],
  goal: PracticeGoal,
  state: PractitionerState,
  date: IsoDate,
): LibraryItem | null {
  const candidates = items.filter(
    item =>
      isPhysicalPractice(item) &&
      item.intensity !== 'vigorous' &&
      item.goalTags.includes(goal) &&
      isPracticeSafe(item, state),
  );
  const season = getSeason(date);
  const rotation = preferItems(
    preferItems(candidates, item => item.seasons?.includes(season) ?? true),
    item => item.doshaTags.includes(state.dosha),
  );
  return rotation[(Date.parse(date) / DAY_MS) % rotation.length] ?? null;
}

/** Returns `items` unfiltered when a single match would repeat every day. */
function preferItems(
  items: LibraryItem[],
  isPreferred: (item: LibraryItem) => boolean,
): LibraryItem[] {
  const preferredItems = items.filter(isPreferred);
  return preferredItems.length > 1 ? preferredItems : items;
}

/** Returns the safe, gentle item of the same kind that shares most goals with `excludedItem`. */
export function findAlternativePractice(
  items: readonly LibraryItem[],
  excludedItem: LibraryItem,
  state: PractitionerState,
): LibraryItem | null {
  const countSharedGoals = (item: LibraryItem): number =>
    item.goalTags.filter(goal => excludedItem.goalTags.includes(goal)).length;
  const [alternative = null] = items
    .filter(
      item =>
        item.kind === excludedItem.kind &&
        item.intensity === 'gentle' &&
        isPracticeSafe(item, state),
    )
    .sort(
      (first, second) => countSharedGoals(second) - countSharedGoals(first),
    );
  return alternative;
}
