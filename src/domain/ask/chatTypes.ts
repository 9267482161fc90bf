import type { Timestamp } from '../dates';
import type { Localized } from '../language';
import type { ReadingNoticeKind } from '../safety/types';
import type { PersonalIntent } from './matchTypes';
import type { QuestionRoute } from './routeQuestion';

/** Her figures change, so this reply keeps its sentences, in every language. */
export interface PersonalReply {
  kind: 'personal';
  intent: PersonalIntent;
  entryId: string;
  paragraphs: Localized<string[]>;
}

/** Holds ids instead of text, so that an old reply follows the interface language. */
export type Reply =
  Exclude<QuestionRoute, { kind: 'personal' | 'tooLong' }> | PersonalReply;

/** One question with its reply. */
export interface Exchange {
  askedAt: Timestamp;
  question: string;
  reply: Reply;
  /** Raised by a reading that the question states. */
  readingNotice: ReadingNoticeKind | null;
}

export interface StoredExchange extends Exchange {
  id: number;
}
