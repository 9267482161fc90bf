import type { ComponentProps, ReactNode } from 'react';
import type { PracticeGoal } from '../domain/practice/types';
import { useSuggestedPracticeQuery } from '../store/slices/practiceSlice';
import { PracticeRow } from './PracticeRow';

interface SuggestedPracticeProps {
  goal: PracticeGoal;
  variant: ComponentProps<typeof PracticeRow>['variant'];
}

/** Today's practice for `goal`, among those that are safe for her. */
export function SuggestedPractice({
  goal,
  variant,
}: SuggestedPracticeProps): ReactNode {
  const { data: practiceId } = useSuggestedPracticeQuery(goal);
  return (
    practiceId && <PracticeRow practiceId={practiceId} variant={variant} />
  );
}
