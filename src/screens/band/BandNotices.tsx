import IconBattery1 from '@tabler/icons-react-native/IconBattery1';
import IconCalendarX from '@tabler/icons-react-native/IconCalendarX';
import IconDeviceWatchExclamation from '@tabler/icons-react-native/IconDeviceWatchExclamation';
import IconDeviceWatchHeart from '@tabler/icons-react-native/IconDeviceWatchHeart';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconRefreshAlert from '@tabler/icons-react-native/IconRefreshAlert';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconGlyph } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import type { BandNotice } from '../../domain/band/selectBandNotices';
import {
  useBandStatusQuery,
  useSyncBandMutation,
} from '../../store/slices/bandSlice';
import { tones, type Tone } from '../../theme';
import { PROBLEM_ICONS } from './problemIcons';

const NOTICE_ICONS: Record<BandNotice['kind'], IconGlyph> = {
  ...PROBLEM_ICONS,
  partialSync: IconRefreshAlert,
  wrongDate: IconCalendarX,
  awaitingData: IconDeviceWatchHeart,
  noData: IconDeviceWatchExclamation,
  memoryFilling: IconHistory,
  memoryFull: IconHistory,
  lowBattery: IconBattery1,
};

/** The other notices are warnings. */
const NOTICE_TONES: Partial<Record<BandNotice['kind'], Tone>> = {
  connectionFailed: tones.neutral,
  partialSync: tones.neutral,
  awaitingData: tones.primary,
  storageFull: tones.danger,
  saveFailed: tones.danger,
};

const RETRYABLE_KINDS: readonly BandNotice['kind'][] = [
  'bluetoothOff',
  'unknownId',
  'storageFull',
  'saveFailed',
];

function getNoticeText(
  notice: BandNotice,
  t: TFunction,
): { title: string; message: string } {
  const options = { returnObjects: true } as const;
  switch (notice.kind) {
    case 'connectionFailed':
      return t('band.notices.disconnected', options);
    case 'lowBattery':
      return t('band.notices.lowBattery', {
        ...options,
        percent: notice.percent,
      });
    case 'memoryFilling':
      return {
        title:
          notice.dayCount === 0
            ? t('band.notices.memoryFilling.titleToday')
            : t('band.notices.memoryFilling.title', { count: notice.dayCount }),
        message: t('band.notices.memoryFilling.message'),
      };
    case 'partialSync':
    case 'wrongDate':
    case 'awaitingData':
    case 'noData':
    case 'memoryFull':
      return t(`band.notices.${notice.kind}`, options);
    default:
      return t(`band.problems.${notice.kind}`, options);
  }
}

/** A card with each thing that keeps the band's data from arriving. */
export function BandNotices(): ReactNode {
  const { t } = useTranslation();
  const { data: status } = useBandStatusQuery();
  const [syncBand] = useSyncBandMutation();

  if (!status?.notices.length) {
    return null;
  }

  const rows = status.notices.map(notice => {
    const { kind } = notice;
    const { title, message } = getNoticeText(notice, t);
    return (
      <Column key={kind}>
        <ListRow
          icon={NOTICE_ICONS[kind]}
          tone={NOTICE_TONES[kind] ?? tones.warning}
          title={title}
          subtitle={message}
        />
        {kind === 'permissionDenied' && (
          <Button
            variant="secondary"
            isCompact
            label={t('common.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
        {RETRYABLE_KINDS.includes(kind) && (
          <Button
            variant="secondary"
            isCompact
            isBusy={status.isSyncing}
            label={t('common.retry')}
            onPress={() => syncBand()}
          />
        )}
      </Column>
    );
  });
  return <Card role="status">{rows}</Card>;
}
