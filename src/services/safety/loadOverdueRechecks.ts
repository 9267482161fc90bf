import { listManualReadings } from '../../database/manualReadingRepository';
import { getProfile } from '../../database/profileRepository';
import { addDays, countDaysBetween, getDayStart } from '../../domain/dates';
import {
  listReadingNotices,
  READING_NOTICE_DAYS,
} from '../../domain/safety/listReadingNotices';
import type { SafetyNotice } from '../../domain/safety/types';
import { getToday, type ServiceContext } from '../context';

const REMINDER_DAYS = 30;

/** Returns the reading notices that expired without a later reading of their kind. */
export function loadOverdueRechecks(
  context: ServiceContext,
): Promise<SafetyNotice[]> {
  const today = getToday(context);
  const since = getDayStart(addDays(today, 1 - REMINDER_DAYS));
  return context.database.read(async sql =>
    listReadingNotices(
      await listManualReadings(sql, since),
      (await getProfile(sql)).lifeStage,
    ).filter(
      ({ date }) => countDaysBetween(date, today) >= READING_NOTICE_DAYS,
    ),
  );
}
