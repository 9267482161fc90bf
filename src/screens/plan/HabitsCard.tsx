import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { InfoNote } from '../../components/InfoNote';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import type { TaskSummary } from '../../domain/plan/summarizeTasks';
import { colors } from '../../theme';
import { CATEGORY_STYLES } from './categoryStyles';

interface HabitsCardProps {
  categories: TaskSummary['categories'];
  dayCount: number;
}

export function HabitsCard({
  categories,
  dayCount,
}: HabitsCardProps): ReactNode {
  const { t } = useTranslation();
  const strongest = categories.reduce((best, next) =>
    next.doneCount > best.doneCount ? next : best,
  );
  if (strongest.doneCount === 0) {
    return <InfoNote text={t('plan.summary.noHabits')} />;
  }
  return (
    <Card>
      <AppText>
        {t('plan.summary.strongestHabit', {
          category: t(`plan.categories.${strongest.category}`),
        })}
      </AppText>
      {categories.map(({ category, doneCount }) => (
        <Row key={category}>
          <IconTile {...CATEGORY_STYLES[category]} />
          <Column gap={4} isFlexible>
            <Row gap={4} justify="space-between" isWrapping>
              <AppText weight="medium" color={colors.text}>
                {t(`plan.categories.${category}`)}
              </AppText>
              <AppText variant="small">
                {t('plan.summary.habitCount', {
                  done: doneCount,
                  total: dayCount,
                })}
              </AppText>
            </Row>
            <ProgressBar
              fraction={doneCount / dayCount}
              color={CATEGORY_STYLES[category].tone.mark}
            />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
