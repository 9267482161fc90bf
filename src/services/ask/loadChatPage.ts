import { findKnowledgeEntry } from '../../content/knowledge';
import { LIBRARY_ITEMS } from '../../content/library';
import { listExchanges } from '../../database/chatRepository';
import type { Reply, StoredExchange } from '../../domain/ask/chatTypes';
import { toIsoDate, type IsoDate } from '../../domain/dates';
import {
  isPracticeSafe,
  listActiveContraindications,
  type Contraindication,
} from '../../domain/practice/contraindications';
import { findAlternativePractice } from '../../domain/practice/recommendations';
import type {
  PracticeId,
  PractitionerState,
} from '../../domain/practice/types';
import {
  isUrgentNotice,
  type SafetyNoticeKind,
} from '../../domain/safety/types';
import { getToday, type ServiceContext } from '../context';
import { loadPractitionerState } from '../practice/loadPractitionerState';
import { loadSafetyNotices } from '../safety/loadSafetyNotices';

export const CHAT_PAGE_SIZE = 20;
export const FIRST_PAGE_CURSOR = Number.MAX_SAFE_INTEGER;

export interface ChatItem extends StoredExchange {
  /** Safe for her today, whenever the question was asked. */
  linkedPracticeId: PracticeId | null;
  /** What excludes the practice that she asked about, today. */
  contraindications: Contraindication[];
  /** Shown above the reply. */
  notice: SafetyNoticeKind | null;
}

export interface ChatPage {
  /** Newest first. */
  items: ChatItem[];
  nextCursor: number | null;
}

function selectLinkedPractice(
  reply: Reply,
  state: PractitionerState,
): PracticeId | null {
  if (reply.kind === 'entry') {
    const candidateIds = findKnowledgeEntry(reply.entryId)?.practiceIds ?? [];
    return (
      candidateIds.find(id => isPracticeSafe(LIBRARY_ITEMS[id], state)) ?? null
    );
  }
  if (reply.kind === 'practice') {
    const item = LIBRARY_ITEMS[reply.practiceId];
    return isPracticeSafe(item, state)
      ? item.id
      : (findAlternativePractice(Object.values(LIBRARY_ITEMS), item, state)
          ?.id ?? null);
  }
  return null;
}

/** A reading in the question comes first; otherwise today's replies repeat an urgent notice. */
function selectNotice(
  { reply, readingNotice, askedAt }: StoredExchange,
  urgentNotice: SafetyNoticeKind | null,
  today: IsoDate,
): SafetyNoticeKind | null {
  if (reply.kind === 'redFlag') {
    return null;
  }
  return readingNotice ?? (toIsoDate(askedAt) === today ? urgentNotice : null);
}

export function loadChatPage(
  context: ServiceContext,
  cursor: number,
): Promise<ChatPage> {
  const today = getToday(context);
  return context.database.read(async sql => {
    const exchanges = await listExchanges(sql, cursor, CHAT_PAGE_SIZE);
    const state = await loadPractitionerState(sql, today);
    const notices = await loadSafetyNotices(sql, today);
    const urgentNotice =
      notices.map(({ kind }) => kind).find(isUrgentNotice) ?? null;
    return {
      items: exchanges.map(exchange => ({
        ...exchange,
        notice: selectNotice(exchange, urgentNotice, today),
        linkedPracticeId: selectLinkedPractice(exchange.reply, state),
        contraindications:
          exchange.reply.kind === 'practice'
            ? listActiveContraindications(
                LIBRARY_ITEMS[exchange.reply.practiceId],
                state,
              )
            : [],
      })),
      nextCursor: exchanges[CHAT_PAGE_SIZE - 1]?.id ?? null,
    };
  });
}
