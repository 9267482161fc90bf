import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconRefreshOff from '@tabler/icons-react-native/IconRefreshOff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { toIsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { BandStatus } from '../../services/band/loadBandStatus';
import {
  useBandStatusQuery,
  useSyncBandMutation,
} from '../../store/slices/bandSlice';
import { colors } from '../../theme';

function useSyncText(status: BandStatus | undefined): string | null {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormats();
  const today = useToday();
  if (!status?.device) {
    return null;
  }
  if (status.isSyncing) {
    const percent = Math.round(status.syncProgress * 100);
    return status.isConnected
      ? t('band.sync.progress', { percent })
      : t('band.sync.connecting');
  }
  const { lastSyncAt } = status.device;
  const time =
    toIsoDate(lastSyncAt) === today
      ? formatTime(lastSyncAt)
      : formatDateTime(lastSyncAt, today);
  return t('band.sync.last', { time });
}

/** The last sync time or the running sync's progress. A tap syncs. */
export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const { data: status } = useBandStatusQuery();
  const [syncBand] = useSyncBandMutation();
  const text = useSyncText(status);
  if (!status || text === null) {
    return null;
  }
  const { isConnected, isSyncing } = status;
  return (
    <Touchable
      aria-label={`${text}. ${t('band.sync.action')}`}
      aria-busy={isSyncing}
      onPress={() => syncBand()}
      style={styles.status}
    >
      <Icon
        icon={isConnected || isSyncing ? IconRefresh : IconRefreshOff}
        size={15}
        color={colors.secondary}
      />
      <AppText variant="caption">{text}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 5 },
});
