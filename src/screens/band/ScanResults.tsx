import IconDeviceWatchHeart from '@tabler/icons-react-native/IconDeviceWatchHeart';
import IconDeviceWatchSearch from '@tabler/icons-react-native/IconDeviceWatchSearch';
import IconLock from '@tabler/icons-react-native/IconLock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FadeInView } from '../../components/FadeInView';
import { InfoNote } from '../../components/InfoNote';
import { SectionHeader } from '../../components/SectionHeader';
import type { DiscoveredBand } from '../../services/devices/bandLink';
import { BandRow } from './BandRow';
import { PairingHero } from './PairingHero';

interface ScanResultsProps {
  bands: readonly DiscoveredBand[];
  isScanning: boolean;
  onSelect: (band: DiscoveredBand) => void;
}

export function ScanResults({
  bands,
  isScanning,
  onSelect,
}: ScanResultsProps): ReactNode {
  const { t } = useTranslation();
  const [areOthersShown, setOthersShown] = useState(false);
  const recognized = bands.filter(band => band.isRecognized);
  // Mostly earphones and televisions, but a rebranded ring can be among them.
  const others = bands.filter(band => !band.isRecognized);
  const listed = areOthersShown ? [...recognized, ...others] : recognized;
  const result = recognized.length > 0 ? 'found' : 'notFound';
  const status = isScanning ? 'scanning' : result;

  return (
    <>
      <PairingHero
        icon={
          status === 'notFound' ? IconDeviceWatchSearch : IconDeviceWatchHeart
        }
        title={t(`band.${status}.title`)}
        message={t(`band.${status}.message`)}
        isBusy={isScanning}
      />
      {listed.length > 0 && <SectionHeader title={t('band.nearby')} />}
      {listed.map(band => (
        <FadeInView key={band.id}>
          <BandRow band={band} onPress={() => onSelect(band)} />
        </FadeInView>
      ))}
      {others.length > 0 && !areOthersShown && (
        <Button
          variant="text"
          isCompact
          label={t('band.otherDevices', { count: others.length })}
          onPress={() => setOthersShown(true)}
        />
      )}
      {status === 'notFound' ? (
        <InfoNote text={t('band.compatible')} />
      ) : (
        <InfoNote icon={IconLock} text={t('band.privacy')} />
      )}
    </>
  );
}
