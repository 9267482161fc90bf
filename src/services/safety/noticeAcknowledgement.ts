import type { SafetyNotice, SafetyNoticeKind } from '../../domain/safety/types';
import type { ServiceContext } from '../context';
import { readSetting, writeSetting, type Setting } from '../settings';

/** For each kind, the key of the latest notice that she has taken to a doctor. */
const ACKNOWLEDGED_NOTICES_SETTING: Setting<
  Partial<Record<SafetyNoticeKind, string>>
> = {
  key: 'acknowledgedNotices',
  defaultValue: {},
};

/** Differs for each new reading or log, so that its notice appears in full again. */
function getNoticeKey({ date, reading }: SafetyNotice): string {
  return reading ? String(reading.measuredAt) : date;
}

export async function isNoticeAcknowledged(
  context: ServiceContext,
  notice: SafetyNotice,
): Promise<boolean> {
  const keys = await readSetting(context, ACKNOWLEDGED_NOTICES_SETTING);
  return keys[notice.kind] === getNoticeKey(notice);
}

export async function acknowledgeNotice(
  context: ServiceContext,
  notice: SafetyNotice,
): Promise<void> {
  await writeSetting(context, ACKNOWLEDGED_NOTICES_SETTING, {
    ...(await readSetting(context, ACKNOWLEDGED_NOTICES_SETTING)),
    [notice.kind]: getNoticeKey(notice),
  });
}
