import IconConfetti from '@tabler/icons-react-native/IconConfetti';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FadeInView } from '../../components/FadeInView';
import { InfoNote } from '../../components/InfoNote';
import { listDoneTasks } from '../../domain/plan/summarizeTasks';
import { COINS_PER_TASK } from '../../domain/plan/wallet';
import type { PlanDay } from '../../services/plan/openPlanDay';
import { tones } from '../../theme';
import { PlanNotice } from './PlanNotice';
import { TaskList } from './TaskList';

/** Today's tasks with their notes, shared by Home and Plan. */
export function CurrentTasks({
  planDay: { tasks, user, isClockBehind },
}: {
  planDay: PlanDay;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {user.gentleReason && (
        <InfoNote
          icon={IconLeaf}
          tone={
            user.gentleReason === 'safetyNotice' ? tones.warning : tones.primary
          }
          text={t(`plan.gentle.${user.gentleReason}`)}
        />
      )}
      <TaskList tasks={tasks} isLocked={isClockBehind} />
      {/* Below the list, so that the last tick does not move the rows. */}
      {listDoneTasks(tasks).length === tasks.length && (
        <FadeInView>
          <PlanNotice
            icon={IconConfetti}
            tone={tones.coins}
            title={t('plan.allDone.title')}
            message={t('plan.allDone.message', {
              coins: tasks.length * COINS_PER_TASK,
            })}
          />
        </FadeInView>
      )}
    </>
  );
}
