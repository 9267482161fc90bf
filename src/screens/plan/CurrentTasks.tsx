import IconConfetti from '@tabler/icons-react-native/IconConfetti';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FadeInView } from '../../components/FadeInView';
import { InfoNote } from '../../components/InfoNote';
import type { UserConditions } from '../../domain/plan/dayConditions';
import { listDoneTasks } from '../../domain/plan/summarizeTasks';
import { COINS_PER_TASK } from '../../domain/plan/wallet';
import type { PlanDay } from '../../services/plan/openPlanDay';
import { tones } from '../../theme';
import { PlanNotice } from './PlanNotice';
import { TaskList } from './TaskList';

function GentleDayNote({
  user: { practitioner, gentleReason },
}: {
  user: UserConditions;
}): ReactNode {
  const { t } = useTranslation();
  if (practitioner.needsMedicalCare) {
    return (
      <InfoNote
        icon={IconStethoscope}
        tone={tones.danger}
        text={t('plan.exercisePaused')}
      />
    );
  }
  return (
    gentleReason && (
      <InfoNote
        icon={IconLeaf}
        tone={gentleReason === 'safetyNotice' ? tones.warning : tones.primary}
        text={t(`plan.gentle.${gentleReason}`)}
      />
    )
  );
}

/** Today's tasks with their notes, shared by Home and Plan. */
export function CurrentTasks({
  planDay: { tasks, user, isClockBehind },
}: {
  planDay: PlanDay;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <GentleDayNote user={user} />
      {user.practitioner.conditions.includes('recentSurgery') &&
        !user.practitioner.needsMedicalCare && (
          <InfoNote
            icon={IconStethoscope}
            tone={tones.warning}
            text={t('plan.afterSurgery')}
          />
        )}
      <TaskList tasks={tasks} routine={user.routine} isLocked={isClockBehind} />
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
