import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { gradients } from '../../theme';
import { PairingActions } from './PairingActions';
import { PairingContent } from './PairingContent';
import { useBandPairing } from './useBandPairing';

export function PairBandScreen({
  navigation,
  route,
}: StackScreenProps<'PairBand'>): ReactNode {
  const { t } = useTranslation();
  const pairing = useBandPairing();
  const closeScreen = (): void => navigation.goBack();
  const isSkippable =
    route.params?.isOnboarding &&
    pairing.step.name !== 'saving' &&
    pairing.step.name !== 'paired';

  return (
    <Screen
      gradient={gradients.mint}
      header={
        <ScreenHeader title={t('band.title')} onBack={closeScreen}>
          {isSkippable && (
            <Button
              variant="text"
              isCompact
              label={t('band.skip')}
              onPress={closeScreen}
              style={styles.skip}
            />
          )}
        </ScreenHeader>
      }
      footer={<PairingActions {...pairing} onClose={closeScreen} />}
    >
      <PairingContent {...pairing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { paddingHorizontal: 0 },
});
