import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/CallButton';
import { getHelplines } from '../../domain/ask/redFlags/getHelplines';
import type { RedFlagKind } from '../../domain/ask/redFlags/types';
import type { ReadingNoticeKind } from '../../domain/safety/types';
import { ReplyBubble } from './ReplyBubble';

interface RedFlagReplyProps {
  kind: RedFlagKind;
  readingNotice: ReadingNoticeKind | null;
}

export function RedFlagReply({
  kind,
  readingNotice,
}: RedFlagReplyProps): ReactNode {
  const { t } = useTranslation();
  const needsSupport =
    kind === 'selfHarm' || kind === 'harmToBaby' || kind === 'violence';
  const { title, message } = needsSupport
    ? t(`ask.redFlag.support.${kind}`, { returnObjects: true })
    : {
        title: t('ask.redFlag.title'),
        message: `${t('ask.redFlag.message')} ${t(`ask.redFlag.steps.${kind}`)}`,
      };
  // Beside another red flag, a notice's "measure again" would invite a delay.
  const paragraphs =
    kind === 'urgentReading' && readingNotice
      ? [message, t(`safety.${readingNotice}.message`)]
      : [message];
  return (
    <ReplyBubble title={title} paragraphs={paragraphs} isUrgent>
      {getHelplines(kind).map((helpline, index) => (
        <CallButton
          key={helpline}
          helpline={helpline}
          variant={index === 0 ? 'danger' : 'secondary'}
        />
      ))}
    </ReplyBubble>
  );
}
