import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { IconGlyph } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { StateCard } from '../../components/StateCard';
import { DeleteDataPage } from '../settings/DeleteDataPage';
import { ErrorLogPage } from '../settings/ErrorLogPage';
import { useAndroidBack } from './useAndroidBack';

interface FailureScreenProps {
  icon: IconGlyph;
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the navigator, so it offers the two pages of Settings that can help. */
export function FailureScreen({
  icon,
  title,
  message,
  onRetry,
}: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const [page, setPage] = useState<'errorLog' | 'deleteData' | null>(null);
  const closePage = (): void => setPage(null);
  useAndroidBack(page && closePage);

  if (page === 'errorLog') {
    return <ErrorLogPage onBack={closePage} />;
  }
  if (page === 'deleteData') {
    return <DeleteDataPage onBack={closePage} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('common.appName')} />}>
      <Column isFlexible justify="center">
        <StateCard
          icon={icon}
          title={title}
          message={message}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
        <Button
          label={t('settings.errorLog.title')}
          variant="secondary"
          onPress={() => setPage('errorLog')}
        />
        <Button
          label={t('settings.deletion.title')}
          variant="dangerSoft"
          onPress={() => setPage('deleteData')}
        />
      </Column>
    </Screen>
  );
}
