import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { formatMeasurement } from '../../i18n/formatMeasurement';
import { useOverdueRechecksQuery } from '../../store/slices/safetySlice';
import { tones } from '../../theme';

export function RecheckReminders(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const { data: notices } = useOverdueRechecksQuery();
  return notices?.map(
    ({ kind, date, reading }) =>
      reading && (
        <Card key={kind} onPress={() => navigation.navigate('ManualReadings')}>
          <ListRow
            icon={IconRefresh}
            tone={tones.warning}
            title={t('home.recheckReminder.title')}
            subtitle={t('home.recheckReminder.message', {
              kind: t(`manual.kinds.${reading.kind}`),
              value: formatMeasurement(reading, t, formats),
              date: formats.formatDate(date),
            })}
            hasChevron
          />
        </Card>
      ),
  );
}
