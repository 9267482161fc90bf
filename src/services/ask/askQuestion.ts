import { insertExchange } from '../../database/chatRepository';
import type { Exchange } from '../../domain/ask/chatTypes';
import { routeQuestion } from '../../domain/ask/routeQuestion';
import type { LifeStage } from '../../domain/profile/types';
import type { ServiceContext } from '../context';
import { answerPersonalQuestion } from './personal/answerPersonalQuestion';

export interface Question {
  text: string;
  /** Passed in, so that red flags are found even when the database fails. */
  lifeStage: LifeStage;
}

export type AskOutcome =
  | { status: 'answered' }
  | { status: 'tooLong' }
  /** A red-flag reply that could not be stored and must still be shown. */
  | { status: 'unsaved'; exchange: Exchange };

export async function askQuestion(
  { database, clock, events }: ServiceContext,
  { text, lifeStage }: Question,
): Promise<AskOutcome> {
  const question = text.trim();
  const { route, readingNotice } = routeQuestion(question, lifeStage);
  if (route.kind === 'tooLong') {
    return { status: 'tooLong' };
  }
  const asked = { askedAt: clock.getTime(), question, readingNotice };
  try {
    await database.write(async sql => {
      const reply =
        route.kind === 'personal'
          ? await answerPersonalQuestion(sql, route, asked.askedAt)
          : route;
      await insertExchange(sql, { ...asked, reply });
    });
  } catch (error) {
    if (route.kind !== 'redFlag') {
      throw error;
    }
    events.emit('error', error);
    return { status: 'unsaved', exchange: { ...asked, reply: route } };
  }
  events.emit('change', ['chat']);
  return { status: 'answered' };
}
