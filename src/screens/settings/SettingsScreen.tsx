import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconPassword from '@tabler/icons-react-native/IconPassword';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUser from '@tabler/icons-react-native/IconUser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { APP_VERSION } from '../../content/about/appVersion';
import type { StackScreenProps } from '../../navigation/routes';
import { useIsPinEnabledQuery } from '../../store/slices/pinSlice';
import { useProfileQuery } from '../../store/slices/profileSlice';
import { useErrorLogQuery } from '../../store/slices/settingsSlice';
import { BandNotices } from '../band/BandNotices';
import { BandCard } from './BandCard';
import { LanguageRow } from './LanguageRow';
import { NotificationRow } from './NotificationRow';
import { PinRow } from './PinRow';
import { RowGroup } from './RowGroup';
import { LinkRow } from './SettingsRow';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { data: profile } = useProfileQuery();
  const { data: isPinEnabled = false } = useIsPinEnabledQuery();
  const { data: errorLog } = useErrorLogQuery();
  const profileSummary = profile
    ? [
        t('onboarding.years', { count: profile.ageYears }),
        t(`common.doshas.${profile.dosha}`),
        t(`common.diets.${profile.diet}`),
      ].join(' · ')
    : undefined;
  const errorLogSummary =
    errorLog?.length === 0
      ? t('settings.errorLog.empty')
      : errorLog && t('settings.errorLog.entries', { count: errorLog.length });

  return (
    <Screen
      header={
        <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      }
    >
      <BandCard />
      <BandNotices />
      <RowGroup title={t('settings.groups.you')}>
        <LinkRow
          icon={IconUser}
          title={t('settings.editProfile')}
          subtitle={profileSummary}
          onPress={() => navigation.navigate('Assessment')}
        />
        <LanguageRow />
        <NotificationRow />
      </RowGroup>
      <RowGroup title={t('settings.groups.privacy')}>
        <PinRow isEnabled={isPinEnabled} />
        {isPinEnabled && (
          <LinkRow
            icon={IconPassword}
            title={t('settings.pin.change')}
            onPress={() => navigation.navigate('Pin', { action: 'change' })}
          />
        )}
        <LinkRow
          icon={IconShieldCheck}
          title={t('settings.data.title')}
          subtitle={t('settings.data.subtitle')}
          onPress={() => navigation.navigate('YourData')}
        />
        <LinkRow
          icon={IconFileText}
          title={t('settings.errorLog.title')}
          subtitle={errorLogSummary}
          onPress={() => navigation.navigate('ErrorLog')}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon={IconInfoCircle}
          title={t('settings.about.title')}
          subtitle={t('settings.about.version', { version: APP_VERSION })}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <Button
        label={t('settings.deletion.title')}
        icon={IconTrash}
        variant="dangerSoft"
        onPress={() => navigation.navigate('DeleteData')}
      />
    </Screen>
  );
}
