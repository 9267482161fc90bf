import { listManualReadings } from '../../database/manualReadingRepository';
import { getProfile } from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/types';
import { addDays, getDayStart, type IsoDate } from '../../domain/dates';
import {
  listReadingNotices,
  READING_NOTICE_DAYS,
} from '../../domain/safety/listReadingNotices';
import { isUrgentNotice, type SafetyNotice } from '../../domain/safety/types';
import { loadBleedingNotices } from '../cycle/loadBleedingNotices';

/** Returns the notices that are active on `today`, urgent ones first. */
export async function loadSafetyNotices(
  sql: SqlExecutor,
  today: IsoDate,
): Promise<SafetyNotice[]> {
  const { lifeStage } = await getProfile(sql);
  const since = getDayStart(addDays(today, 1 - READING_NOTICE_DAYS));
  const notices = [
    ...listReadingNotices(await listManualReadings(sql, since), lifeStage),
    ...(await loadBleedingNotices(sql, today)),
  ];
  return notices.sort(
    (first, second) =>
      Number(isUrgentNotice(second.kind)) - Number(isUrgentNotice(first.kind)),
  );
}
