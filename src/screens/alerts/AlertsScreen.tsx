import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InfoNote } from '../../components/InfoNote';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { useAlertQuery } from '../../store/slices/alertsSlice';
import { AlertCard } from './AlertCard';
import { AlertList } from './AlertList';

/** Shows the list, or only the alert of a tapped notification until it is dismissed. */
export function AlertsScreen({
  navigation,
  route,
}: StackScreenProps<'Alerts'>): ReactNode {
  const { t } = useTranslation();
  const alertId = route.params?.alertId;
  const query = useAlertQuery(alertId ? Number(alertId) : skipToken);
  const alert = query.currentData;
  const header = (
    <ScreenHeader
      title={t('alerts.title')}
      subtitle={t('alerts.subtitle')}
      onBack={navigation.goBack}
    />
  );

  if (!alertId || alert === null || alert?.isDismissed) {
    return (
      <Screen header={header} isScrollable={false}>
        <AlertList />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {alert ? <AlertCard alert={alert} /> : <QueryFallback query={query} />}
      <InfoNote text={t('alerts.footnote')} />
      <Button
        label={t('alerts.showAll')}
        variant="secondary"
        onPress={() => navigation.setParams({ alertId: undefined })}
      />
    </Screen>
  );
}
