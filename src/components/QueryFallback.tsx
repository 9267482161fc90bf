import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../theme';
import { StateCard } from './StateCard';

interface QueryFallbackProps {
  query: { isError: boolean; error?: unknown; refetch: () => unknown };
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  return query.isError ? (
    <StateCard
      icon={IconAlertTriangle}
      title={t('common.loadFailed.title')}
      message={t(
        query.error === 'diskFull'
          ? 'common.diskFull'
          : 'common.loadFailed.message',
      )}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 64 },
});
