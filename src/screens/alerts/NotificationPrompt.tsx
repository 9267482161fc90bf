import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SaveError } from '../../components/SaveError';
import { Row } from '../../components/Stack';
import {
  useAnswerNotificationPromptMutation,
  useIsNotificationPromptDueQuery,
} from '../../store/slices/alertsSlice';
import { ActionPair } from './ActionPair';

/** Explains notifications before the system asks for permission. */
export function NotificationPrompt(): ReactNode {
  const { t } = useTranslation();
  const { data: isDue } = useIsNotificationPromptDueQuery();
  const [answerPrompt, { error }] = useAnswerNotificationPromptMutation();
  if (!isDue) {
    return null;
  }
  return (
    <Card>
      <Row>
        <IconTile icon={IconBellRinging} />
        <AppText role="heading" variant="cardTitle">
          {t('alerts.prompt.title')}
        </AppText>
      </Row>
      <AppText>{t('alerts.prompt.body')}</AppText>
      <SaveError error={error} />
      <ActionPair
        primary={{
          label: t('alerts.prompt.allow'),
          onPress: () => answerPrompt({ isAccepted: true }),
        }}
        secondary={{
          label: t('alerts.prompt.decline'),
          onPress: () => answerPrompt({ isAccepted: false }),
        }}
      />
    </Card>
  );
}
