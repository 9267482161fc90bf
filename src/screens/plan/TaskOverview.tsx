import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { PRACTICE_THUMBNAILS } from '../../assets/illustrations';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Stack';
import { LIBRARY_ITEMS } from '../../content/library';
import { getTaskTemplate, getTaskTitle } from '../../content/plan';
import { getBreathingMinutes } from '../../domain/plan/breathingSession';
import type { TaskTemplate } from '../../domain/plan/taskTemplate';
import type { Task } from '../../domain/plan/types';
import { useFormats } from '../../hooks/useFormats';
import { useLanguage } from '../../hooks/useLanguage';
import { colors, radii } from '../../theme';
import { CATEGORY_STYLES } from './categoryStyles';
import { useIsNarrow } from './useIsNarrow';

function getMinutes(template: TaskTemplate, { level }: Task): number | null {
  if ('practiceId' in template) {
    return LIBRARY_ITEMS[template.practiceId].durationMinutes;
  }
  return 'inhaleSeconds' in template ? getBreathingMinutes(level) : null;
}

function joinParts(parts: readonly (string | number | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A task's picture and text, as the children of a row. */
export function TaskOverview({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatTime, formatDuration } = useFormats();
  const size = useIsNarrow() ? 48 : 64;
  const template = getTaskTemplate(task);
  const minutes = getMinutes(template, task);
  const details = joinParts([
    minutes && formatDuration(minutes),
    task.reason && t(`plan.reasons.${task.reason}`),
  ]);
  return (
    <>
      {'practiceId' in template ? (
        <Image
          aria-hidden
          source={PRACTICE_THUMBNAILS[template.practiceId]}
          style={[styles.picture, { width: size, height: size }]}
        />
      ) : (
        <IconTile {...CATEGORY_STYLES[task.category]} size={size} />
      )}
      <Column gap={0} isFlexible>
        <AppText variant="caption" weight="semiBold" color={colors.primary}>
          {joinParts([
            t(`plan.categories.${task.category}`),
            task.time && formatTime(task.time),
          ])}
        </AppText>
        <AppText variant="cardTitle">{getTaskTitle(task)[language]}</AppText>
        {details !== '' && <AppText variant="caption">{details}</AppText>}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    borderRadius: radii.tile,
  },
});
