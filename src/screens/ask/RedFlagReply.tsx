import type { TFunction } from 'i18next';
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

function getReplyText(
  { kind, readingNotice }: RedFlagReplyProps,
  t: TFunction,
): { title: string; message: string } {
  const options = { returnObjects: true } as const;
  switch (kind) {
    case 'selfHarm':
    case 'harmToBaby':
    case 'violence':
      return t(`ask.redFlag.support.${kind}`, options);
    // Home gives the same advice for the same log or reading.
    case 'bleedingAfterMenopause':
      return {
        title: t(`safety.${kind}.title`),
        message: t(`ask.redFlag.steps.${kind}`),
      };
  }
  // Beside another red flag, a notice's "measure again" would invite a delay.
  if (kind === 'urgentReading' && readingNotice) {
    return t(`safety.${readingNotice}`, options);
  }
  return {
    title: t('ask.redFlag.title'),
    message: `${t('ask.redFlag.message')} ${t(`ask.redFlag.steps.${kind}`)}`,
  };
}

export function RedFlagReply(props: RedFlagReplyProps): ReactNode {
  const { t } = useTranslation();
  const { title, message } = getReplyText(props, t);
  return (
    <ReplyBubble title={title} paragraphs={[message]} isUrgent>
      {getHelplines(props.kind).map((helpline, index) => (
        <CallButton
          key={helpline}
          helpline={helpline}
          variant={index === 0 ? 'danger' : 'secondary'}
        />
      ))}
    </ReplyBubble>
  );
}
