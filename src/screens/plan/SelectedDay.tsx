import IconEye from '@tabler/icons-react-native/IconEye';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconLock from '@tabler/icons-react-native/IconLock';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { InfoNote } from '../../components/InfoNote';
import { SectionHeader } from '../../components/SectionHeader';
import { StateCard } from '../../components/StateCard';
import type { IsoDate } from '../../domain/dates';
import { previewTasks } from '../../domain/plan/selectTasks';
import { listDoneTasks } from '../../domain/plan/summarizeTasks';
import type { Task } from '../../domain/plan/types';
import { useFormats } from '../../hooks/useFormats';
import type { PlanDay } from '../../services/plan/openPlanDay';
import { CurrentTasks } from './CurrentTasks';
import { TaskList } from './TaskList';

interface DayProps {
  planDay: PlanDay;
  date: IsoDate;
}

interface SelectedDayProps extends DayProps {
  onShowToday: () => void;
}

function DayHeader({
  title,
  tasks,
}: {
  title: string;
  tasks: readonly Task[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionHeader title={title}>
      {tasks.length > 0 && (
        <AppText variant="small">
          {t('plan.doneCount', {
            done: listDoneTasks(tasks).length,
            total: tasks.length,
          })}
        </AppText>
      )}
    </SectionHeader>
  );
}

function PastDay({ planDay, date, onShowToday }: SelectedDayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const tasks = planDay.earlierTasks.filter(task => task.date === date);
  return (
    <>
      <DayHeader title={formatDate(date, 'weekdayDayMonth')} tasks={tasks} />
      {tasks.length > 0 ? (
        <InfoNote icon={IconLock} text={t('plan.pastNote')} />
      ) : (
        <StateCard
          icon={IconLeaf}
          title={t('plan.missed.title')}
          message={t('plan.missed.message')}
          action={{ label: t('plan.missed.action'), onPress: onShowToday }}
        />
      )}
      <TaskList tasks={tasks} routine={planDay.user.routine} isLocked />
    </>
  );
}

function FutureDay({
  planDay: { plan, user, earlierTasks, tasks },
  date,
}: DayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const preview = useMemo(
    () => previewTasks(plan, date, user, [...earlierTasks, ...tasks]),
    [plan, date, user, earlierTasks, tasks],
  );
  return (
    <>
      <SectionHeader title={formatDate(date, 'weekdayDayMonth')} />
      <InfoNote
        icon={IconEye}
        text={t('plan.futureNote', { date: formatDate(date) })}
      />
      <TaskList tasks={preview} routine={user.routine} isLocked />
    </>
  );
}

export function SelectedDay({
  planDay,
  date,
  onShowToday,
}: SelectedDayProps): ReactNode {
  const { t } = useTranslation();
  if (date < planDay.plan.currentDate) {
    return <PastDay planDay={planDay} date={date} onShowToday={onShowToday} />;
  }
  if (date > planDay.plan.currentDate) {
    return <FutureDay planDay={planDay} date={date} />;
  }
  return (
    <>
      <DayHeader title={t('common.today')} tasks={planDay.tasks} />
      <CurrentTasks planDay={planDay} />
    </>
  );
}
