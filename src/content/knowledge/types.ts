import type { Localized } from '../../domain/language';
import type { PracticeId } from '../../domain/practice/types';
import type { LifeStage } from '../../domain/profile/types';

export interface KnowledgeEntry {
  /** Stored in chat history, so it never changes. */
  id: string;
  title: Localized;
  answer: Localized;
  /** A complete sentence that says when to see a doctor. */
  doctorAdvice?: Localized;
  /** In order of preference; the first that is safe for her is linked. */
  practiceIds?: readonly PracticeId[];
  /** The questions that the entry answers. The syntax is in docs/ask-matching.md. */
  patterns: readonly string[];
  /** The entry that answers the same questions in another life stage. */
  stageVariants?: Partial<Record<LifeStage, string>>;
}
