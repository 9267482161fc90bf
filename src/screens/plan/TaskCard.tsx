import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconLock from '@tabler/icons-react-native/IconLock';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { Icon } from '../../components/Icon';
import { SaveError } from '../../components/SaveError';
import { showToast } from '../../components/ToastHost';
import { Touchable } from '../../components/Touchable';
import { getTaskTemplate, getTaskTitle } from '../../content/plan';
import { getBreathingSession } from '../../domain/plan/breathingSession';
import type { Task } from '../../domain/plan/types';
import { COINS_PER_TASK } from '../../domain/plan/wallet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useSetTaskDoneMutation } from '../../store/slices/planSlice';
import { colors, sizes } from '../../theme';
import { TaskOverview } from './TaskOverview';
import { TaskSheet } from './TaskSheet';

interface TaskCardProps {
  task: Task;
  isLocked: boolean;
}

/** Memoised, so that a tick renders only its own card. */
export const TaskCard = memo(function TaskCard({
  task,
  isLocked,
}: TaskCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [setTaskDone, mutation] = useSetTaskDoneMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const template = getTaskTemplate(task);
  const title = getTaskTitle(task)[language];
  const isDone = task.doneAt !== null;
  const hasGuide = 'practiceId' in template || 'inhaleSeconds' in template;

  function openTask(): void {
    if ('practiceId' in template) {
      navigation.navigate('Practice', { practiceId: template.practiceId });
    } else if ('inhaleSeconds' in template) {
      const instruction = template.instruction[language];
      navigation.navigate('Breathing', {
        ...getBreathingSession(template, task.level),
        title,
        instruction,
      });
    } else {
      setIsSheetOpen(true);
    }
  }

  async function toggleTask(): Promise<void> {
    if (mutation.isLoading) {
      return;
    }
    setIsSheetOpen(false);
    const { data: result } = await setTaskDone({
      date: task.date,
      category: task.category,
      isDone: !isDone,
    });
    if (result === 'locked') {
      showToast({ message: t('plan.task.locked') });
    } else if (result === 'changed' && !isDone) {
      showToast({
        message: t('plan.task.coinsEarned', { coins: COINS_PER_TASK }),
        action: {
          label: t(
            hasGuide ? 'plan.task.openPractice' : 'plan.task.openDetails',
          ),
          onPress: openTask,
        },
      });
    }
  }

  return (
    <>
      <Card style={styles.card}>
        <Touchable onPress={openTask} style={styles.overview}>
          <TaskOverview task={task} />
        </Touchable>
        <Touchable
          role="checkbox"
          aria-label={t('plan.task.checkbox', { title })}
          aria-checked={isDone}
          disabled={isLocked}
          onPress={toggleTask}
          style={styles.checkbox}
        >
          {isLocked ? (
            <Icon
              icon={isDone ? IconCircleCheck : IconLock}
              size={24}
              color={isDone ? colors.primary : colors.hint}
            />
          ) : (
            <CheckMark isChecked={isDone} />
          )}
        </Touchable>
      </Card>
      <SaveError error={mutation.error} />
      {isSheetOpen && !hasGuide && (
        <TaskSheet
          task={task}
          template={template}
          onMarkDone={isLocked || isDone ? undefined : toggleTask}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  overview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.cardGap,
    padding: 10,
    paddingRight: 0,
  },
  checkbox: { width: 56, alignItems: 'center', justifyContent: 'center' },
});
