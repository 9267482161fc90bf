import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconArmchair from '@tabler/icons-react-native/IconArmchair';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InfoNote } from '../../components/InfoNote';
import { PracticeRow } from '../../components/PracticeRow';
import { Row } from '../../components/Stack';
import { LIBRARY_ITEMS } from '../../content/library';
import {
  listActiveContraindications,
  listContraindications,
  needsChair,
  type Contraindication,
} from '../../domain/practice/contraindications';
import { findAlternativePractice } from '../../domain/practice/recommendations';
import type {
  LibraryItem,
  PractitionerState,
} from '../../domain/practice/types';
import { tones } from '../../theme';

interface PracticeWarningProps {
  item: LibraryItem;
  /** Undefined until it has loaded. */
  state: PractitionerState | undefined;
}

/** Says why the practice is excluded for her or, when it is not, who should skip it. */
export function PracticeWarning({
  item,
  state,
}: PracticeWarningProps): ReactNode {
  const { t } = useTranslation();
  const formatReasons = (reasons: readonly Contraindication[]): string =>
    reasons.map(reason => t(`library.contraindications.${reason}`)).join(', ');

  const activeContraindications = state
    ? listActiveContraindications(item, state)
    : [];

  if (state && activeContraindications.length > 0) {
    const alternative = findAlternativePractice(
      Object.values(LIBRARY_ITEMS),
      item,
      state,
    );
    return (
      <>
        <Card tone={tones.danger} role="alert">
          <Row gap={8}>
            <Icon icon={IconAlertTriangle} color={tones.danger.text} />
            <AppText variant="cardTitle" color={tones.danger.text}>
              {t('library.practice.excludedTitle')}
            </AppText>
          </Row>
          <AppText>
            {activeContraindications.includes('medicalCare')
              ? t('library.practice.medicalCareMessage')
              : t('library.practice.excludedMessage', {
                  reasons: formatReasons(activeContraindications),
                })}
          </AppText>
        </Card>
        {alternative && (
          <PracticeRow practiceId={alternative.id} variant="card" />
        )}
      </>
    );
  }

  // The app knows whether a safety notice is active, so she need not check for one.
  const reasons = formatReasons(
    listContraindications(item).filter(
      reason => reason !== 'safetyNotice' && reason !== 'medicalCare',
    ),
  );
  return (
    <>
      {reasons !== '' && (
        <InfoNote
          icon={IconAlertTriangle}
          tone={tones.warning}
          text={t('library.practice.generalWarning', { reasons })}
        />
      )}
      {state && needsChair(item, state) && (
        <InfoNote
          icon={IconArmchair}
          tone={tones.warning}
          text={t('library.practice.chair')}
        />
      )}
    </>
  );
}
