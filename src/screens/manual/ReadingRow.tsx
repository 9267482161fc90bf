import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { getNoticeTone } from '../../components/SafetyNoticeCard';
import type { ManualReading } from '../../domain/manual/types';
import type { LifeStage } from '../../domain/profile/types';
import { findReadingNotice } from '../../domain/safety/findReadingNotice';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useRemoveManualReadingMutation } from '../../store/slices/manualReadingsSlice';
import { KIND_ICONS } from './kindIcons';

interface ReadingRowProps {
  reading: ManualReading;
  lifeStage: LifeStage;
}

export function ReadingRow({ reading, lifeStage }: ReadingRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatDateTime } = useFormats();
  const today = useToday();
  const [removeReading, removal] = useRemoveManualReadingMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const { id, kind, value, diastolic, measuredAt } = reading;
  const figures = diastolic === null ? [value] : [value, diastolic];
  const valueText = `${figures.map(figure => formatNumber(figure, 1)).join('/')} ${t(`manual.units.${kind}`)}`;
  const kindText = t(`manual.kinds.${kind}`);
  const description = { reading: `${kindText} ${valueText}` };
  const notice = findReadingNotice(reading, lifeStage);

  return (
    <Card style={styles.card}>
      <ListRow
        icon={KIND_ICONS[kind]}
        tone={notice ? getNoticeTone(notice) : undefined}
        title={valueText}
        subtitle={`${kindText}\n${formatDateTime(measuredAt, today)}`}
      >
        <IconButton
          icon={IconTrash}
          label={t('manual.deleteLabel', description)}
          variant="plain"
          onPress={() => setIsConfirming(true)}
        />
      </ListRow>
      {isConfirming && (
        <ConfirmSheet
          title={t('manual.deleteTitle')}
          message={t('manual.deleteMessage', description)}
          confirmLabel={t('common.delete')}
          isDestructive
          mutation={removal}
          onConfirm={() => removeReading(id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 10, paddingLeft: 14, paddingRight: 6 },
});
