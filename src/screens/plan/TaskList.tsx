import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FadeInView } from '../../components/FadeInView';
import type { Task } from '../../domain/plan/types';
import { TaskCard } from './TaskCard';

interface TaskListProps {
  tasks: readonly Task[];
  isLocked: boolean;
}

export function TaskList({ tasks, isLocked }: TaskListProps): ReactNode {
  return tasks.map((task, index) => (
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
