import { LIBRARY_ITEMS } from '../../content/library';
import type { SqlExecutor } from '../../database/types';
import type { IsoDate } from '../../domain/dates';
import { suggestPractice } from '../../domain/practice/recommendations';
import type { PracticeGoal, PracticeId } from '../../domain/practice/types';
import { loadPractitionerState } from './loadPractitionerState';

export async function loadSuggestedPractice(
  sql: SqlExecutor,
  goal: PracticeGoal,
  today: IsoDate,
): Promise<PracticeId | null> {
  const state = await loadPractitionerState(sql, today);
  return (
    suggestPractice(Object.values(LIBRARY_ITEMS), goal, state, today)?.id ??
    null
  );
}
