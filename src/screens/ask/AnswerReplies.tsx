import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { InfoNote } from '../../components/InfoNote';
import { PracticeRow } from '../../components/PracticeRow';
import { Row } from '../../components/Stack';
import { findKnowledgeEntry } from '../../content/knowledge';
import { LIBRARY_ITEMS } from '../../content/library';
import type { Contraindication } from '../../domain/practice/contraindications';
import type { PracticeId } from '../../domain/practice/types';
import { useLanguage } from '../../hooks/useLanguage';
import { tones } from '../../theme';
import { ReplyBubble } from './ReplyBubble';

interface EntryReplyProps {
  entryId: string;
  linkedPracticeId: PracticeId | null;
}

export function EntryReply({
  entryId,
  linkedPracticeId,
}: EntryReplyProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const entry = findKnowledgeEntry(entryId);
  if (!entry) {
    return <ReplyBubble title={t('ask.topicRemoved')} />;
  }
  return (
    <ReplyBubble
      title={entry.title[language]}
      paragraphs={[entry.answer[language]]}
    >
      {entry.doctorAdvice && (
        <InfoNote
          icon={IconStethoscope}
          tone={tones.warning}
          text={entry.doctorAdvice[language]}
        />
      )}
      {linkedPracticeId && (
        <PracticeRow practiceId={linkedPracticeId} variant="compact" />
      )}
    </ReplyBubble>
  );
}

interface PracticeReplyProps {
  practiceId: PracticeId;
  contraindications: readonly Contraindication[];
  /** An alternative to `practiceId` when there are `contraindications`. */
  linkedPracticeId: PracticeId | null;
}

export function PracticeReply({
  practiceId,
  contraindications,
  linkedPracticeId,
}: PracticeReplyProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, meaning, benefits, cautions } = LIBRARY_ITEMS[practiceId];
  const heading = `${title[language]} · ${meaning[language]}`;
  const link = linkedPracticeId && (
    <PracticeRow practiceId={linkedPracticeId} variant="compact" />
  );

  // The benefits of an excluded practice would invite her to try it.
  if (contraindications.length > 0) {
    const reasons = contraindications
      .filter(reason => reason !== 'medicalCare')
      .map(reason => t(`library.contraindications.${reason}`));
    return (
      <ReplyBubble title={heading}>
        <InfoNote
          icon={IconAlertTriangle}
          tone={tones.warning}
          text={
            contraindications.includes('medicalCare')
              ? t('ask.practice.needsMedicalCare')
              : t('ask.practice.excluded', { reasons: reasons.join(', ') })
          }
        />
        {link && <AppText>{t('ask.practice.alternative')}</AppText>}
        {link}
      </ReplyBubble>
    );
  }
  return (
    <ReplyBubble title={heading}>
      {benefits.map(benefit => (
        <Row key={benefit.en} gap={8} align="flex-start">
          <AppText aria-hidden>•</AppText>
          <AppText>{benefit[language]}</AppText>
        </Row>
      ))}
      {cautions.length > 0 && (
        <AppText variant="small">
          {cautions.map(caution => caution[language]).join(' ')}
        </AppText>
      )}
      {link}
    </ReplyBubble>
  );
}
