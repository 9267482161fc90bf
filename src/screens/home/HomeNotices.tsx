import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SafetyNoticeCard } from '../../components/SafetyNoticeCard';
import { findNoticeProfiles } from '../../domain/advice/scoreState';
import type { SafetyNotice } from '../../domain/safety/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';

export function HomeNotices({
  notices,
}: {
  notices: readonly SafetyNotice[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRelativeDate } = useFormats();
  const today = useToday();
  return notices.map(({ kind, date }) => (
    <SafetyNoticeCard
      key={kind}
      kind={kind}
      caption={formatRelativeDate(date, today)}
    >
      {findNoticeProfiles(kind).length > 0 && (
        <Button
          label={t('home.recheck')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('ManualReadings')}
        />
      )}
    </SafetyNoticeCard>
  ));
}
