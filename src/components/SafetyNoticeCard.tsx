import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isUrgentNotice, type SafetyNoticeKind } from '../domain/safety/types';
import { tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { CallButton } from './CallButton';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

interface SafetyNoticeCardProps {
  kind: SafetyNoticeKind;
  /** When the reading or log was made. */
  caption?: string;
  /** Further actions. */
  children?: ReactNode;
}

export function getNoticeTone(kind: SafetyNoticeKind): Tone {
  return isUrgentNotice(kind) ? tones.danger : tones.warning;
}

export function SafetyNoticeCard({
  kind,
  caption,
  children,
}: SafetyNoticeCardProps): ReactNode {
  const { t } = useTranslation();
  const tone = getNoticeTone(kind);
  return (
    <Card role="alert" tone={tone}>
      <Row gap={10} align="flex-start">
        <Icon icon={IconAlertCircle} size={22} color={tone.text} />
        <Column gap={0} isFlexible>
          <AppText variant="cardTitle" color={tone.text}>
            {t(`safety.${kind}.title`)}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption">{caption}</AppText>
          )}
        </Column>
      </Row>
      <AppText>{t(`safety.${kind}.message`)}</AppText>
      {isUrgentNotice(kind) && (
        <Column gap={8}>
          <CallButton helpline="emergency" />
          <CallButton helpline="ambulance" variant="secondary" />
        </Column>
      )}
      {children}
    </Card>
  );
}
