import IconBluetooth from '@tabler/icons-react-native/IconBluetooth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import type { DiscoveredBand } from '../../services/devices/bandLink';
import { colors } from '../../theme';

const BAR_HEIGHTS = [6, 10, 14, 18];
const FILLED_BAR_COUNTS = { connected: 4, strong: 4, good: 3, weak: 1 };
const STRONG_RSSI = -65;
const GOOD_RSSI = -80;

function getSignalLevel(rssi: number | null): keyof typeof FILLED_BAR_COUNTS {
  if (rssi === null) {
    return 'connected';
  }
  if (rssi >= STRONG_RSSI) {
    return 'strong';
  }
  return rssi >= GOOD_RSSI ? 'good' : 'weak';
}

interface BandRowProps {
  band: DiscoveredBand;
  onPress: () => void;
}

export function BandRow({ band, onPress }: BandRowProps): ReactNode {
  const { t } = useTranslation();
  const level = getSignalLevel(band.rssi);
  const signalText = t(`band.signal.${level}`);
  return (
    <Card aria-label={`${band.name}, ${signalText}`} onPress={onPress}>
      <ListRow
        icon={IconBluetooth}
        title={band.name}
        subtitle={signalText}
        hasChevron
      >
        <Row aria-hidden gap={2} align="flex-end">
          {BAR_HEIGHTS.map((height, index) => (
            <View
              key={height}
              style={[
                styles.bar,
                { height },
                index < FILLED_BAR_COUNTS[level] && styles.filledBar,
              ]}
            />
          ))}
        </Row>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.primaryTint20 },
  filledBar: { backgroundColor: colors.primary },
});
