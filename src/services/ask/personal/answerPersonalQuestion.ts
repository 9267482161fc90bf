import type { SqlExecutor } from '../../../database/types';
import type { PersonalReply } from '../../../domain/ask/chatTypes';
import type { PersonalIntent } from '../../../domain/ask/matchTypes';
import type { Timestamp } from '../../../domain/dates';
import type { Language } from '../../../domain/language';
import { i18n } from '../../../i18n';
import { createFormats } from '../../../i18n/formats';
import {
  loadCycleDayAnswer,
  loadLastPeriodAnswer,
  loadNextPeriodAnswer,
} from './cycleAnswers';
import {
  loadBatteryAnswer,
  loadDoshaAnswer,
  loadTasksAnswer,
  loadWalletAnswer,
} from './routineAnswers';
import {
  createScoreLoader,
  loadSleepAnswer,
  loadStepsAnswer,
  loadSummaryAnswer,
} from './scoreAnswers';
import type { LoadAnswer } from './types';

const ANSWER_LOADERS: Record<PersonalIntent, LoadAnswer> = {
  cardiacScore: createScoreLoader('cardiac'),
  sleepScore: createScoreLoader('sleep'),
  recoveryScore: createScoreLoader('recovery'),
  respiratoryScore: createScoreLoader('respiratory'),
  temperatureScore: createScoreLoader('temperature'),
  circulatoryScore: createScoreLoader('circulatory'),
  todaySummary: loadSummaryAnswer,
  lastNightSleep: loadSleepAnswer,
  steps: loadStepsAnswer,
  nextPeriod: loadNextPeriodAnswer,
  lastPeriod: loadLastPeriodAnswer,
  cycleDay: loadCycleDayAnswer,
  todayTasks: loadTasksAnswer,
  coinsAndStreak: loadWalletAnswer,
  bandBattery: loadBatteryAnswer,
  dosha: loadDoshaAnswer,
};

/** Needs a write transaction, because opening the plan stores today's tasks. */
export async function answerPersonalQuestion(
  sql: SqlExecutor,
  match: Omit<PersonalReply, 'paragraphs'>,
  now: Timestamp,
): Promise<PersonalReply> {
  const describe = await ANSWER_LOADERS[match.intent](sql, now);
  const describeIn = (language: Language): string[] =>
    describe({
      ...createFormats(language),
      language,
      t: i18n.getFixedT(language),
    });
  return {
    ...match,
    paragraphs: { hi: describeIn('hi'), en: describeIn('en') },
  };
}
