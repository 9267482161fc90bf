import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { InfoNote } from '../../components/InfoNote';
import { Sheet } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import type { HabitTemplate } from '../../domain/plan/taskTemplate';
import type { Task } from '../../domain/plan/types';
import { useFormats } from '../../hooks/useFormats';
import { useLanguage } from '../../hooks/useLanguage';
import { colors } from '../../theme';
import { CATEGORY_STYLES } from './categoryStyles';

interface TaskSheetProps {
  task: Task;
  template: HabitTemplate;
  /** Absent when the task is done or locked. */
  onMarkDone?: () => void;
  onClose: () => void;
}

export function TaskSheet({
  task,
  template,
  onMarkDone,
  onClose,
}: TaskSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatTime } = useFormats();
  return (
    <Sheet
      title={template.title[language]}
      onClose={onClose}
      footer={
        onMarkDone && (
          <Button
            label={t('plan.task.markDone')}
            icon={IconCheck}
            onPress={onMarkDone}
          />
        )
      }
    >
      <Row>
        <IconTile {...CATEGORY_STYLES[task.category]} size={52} />
        <Column gap={0} isFlexible>
          <AppText weight="semiBold" color={colors.primary}>
            {task.reason
              ? t(`plan.reasons.${task.reason}`)
              : t(`plan.categories.${task.category}`)}
          </AppText>
          <AppText variant="small">
            {task.time
              ? t('plan.task.aroundTime', { time: formatTime(task.time) })
              : t('plan.task.anyTime')}
          </AppText>
        </Column>
      </Row>
      <AppText variant="cardTitle" weight="regular">
        {template.instruction[language]}
      </AppText>
      {task.category === 'nutrition' && (
        <InfoNote text={t('plan.task.foodNote')} />
      )}
    </Sheet>
  );
}
