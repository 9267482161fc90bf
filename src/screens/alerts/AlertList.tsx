import IconBellCheck from '@tabler/icons-react-native/IconBellCheck';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { InfoNote } from '../../components/InfoNote';
import { QueryFallback } from '../../components/QueryFallback';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { StateCard } from '../../components/StateCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import {
  useAlertPagesInfiniteQuery,
  useMarkAlertsSeenMutation,
} from '../../store/slices/alertsSlice';
import { sizes } from '../../theme';
import { AlertCard } from './AlertCard';
import { NotificationPrompt } from './NotificationPrompt';

export function AlertList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { gutter, bottom } = useScreenPadding();
  const query = useAlertPagesInfiniteQuery();
  const alerts = query.data?.pages.flat() ?? [];
  const [markAlertsSeen] = useMarkAlertsSeenMutation();
  useEffect(() => {
    if (query.data) {
      void markAlertsSeen();
    }
  }, [query.data, markAlertsSeen]);

  return (
    <FlatList
      data={alerts}
      keyExtractor={alert => String(alert.id)}
      renderItem={({ item, index }) => (
        <Column>
          {item.isDismissed !== alerts[index - 1]?.isDismissed && (
            <SectionHeader
              title={t(item.isDismissed ? 'alerts.earlier' : 'alerts.new')}
            />
          )}
          <AlertCard alert={item} />
        </Column>
      )}
      initialNumToRender={4}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListEmptyComponent={
        query.data ? (
          <StateCard
            icon={IconBellCheck}
            title={t('alerts.empty.title')}
            message={t('alerts.empty.body')}
            action={{
              label: t('alerts.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      ListFooterComponent={
        <Column>
          <NotificationPrompt />
          <InfoNote text={t('alerts.footnote')} />
        </Column>
      }
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: gutter, paddingBottom: bottom },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: sizes.cardGap, paddingTop: 4 },
});
