import IconBatteryCharging from '@tabler/icons-react-native/IconBatteryCharging';
import IconBluetooth from '@tabler/icons-react-native/IconBluetooth';
import IconBluetoothConnected from '@tabler/icons-react-native/IconBluetoothConnected';
import IconDeviceWatchDown from '@tabler/icons-react-native/IconDeviceWatchDown';
import IconDeviceWatchHeart from '@tabler/icons-react-native/IconDeviceWatchHeart';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { InfoNote } from '../../components/InfoNote';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { toIsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';
import { MAX_RETRY_COUNT } from '../../services/band/connectWithRetries';
import { tones } from '../../theme';
import { PairedSummary } from './PairedSummary';
import { PairingHero } from './PairingHero';
import { PROBLEM_ICONS } from './problemIcons';
import { ScanResults } from './ScanResults';
import type { BandPairing } from './useBandPairing';

/** The scrolling part of Pair Band for the current step. */
export function PairingContent({ step, selectBand }: BandPairing): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const privacyNote = <InfoNote icon={IconLock} text={t('band.privacy')} />;

  switch (step.name) {
    case 'intro':
      return (
        <>
          <PairingHero
            icon={IconDeviceWatchHeart}
            title={t('band.intro.title')}
            message={t('band.intro.message')}
          />
          <Card>
            <ListRow
              icon={IconBatteryCharging}
              title={t('band.intro.charge')}
              subtitle={t('band.intro.chargeDetail')}
            />
            <ListRow
              icon={IconBluetooth}
              title={t('band.intro.allow')}
              subtitle={t('band.intro.allowDetail')}
            />
          </Card>
          {privacyNote}
        </>
      );
    case 'scanning':
    case 'scanned':
      return (
        <ScanResults
          bands={step.bands}
          isScanning={step.name === 'scanning'}
          onSelect={selectBand}
        />
      );
    case 'connecting':
      return (
        <PairingHero
          isBusy
          icon={IconBluetoothConnected}
          title={t('band.connecting.title', { name: step.band.name })}
          message={
            step.retryCount === 0
              ? t('band.connecting.message')
              : t('band.connecting.retrying', {
                  attempt: step.retryCount + 1,
                  attemptCount: MAX_RETRY_COUNT + 1,
                })
          }
        />
      );
    case 'reading':
    case 'saving':
      return (
        <>
          <PairingHero
            isBusy
            icon={IconDeviceWatchDown}
            title={t(`band.${step.name}.title`)}
            message={t(`band.${step.name}.message`)}
          />
          <ProgressBar fraction={step.name === 'reading' ? step.progress : 1} />
        </>
      );
    case 'history':
      return (
        <>
          <PairingHero
            icon={IconHistory}
            title={t('band.history.title')}
            message={
              step.earliestDataAt === null
                ? t('band.history.messageUndated')
                : t('band.history.message', {
                    date: formatDate(toIsoDate(step.earliestDataAt)),
                  })
            }
          />
          <InfoNote text={t('band.history.explanation')} />
        </>
      );
    case 'paired':
      return <PairedSummary />;
    case 'failed':
      return (
        <>
          <PairingHero
            icon={PROBLEM_ICONS[step.problem]}
            tone={tones.warning}
            title={t(`band.problems.${step.problem}.title`)}
            message={t(`band.problems.${step.problem}.message`)}
          />
          {step.problem === 'unsupportedDevice' && (
            <InfoNote text={t('band.compatible')} />
          )}
          {step.problem === 'permissionDenied' && privacyNote}
        </>
      );
  }
}
