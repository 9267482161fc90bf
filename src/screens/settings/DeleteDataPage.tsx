import IconLock from '@tabler/icons-react-native/IconLock';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InfoNote } from '../../components/InfoNote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { isDeletionConfirmed } from '../../domain/privacy/isDeletionConfirmed';
import { colors, tones } from '../../theme';
import { useStartDeletion } from './useStartDeletion';

const DELETED_ITEMS = ['profile', 'health', 'plan', 'settings'] as const;

interface DeleteDataPageProps {
  /** Why she was brought here. */
  note?: string;
  onBack: () => void;
}

/** It needs neither the navigator nor the database, so the lock and failure screens show it too. */
export function DeleteDataPage({
  note,
  onBack,
}: DeleteDataPageProps): ReactNode {
  const { t } = useTranslation();
  const startDeletion = useStartDeletion();
  const [text, setText] = useState('');
  const [isRefused, setIsRefused] = useState(false);

  function submitConfirmation(): void {
    if (isDeletionConfirmed(text)) {
      startDeletion();
    } else {
      setIsRefused(true);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('settings.deletion.title')} onBack={onBack} />
      }
      footer={
        <>
          <TextField
            label={t('settings.deletion.prompt')}
            error={isRefused ? t('settings.deletion.mismatch') : undefined}
            value={text}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={newText => {
              setText(newText);
              setIsRefused(false);
            }}
          />
          <Button
            label={t('settings.deletion.confirm')}
            icon={IconTrash}
            variant={isDeletionConfirmed(text) ? 'danger' : 'dangerSoft'}
            onPress={submitConfirmation}
          />
        </>
      }
    >
      {note !== undefined && <InfoNote icon={IconLock} text={note} />}
      <Card tone={tones.danger}>
        <AppText role="heading" variant="section" color={colors.danger}>
          {t('settings.deletion.warning')}
        </AppText>
        <AppText>{t('settings.deletion.explanation')}</AppText>
        {DELETED_ITEMS.map(item => (
          <Row key={item} gap={10} align="flex-start">
            <Icon icon={IconX} color={colors.danger} />
            <AppText weight="medium" color={colors.text}>
              {t(`settings.deletion.items.${item}`)}
            </AppText>
          </Row>
        ))}
      </Card>
      <InfoNote text={t('settings.deletion.bandMemory')} />
    </Screen>
  );
}
