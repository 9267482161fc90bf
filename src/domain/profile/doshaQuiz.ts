import { DOSHAS, type Dosha } from './types';

export const QUIZ_TOPICS = [
  'build',
  'skin',
  'hair',
  'appetite',
  'digestion',
  'sleep',
  'weather',
  'pace',
  'stress',
  'memory',
] as const;
type QuizTopic = (typeof QUIZ_TOPICS)[number];

export type QuizAnswers = Record<QuizTopic, Dosha>;
export type DoshaTally = Record<Dosha, number>;

export function isQuizTopic(id: string): id is QuizTopic {
  return QUIZ_TOPICS.some(topic => topic === id);
}

export function tallyDoshas(answers: Partial<QuizAnswers>): DoshaTally {
  const tally = { vata: 0, pitta: 0, kapha: 0 };
  for (const topic of QUIZ_TOPICS) {
    const dosha = answers[topic];
    if (dosha) {
      tally[dosha] += 1;
    }
  }
  return tally;
}

/** Returns more than one dosha on a tie. */
export function listLeadingDoshas(answers: Partial<QuizAnswers>): Dosha[] {
  const tally = tallyDoshas(answers);
  const highestCount = Math.max(...Object.values(tally));
  return DOSHAS.filter(dosha => tally[dosha] === highestCount);
}
