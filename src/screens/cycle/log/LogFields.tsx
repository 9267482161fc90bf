import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Stack';
import { needsHeavyFlowQuestion } from '../../../domain/cycle/bleedingNotices';
import { DAILY_SYMPTOMS, type LogDraft } from '../../../domain/cycle/logDraft';
import type { Symptom } from '../../../domain/profile/types';
import { useToday } from '../../../hooks/useToday';
import { tones } from '../../../theme';
import { FlowPicker } from './FlowPicker';

interface LogFieldsProps {
  draft: LogDraft;
  onChange: (fields: Omit<LogDraft, 'date'>) => void;
}

export function LogFields({ draft, onChange }: LogFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { date, flow, symptoms = [], hasHeavyFlowWarning } = draft;

  function toggleSymptom(symptom: Symptom): void {
    onChange({
      symptoms: symptoms.includes(symptom)
        ? symptoms.filter(item => item !== symptom)
        : [...symptoms, symptom],
    });
  }

  return (
    <>
      <Column gap={8}>
        <AppText variant="cardTitle">{t('cycle.log.flow')}</AppText>
        <FlowPicker
          selectedFlow={flow}
          onSelect={selectedFlow => onChange({ flow: selectedFlow })}
        />
      </Column>
      {flow && needsHeavyFlowQuestion({ date, flow }, today) && (
        <Card tone={tones.warning}>
          <AppText weight="medium" color={tones.warning.text}>
            {t('cycle.log.heavyQuestion')}
          </AppText>
          <Row
            role="radiogroup"
            aria-label={t('cycle.log.heavyQuestion')}
            gap={8}
          >
            {[true, false].map(answer => (
              <Chip
                key={String(answer)}
                role="radio"
                label={t(answer ? 'common.yes' : 'common.no')}
                isSelected={hasHeavyFlowWarning === answer}
                onPress={() => onChange({ hasHeavyFlowWarning: answer })}
              />
            ))}
          </Row>
        </Card>
      )}
      <Column gap={8}>
        <AppText variant="cardTitle">{t('cycle.log.symptoms')}</AppText>
        <Row gap={8} isWrapping>
          {DAILY_SYMPTOMS.map(symptom => (
            <Chip
              key={symptom}
              role="checkbox"
              label={t(`common.symptoms.${symptom}`)}
              isSelected={symptoms.includes(symptom)}
              onPress={() => toggleSymptom(symptom)}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}
