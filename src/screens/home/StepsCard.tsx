import IconWalk from '@tabler/icons-react-native/IconWalk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import type { DailySnapshot } from '../../domain/scores/types';
import { useFormats } from '../../hooks/useFormats';

export function StepsCard({
  steps,
  usualSteps,
}: Pick<DailySnapshot, 'steps' | 'usualSteps'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  if (steps === null) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={IconWalk}
        title={t('home.steps.count', { steps: formatNumber(steps) })}
        subtitle={
          usualSteps
            ? t('home.steps.usual', { steps: formatNumber(usualSteps) })
            : undefined
        }
      />
      {usualSteps ? <ProgressBar fraction={steps / usualSteps} /> : null}
    </Card>
  );
}
