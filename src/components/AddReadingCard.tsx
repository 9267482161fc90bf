import IconPencilPlus from '@tabler/icons-react-native/IconPencilPlus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Card } from './Card';
import { ListRow } from './ListRow';

export function AddReadingCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('ManualReadings')}>
      <ListRow
        icon={IconPencilPlus}
        title={t('home.addReading.title')}
        subtitle={t('home.addReading.subtitle')}
        hasChevron
      />
    </Card>
  );
}
