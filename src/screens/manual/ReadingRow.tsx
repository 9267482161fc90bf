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
import { formatMeasurement } from '../../i18n/formatMeasurement';
import { useRemoveManualReadingMutation } from '../../store/slices/manualReadingsSlice';
import { KIND_ICONS } from './kindIcons';

interface ReadingRowProps {
  reading: ManualReading;
  lifeStage: LifeStage;
}

export function ReadingRow({ reading, lifeStage }: ReadingRowProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const [removeReading, removal] = useRemoveManualReadingMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const { id, kind, measuredAt } = reading;
  const valueText = formatMeasurement(reading, t, formats);
  const kindText = t(`manual.kinds.${kind}`);
  const description = { reading: `${kindText} ${valueText}` };
  const notice = findReadingNotice(reading, lifeStage);
  const subtitleLines = [
    notice ? `${kindText} · ${t('advice.needsAttention')}` : kindText,
    formats.formatDateTime(measuredAt, today),
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        icon={KIND_ICONS[kind]}
        tone={notice ? getNoticeTone(notice) : undefined}
        title={valueText}
        subtitle={subtitleLines.join('\n')}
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
