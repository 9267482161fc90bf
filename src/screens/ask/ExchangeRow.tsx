import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CallButton } from '../../components/CallButton';
import { UserBubble } from '../../components/ChatBubble';
import { SafetyNoticeCard } from '../../components/SafetyNoticeCard';
import { Column } from '../../components/Stack';
import { useLanguage } from '../../hooks/useLanguage';
import type { ChatItem } from '../../services/ask/loadChatPage';
import { EntryReply, PracticeReply } from './AnswerReplies';
import { RedFlagReply } from './RedFlagReply';
import { ReplyBubble } from './ReplyBubble';
import { TopicLinks } from './TopicLinks';

interface ReplyViewProps {
  item: ChatItem;
  onAsk: (question: string) => void;
}

function ReplyView({ item, onAsk }: ReplyViewProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { reply, readingNotice, linkedPracticeId, contraindications } = item;
  switch (reply.kind) {
    case 'redFlag':
      return (
        <RedFlagReply kind={reply.redFlag} readingNotice={readingNotice} />
      );
    case 'entry':
      return (
        <EntryReply
          entryId={reply.entryId}
          linkedPracticeId={linkedPracticeId}
        />
      );
    case 'practice':
      return (
        <PracticeReply
          practiceId={reply.practiceId}
          contraindications={contraindications}
          linkedPracticeId={linkedPracticeId}
        />
      );
    case 'personal':
      return (
        <ReplyBubble
          title={t(`ask.personal.titles.${reply.intent}`)}
          paragraphs={reply.paragraphs[language]}
        >
          <TopicLinks entryIds={[reply.entryId]} onAsk={onAsk} />
        </ReplyBubble>
      );
    case 'refusal':
      return (
        <ReplyBubble
          title={t(`ask.refusals.${reply.reason}.title`)}
          paragraphs={[t(`ask.refusals.${reply.reason}.message`)]}
        >
          {reply.reason === 'sexSelection' && (
            <CallButton helpline="women" variant="secondary" />
          )}
        </ReplyBubble>
      );
    case 'noAnswer':
      return (
        <ReplyBubble
          title={t('ask.noAnswer.title')}
          paragraphs={[t('ask.noAnswer.message')]}
        >
          <TopicLinks entryIds={reply.relatedEntryIds} onAsk={onAsk} />
        </ReplyBubble>
      );
  }
}

interface ExchangeRowProps extends ReplyViewProps {
  /** Present on the first exchange of a day. */
  dateLabel?: string;
}

export const ExchangeRow = memo(function ExchangeRow({
  item,
  dateLabel,
  onAsk,
}: ExchangeRowProps): ReactNode {
  return (
    <Column gap={10}>
      {dateLabel !== undefined && (
        <AppText variant="caption" weight="medium" align="center">
          {dateLabel}
        </AppText>
      )}
      <UserBubble text={item.question} />
      {item.notice && <SafetyNoticeCard kind={item.notice} />}
      <ReplyView item={item} onAsk={onAsk} />
    </Column>
  );
});
