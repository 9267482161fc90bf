import IconDeviceWatchHeart from '@tabler/icons-react-native/IconDeviceWatchHeart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../../components/StateCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function PairBandCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateCard
      icon={IconDeviceWatchHeart}
      title={t('advice.states.needsBand.status')}
      message={t('home.noBand.message')}
      action={{
        label: t('home.noBand.pair'),
        onPress: () => navigation.navigate('PairBand'),
      }}
    />
  );
}
