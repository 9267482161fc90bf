import { findKnowledgeEntry } from '../../src/content/knowledge';
import { LIBRARY_ITEMS } from '../../src/content/library';
import { routeQuestion } from '../../src/domain/ask/routeQuestion';
import { ask } from '../../src/i18n/en/ask';

interface CommandReply {
  kind: 'red_flag' | 'answer' | 'no_answer';
  title: string | null;
}

/** Reports the app's route for a menstruating adult. */
export function answerQuestion(question: string): CommandReply {
  const { route } = routeQuestion(question.trim(), 'menstruating');
  switch (route.kind) {
    case 'redFlag':
      return { kind: 'red_flag', title: null };
    case 'entry':
      return {
        kind: 'answer',
        title: findKnowledgeEntry(route.entryId)?.title.en ?? null,
      };
    case 'practice':
      return {
        kind: 'answer',
        title: LIBRARY_ITEMS[route.practiceId].title.en,
      };
    case 'personal':
      return { kind: 'answer', title: ask.personal.titles[route.intent] };
    case 'refusal':
    case 'noAnswer':
    case 'tooLong':
      return { kind: 'no_answer', title: null };
  }
}
