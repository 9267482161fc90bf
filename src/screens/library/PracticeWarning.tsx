import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InfoNote } from '../../components/InfoNote';
import { PracticeRow } from '../../components/PracticeRow';
import { Row } from '../../components/Stack';
import {
  listContraindications,
  type Contraindication,
} from '../../domain/practice/contraindications';
import type { LibraryItem, PracticeGoal } from '../../domain/practice/types';
import { useSuggestedPracticeQuery } from '../../store/slices/practiceSlice';
import { tones } from '../../theme';

interface PracticeWarningProps {
  item: LibraryItem;
  activeContraindications: readonly Contraindication[];
}

/** Says why the practice is excluded for her or, when it is not, who should skip it. */
export function PracticeWarning({
  item,
  activeContraindications,
}: PracticeWarningProps): ReactNode {
  const { t } = useTranslation();
  const formatReasons = (reasons: readonly Contraindication[]): string =>
    reasons.map(reason => t(`library.contraindications.${reason}`)).join(', ');

  if (activeContraindications.length > 0) {
    return (
      <Card tone={tones.danger} role="alert">
        <Row gap={8}>
          <Icon icon={IconAlertTriangle} color={tones.danger.text} />
          <AppText variant="cardTitle" color={tones.danger.text}>
            {t('library.practice.excludedTitle')}
          </AppText>
        </Row>
        <AppText>
          {t('library.practice.excludedMessage', {
            reasons: formatReasons(activeContraindications),
          })}
        </AppText>
        <AlternativePractice goal={item.goalTags[0]} />
      </Card>
    );
  }

  // The app knows whether a safety notice is active, so she need not check for one.
  const generalReasons = listContraindications(item).filter(
    reason => reason !== 'safetyNotice',
  );
  return (
    generalReasons.length > 0 && (
      <InfoNote
        icon={IconAlertTriangle}
        tone={tones.warning}
        text={t('library.practice.generalWarning', {
          reasons: formatReasons(generalReasons),
        })}
      />
    )
  );
}

function AlternativePractice({ goal }: { goal: PracticeGoal }): ReactNode {
  const { data: practiceId } = useSuggestedPracticeQuery(goal);
  return practiceId && <PracticeRow practiceId={practiceId} variant="card" />;
}
