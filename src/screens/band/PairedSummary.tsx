import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconDeviceWatchCheck from '@tabler/icons-react-native/IconDeviceWatchCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Stack';
import { useBandStatusQuery } from '../../store/slices/bandSlice';
import { tones } from '../../theme';
import { PairingHero } from './PairingHero';

export function PairedSummary(): ReactNode {
  const { t } = useTranslation();
  const device = useBandStatusQuery().data?.device;
  if (!device) {
    return null;
  }
  return (
    <>
      <PairingHero
        icon={IconDeviceWatchCheck}
        tone={tones.usual}
        title={t('band.paired.title', { name: device.name })}
        message={t(
          device.memoryDays > 0
            ? 'band.paired.message'
            : 'band.paired.messageStreaming',
        )}
      />
      <Card>
        <AppText role="heading" variant="cardTitle">
          {t('band.paired.measures')}
        </AppText>
        <Row gap={8} isWrapping>
          {device.supportedMetrics.map(series => (
            <Pill
              key={series}
              icon={IconCheck}
              tone={tones.primary}
              label={t(`band.series.${series}`)}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}
