import IconBluetooth from '@tabler/icons-react-native/IconBluetooth';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { BandPairing } from './useBandPairing';

interface PairingActionsProps extends BandPairing {
  onClose: () => void;
}

/** The buttons at the foot of Pair Band for the current step. */
export function PairingActions({
  step,
  startScan,
  savePairing,
  openSettings,
  onClose,
}: PairingActionsProps): ReactNode {
  const { t } = useTranslation();
  const continueButton = (
    <Button label={t('common.continue')} onPress={onClose} />
  );
  const renderSearchButton = (variant: 'primary' | 'secondary'): ReactNode => (
    <Button
      variant={variant}
      icon={IconRefresh}
      label={t('band.searchAgain')}
      onPress={startScan}
    />
  );

  switch (step.name) {
    case 'intro':
      return (
        <Button
          icon={IconBluetooth}
          label={t('band.intro.action')}
          onPress={startScan}
        />
      );
    case 'scanning':
    case 'saving':
      return null;
    case 'scanned':
      return renderSearchButton(
        step.bands.some(band => band.isRecognized) ? 'secondary' : 'primary',
      );
    case 'connecting':
    case 'reading':
      return (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={startScan}
        />
      );
    case 'history':
      return (
        <>
          <Button
            label={t('band.history.yes')}
            onPress={() => savePairing(true)}
          />
          <Button
            variant="secondary"
            label={t('band.history.no')}
            onPress={() => savePairing(false)}
          />
        </>
      );
    case 'paired':
      return continueButton;
  }

  const retryButton = <Button label={t('common.retry')} onPress={step.retry} />;
  switch (step.problem) {
    case 'bluetoothUnsupported':
      return continueButton;
    case 'unknownId':
    case 'unsupportedDevice':
      return renderSearchButton('primary');
    case 'permissionDenied':
      return (
        <>
          <Button label={t('common.openSettings')} onPress={openSettings} />
          {renderSearchButton('secondary')}
        </>
      );
    case 'connectionFailed':
      return (
        <>
          {retryButton}
          {renderSearchButton('secondary')}
        </>
      );
    default:
      return retryButton;
  }
}
