import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FadeInView } from '../../components/FadeInView';
import { sortTasksByTime, type Routine } from '../../domain/plan/routine';
import type { Task } from '../../domain/plan/types';
import { TaskCard } from './TaskCard';

interface TaskListProps {
  tasks: readonly Task[];
  routine: Routine;
  isLocked: boolean;
}

export function TaskList({
  tasks,
  routine,
  isLocked,
}: TaskListProps): ReactNode {
  return sortTasksByTime(tasks, routine).map((task, index) => (
    <FadeInView
      key={`${task.date} ${task.category}`}
      index={index}
      style={styles.row}
    >
      <TaskCard task={task} isLocked={isLocked} />
    </FadeInView>
  ));
}

const styles = StyleSheet.create({
  row: { gap: 8 },
});
