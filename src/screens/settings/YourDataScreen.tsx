import IconBell from '@tabler/icons-react-native/IconBell';
import IconCalendarHeart from '@tabler/icons-react-native/IconCalendarHeart';
import IconChecklist from '@tabler/icons-react-native/IconChecklist';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconDeviceWatchHeart from '@tabler/icons-react-native/IconDeviceWatchHeart';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconUser from '@tabler/icons-react-native/IconUser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HeroPanel } from '../../components/HeroPanel';
import type { IconGlyph } from '../../components/Icon';
import { InfoNote } from '../../components/InfoNote';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import type { DataSummary, StoredKind } from '../../domain/privacy/types';
import { useFormats } from '../../hooks/useFormats';
import type { StackScreenProps } from '../../navigation/routes';
import { useDataSummaryQuery } from '../../store/slices/settingsSlice';
import { colors } from '../../theme';
import { RowGroup } from './RowGroup';
import { InfoRow } from './SettingsRow';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_MEGABYTES = 0.1;

const STORED_KINDS: readonly [StoredKind, IconGlyph][] = [
  ['bandDays', IconDeviceWatchHeart],
  ['manualReadings', IconPencil],
  ['cycleDays', IconCalendarHeart],
  ['completedTasks', IconChecklist],
  ['alerts', IconBell],
  ['questions', IconMessageCircle],
];

function StoredData({ summary }: { summary: DataSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormats();
  const megabytes = Math.max(
    summary.byteCount / BYTES_PER_MEGABYTE,
    MIN_SHOWN_MEGABYTES,
  );

  function describeAmount(kind: StoredKind): string {
    const count = summary[kind];
    if (count === 0) {
      return t('settings.data.nothing');
    }
    return t(`settings.data.kinds.${kind}.amount`, {
      count,
      number: formatNumber(count),
      date: summary.firstBandDate
        ? formatDate(summary.firstBandDate, 'dayMonthYear')
        : '',
    });
  }

  return (
    <>
      <HeroPanel>
        <Column gap={0} accessible>
          <AppText weight="semiBold" color={colors.goldOnGreen}>
            {t('settings.data.onThisPhone')}
          </AppText>
          <AppText variant="hero" color={colors.white}>
            {t('settings.data.size', { size: formatNumber(megabytes, 1) })}
          </AppText>
        </Column>
        <AppText color={colors.onGreen}>{t('settings.data.promise')}</AppText>
      </HeroPanel>
      <RowGroup title={t('settings.data.stored')}>
        <InfoRow
          icon={IconUser}
          title={t('settings.data.profile')}
          subtitle={t('settings.data.profileDetail')}
        />
        {STORED_KINDS.map(([kind, icon]) => (
          <InfoRow
            key={kind}
            icon={icon}
            title={t(`settings.data.kinds.${kind}.title`)}
            subtitle={describeAmount(kind)}
          />
        ))}
      </RowGroup>
      <InfoNote icon={IconCloudOff} text={t('settings.data.noBackup')} />
    </>
  );
}

export function YourDataScreen({
  navigation,
}: StackScreenProps<'YourData'>): ReactNode {
  const { t } = useTranslation();
  const query = useDataSummaryQuery();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.data.title')}
          onBack={navigation.goBack}
        />
      }
    >
      {query.data ? (
        <StoredData summary={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
