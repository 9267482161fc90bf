import IconCalendarQuestion from '@tabler/icons-react-native/IconCalendarQuestion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SaveError } from '../../components/SaveError';
import { Column } from '../../components/Stack';
import type {
  DelayPrompt,
  SuspectedMissedLog,
} from '../../domain/cycle/cycleOverview';
import type { IsoDate } from '../../domain/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useConfirmLongCycleMutation } from '../../store/slices/cycleSlice';
import { tones } from '../../theme';
import { PromptCard } from './PromptCard';

interface PromptProps {
  /** Opens the log sheet with its calendar at `date`. */
  onLogPeriod: (date: IsoDate) => void;
}

export function DelayPromptCard({
  prompt,
  onLogPeriod,
}: PromptProps & { prompt: DelayPrompt }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useAppNavigation();
  return (
    <PromptCard
      icon={IconCalendarQuestion}
      tone={tones.warning}
      title={t(`cycle.prompts.${prompt}.title`)}
      message={t(`cycle.prompts.${prompt}.message`)}
    >
      <Column gap={8}>
        <Button
          isCompact
          label={t('cycle.logPeriod')}
          onPress={() => onLogPeriod(today)}
        />
        {prompt !== 'missedLog' && (
          <Button
            isCompact
            variant="secondary"
            label={t('cycle.updateStage')}
            onPress={() => navigation.navigate('Assessment')}
          />
        )}
      </Column>
    </PromptCard>
  );
}

export function MissedLogCard({
  cycle,
  onLogPeriod,
}: PromptProps & { cycle: SuspectedMissedLog }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormats();
  const today = useToday();
  const [confirmLongCycle, confirmation] = useConfirmLongCycleMutation();
  return (
    <PromptCard
      icon={IconCalendarQuestion}
      tone={tones.warning}
      title={t('cycle.prompts.doubleCycle.title', {
        date: formatRelativeDate(cycle.likelyDate, today),
      })}
      message={t('cycle.prompts.doubleCycle.message', {
        days: cycle.lengthDays,
      })}
    >
      <SaveError error={confirmation.error} />
      <Column gap={8}>
        <Button
          isCompact
          label={t('cycle.prompts.doubleCycle.add')}
          onPress={() => onLogPeriod(cycle.likelyDate)}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('cycle.prompts.doubleCycle.dismiss')}
          isBusy={confirmation.isLoading}
          onPress={() => confirmLongCycle(cycle.startDate)}
        />
      </Column>
    </PromptCard>
  );
}
