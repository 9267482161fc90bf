import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppBubble } from '../../components/ChatBubble';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { colors, tones } from '../../theme';

interface ReplyBubbleProps {
  title: string;
  paragraphs?: readonly string[];
  isUrgent?: boolean;
  /** Shown between the paragraphs and the disclaimer. */
  children?: ReactNode;
}

/** The frame of every reply, so that each one ends with the disclaimer. */
export function ReplyBubble({
  title,
  paragraphs = [],
  isUrgent = false,
  children,
}: ReplyBubbleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppBubble
      role={isUrgent ? 'alert' : undefined}
      style={[styles.bubble, isUrgent && styles.urgent]}
    >
      <Row gap={8} align="flex-start">
        {isUrgent && (
          <Icon icon={IconAlertCircle} size={22} color={colors.danger} />
        )}
        <AppText
          role="heading"
          variant="cardTitle"
          color={isUrgent ? colors.danger : colors.text}
        >
          {title}
        </AppText>
      </Row>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {children}
      <AppText
        variant="caption"
        style={[styles.disclaimer, isUrgent && styles.urgent]}
      >
        {t('ask.disclaimer')}
      </AppText>
    </AppBubble>
  );
}

const styles = StyleSheet.create({
  bubble: { width: '92%', maxWidth: '92%', gap: 8, paddingTop: 12 },
  urgent: {
    borderColor: tones.danger.border,
    backgroundColor: tones.danger.fill,
  },
  disclaimer: {
    marginTop: 2,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
});
