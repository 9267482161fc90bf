import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { InfoNote } from '../../components/InfoNote';
import { PracticeRow } from '../../components/PracticeRow';
import { findKnowledgeEntry } from '../../content/knowledge';
import { LIBRARY_ITEMS } from '../../content/library';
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
  /** Differs from `practiceId` when that practice is excluded for her. */
  linkedPracticeId: PracticeId | null;
}

export function PracticeReply({
  practiceId,
  linkedPracticeId,
}: PracticeReplyProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, meaning, benefits, cautions } = LIBRARY_ITEMS[practiceId];
  return (
    <ReplyBubble title={`${title[language]} · ${meaning[language]}`}>
      {linkedPracticeId !== practiceId && (
        <InfoNote
          icon={IconAlertTriangle}
          tone={tones.warning}
          text={t('ask.practice.excluded')}
        />
      )}
      <AppText>
        {benefits.map(benefit => `• ${benefit[language]}`).join('\n')}
      </AppText>
      {cautions.length > 0 && (
        <AppText variant="small">
          {cautions.map(caution => caution[language]).join(' ')}
        </AppText>
      )}
      {linkedPracticeId && (
        <PracticeRow practiceId={linkedPracticeId} variant="compact" />
      )}
    </ReplyBubble>
  );
}
