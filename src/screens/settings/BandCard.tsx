import IconDeviceWatchHeart from '@tabler/icons-react-native/IconDeviceWatchHeart';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { HeroPanel } from '../../components/HeroPanel';
import { IconTile } from '../../components/IconTile';
import { QueryFallback } from '../../components/QueryFallback';
import { Column, Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import {
  useBandStatusQuery,
  useSyncBandMutation,
  useUnpairBandMutation,
} from '../../store/slices/bandSlice';
import { colors, tones } from '../../theme';

interface BandSummaryProps {
  title: string;
  lines: readonly string[];
}

function BandSummary({ title, lines }: BandSummaryProps): ReactNode {
  return (
    <Row accessible>
      <IconTile icon={IconDeviceWatchHeart} tone={tones.onGreen} size={52} />
      <Column gap={0} isFlexible>
        <AppText variant="section" color={colors.white}>
          {title}
        </AppText>
        {lines.map(line => (
          <AppText key={line} variant="small" color={colors.onGreen}>
            {line}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

function UnpairSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [unpairBand, mutation] = useUnpairBandMutation();
  return (
    <ConfirmSheet
      title={t('settings.band.unpairTitle')}
      message={t('settings.band.unpairMessage')}
      confirmLabel={t('settings.band.unpairConfirm')}
      isDestructive
      mutation={mutation}
      onConfirm={async () => {
        if (!(await unpairBand()).error) {
          onClose();
        }
      }}
      onClose={onClose}
    />
  );
}

export function BandCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useBandStatusQuery();
  const { formatDateTime } = useFormats();
  const today = useToday();
  const [syncBand] = useSyncBandMutation();
  const [isUnpairing, setIsUnpairing] = useState(false);
  if (!query.data) {
    return <QueryFallback query={query} />;
  }

  const { device, isConnected, isSyncing } = query.data;
  const connection = t(
    isConnected ? 'settings.band.connected' : 'settings.band.disconnected',
  );
  return (
    <HeroPanel style={styles.panel}>
      {device ? (
        <>
          <BandSummary
            title={device.name}
            lines={[
              device.battery === null
                ? connection
                : `${connection} · ${t('settings.band.battery', { percent: device.battery })}`,
              t('settings.band.lastSync', {
                time: formatDateTime(device.lastSyncAt, today),
              }),
            ]}
          />
          <Row gap={10} isWrapping>
            <Button
              label={t('band.sync.action')}
              icon={IconRefresh}
              variant="gold"
              isCompact
              isBusy={isSyncing}
              onPress={() => syncBand()}
              style={styles.action}
            />
            <Button
              label={t('settings.band.unpair')}
              variant="secondary"
              isCompact
              onPress={() => setIsUnpairing(true)}
              style={styles.action}
            />
          </Row>
        </>
      ) : (
        <>
          <BandSummary
            title={t('settings.band.none')}
            lines={[t('settings.band.noneDetail')]}
          />
          <Button
            label={t('settings.band.pair')}
            variant="gold"
            isCompact
            onPress={() => navigation.navigate('PairBand')}
          />
        </>
      )}
      {isUnpairing && <UnpairSheet onClose={() => setIsUnpairing(false)} />}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 14 },
  action: { flexGrow: 1 },
});
