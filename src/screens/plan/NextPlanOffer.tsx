import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { SaveError } from '../../components/SaveError';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { PLAN_TYPES, type PlanType } from '../../domain/plan/types';
import { useSwitchPlanMutation } from '../../store/slices/planSlice';
import { tones } from '../../theme';

export function NextPlanOffer({
  suggestedType,
}: {
  suggestedType: PlanType;
}): ReactNode {
  const { t } = useTranslation();
  const [switchPlan, mutation] = useSwitchPlanMutation();
  const types = [
    suggestedType,
    ...PLAN_TYPES.filter(type => type !== suggestedType),
  ];
  return (
    <>
      <SectionHeader title={t('plan.next.title')} />
      <SaveError error={mutation.error} />
      {types.map(type => (
        <Card
          key={type}
          tone={type === suggestedType ? tones.primary : undefined}
        >
          {type === suggestedType && (
            <Pill
              icon={IconSparkles}
              tone={tones.coins}
              label={t('plan.next.suggested')}
            />
          )}
          <Column gap={2}>
            <AppText variant="section">{t(`plan.names.${type}`)}</AppText>
            <AppText>{t(`plan.descriptions.${type}`)}</AppText>
          </Column>
          <Button
            label={t('plan.next.start', { name: t(`plan.names.${type}`) })}
            variant={type === suggestedType ? 'primary' : 'secondary'}
            isCompact
            isBusy={mutation.isLoading}
            onPress={() => switchPlan(type)}
          />
        </Card>
      ))}
    </>
  );
}
