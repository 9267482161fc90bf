import { getTaskTitle } from '../../../content/plan';
import { findPairedBand } from '../../../database/bandRepository';
import { getProfile } from '../../../database/profileRepository';
import { getWallet } from '../../../database/taskTotalsRepository';
import { toIsoDate } from '../../../domain/dates';
import { getDayNumber } from '../../../domain/plan/planCalendar';
import { PLAN_LENGTH_DAYS } from '../../../domain/plan/types';
import { openPlanDay } from '../../plan/openPlanDay';
import type { LoadAnswer } from './types';

export const loadTasksAnswer: LoadAnswer = async (sql, now) => {
  const planDay = await openPlanDay(sql, now);
  return ({ t, language }) => {
    if (planDay?.plan.status !== 'active') {
      return [t('ask.personal.noActivePlan')];
    }
    const { plan, tasks } = planDay;
    const openTitles = tasks
      .filter(task => task.doneAt === null)
      .map(task => `• ${getTaskTitle(task)[language]}`);
    return [
      t('ask.personal.planDay', {
        dayNumber: getDayNumber(plan, plan.currentDate),
        dayCount: PLAN_LENGTH_DAYS[plan.type],
      }),
      openTitles.length === 0
        ? t('ask.personal.tasksDone')
        : [t('ask.personal.tasksOpen'), ...openTitles].join('\n'),
    ];
  };
};

export const loadWalletAnswer: LoadAnswer = async (sql, now) => {
  const { coins, streakDays } = await getWallet(sql, toIsoDate(now));
  return ({ t, formatNumber }) => [
    t('ask.personal.coins', { coins: formatNumber(coins) }),
    streakDays === 0
      ? t('ask.personal.noStreak')
      : t('ask.personal.streak', {
          days: t('common.days', { count: streakDays }),
        }),
  ];
};

export const loadBatteryAnswer: LoadAnswer = async (sql, now) => {
  const band = await findPairedBand(sql);
  return ({ t, formatDateTime }) => {
    if (!band) {
      return [t('ask.personal.noBand')];
    }
    const { battery, lastSyncAt } = band;
    return [
      battery === null
        ? t('ask.personal.batteryUnknown')
        : t('ask.personal.battery', { battery }),
      ...(lastSyncAt === null
        ? []
        : [
            t('ask.personal.lastSync', {
              time: formatDateTime(lastSyncAt, toIsoDate(now)),
            }),
          ]),
    ];
  };
};

export const loadDoshaAnswer: LoadAnswer = async sql => {
  const { dosha } = await getProfile(sql);
  return ({ t }) => [
    t('ask.personal.dosha', { dosha: t(`common.doshas.${dosha}`) }),
    t(`ask.personal.doshaHabits.${dosha}`),
  ];
};
