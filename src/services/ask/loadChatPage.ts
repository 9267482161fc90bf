import { findKnowledgeEntry } from '../../content/knowledge';
import { LIBRARY_ITEMS } from '../../content/library';
import { listExchanges } from '../../database/chatRepository';
import type { Reply, StoredExchange } from '../../domain/ask/chatTypes';
import type { IsoDate } from '../../domain/dates';
import { isPracticeSafe } from '../../domain/practice/contraindications';
import { suggestPractice } from '../../domain/practice/recommendations';
import type {
  PracticeId,
  PractitionerState,
} from '../../domain/practice/types';
import { getToday, type ServiceContext } from '../context';
import { loadPractitionerState } from '../practice/loadPractitionerState';

export const CHAT_PAGE_SIZE = 20;
export const FIRST_PAGE_CURSOR = Number.MAX_SAFE_INTEGER;

export interface ChatItem extends StoredExchange {
  /** Safe for her today, whenever the question was asked. */
  linkedPracticeId: PracticeId | null;
}

export interface ChatPage {
  /** Newest first. */
  items: ChatItem[];
  nextCursor: number | null;
}

function selectLinkedPractice(
  reply: Reply,
  state: PractitionerState,
  today: IsoDate,
): PracticeId | null {
  if (reply.kind === 'entry') {
    const candidateIds = findKnowledgeEntry(reply.entryId)?.practiceIds ?? [];
    return (
      candidateIds.find(id => isPracticeSafe(LIBRARY_ITEMS[id], state)) ?? null
    );
  }
  if (reply.kind === 'practice') {
    const item = LIBRARY_ITEMS[reply.practiceId];
    const goal = item.goalTags[0] ?? 'calm';
    return isPracticeSafe(item, state)
      ? item.id
      : suggestPractice(Object.values(LIBRARY_ITEMS), goal, state, today).id;
  }
  return null;
}

export function loadChatPage(
  context: ServiceContext,
  cursor: number,
): Promise<ChatPage> {
  const today = getToday(context);
  return context.database.read(async sql => {
    const exchanges = await listExchanges(sql, cursor, CHAT_PAGE_SIZE);
    const state = await loadPractitionerState(sql, today);
    return {
      items: exchanges.map(exchange => ({
        ...exchange,
        linkedPracticeId: selectLinkedPractice(exchange.reply, state, today),
      })),
      nextCursor: exchanges[CHAT_PAGE_SIZE - 1]?.id ?? null,
    };
  });
}
