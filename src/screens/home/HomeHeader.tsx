import IconBell from '@tabler/icons-react-native/IconBell';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DOSHA_ICONS } from '../../components/doshaIcons';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { getMinuteOfDay } from '../../domain/dates';
import { isDaySleeper } from '../../domain/plan/routine';
import type { Profile } from '../../domain/profile/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { getDayPeriod } from '../../i18n/formats';
import { useUnreadAlertCountQuery } from '../../store/slices/alertsSlice';
import { radii, sizes, tones } from '../../theme';

export function HomeHeader({ user }: { user: Profile | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormats();
  const { clock } = useServices();
  const today = useToday();
  const { data: unreadCount = 0 } = useUnreadAlertCountQuery();
  const { width } = useWindowDimensions();
  // On a narrow phone the greeting needs the avatar's room.
  const dosha = width >= sizes.minRegularWidth && user?.dosha;
  // The clock's morning is bedtime after a night shift.
  const greeting =
    user && isDaySleeper(user)
      ? 'anyTime'
      : getDayPeriod(getMinuteOfDay(clock.getTime()));

  return (
    <Row gap={8}>
      {dosha && (
        <View
          style={[
            styles.avatar,
            {
              borderColor: tones[dosha].mark,
              backgroundColor: tones[dosha].fill,
            },
          ]}
        >
          <Icon icon={DOSHA_ICONS[dosha]} size={22} color={tones[dosha].text} />
        </View>
      )}
      <Column gap={0} isFlexible>
        <AppText role="heading" variant="section">
          {t(`home.greetings.${greeting}`)}
        </AppText>
        <AppText variant="caption">
          {formatDate(today, 'weekdayDayMonth')}
        </AppText>
      </Column>
      <IconButton
        icon={IconBell}
        label={
          unreadCount > 0
            ? t('home.alertsUnread', { count: unreadCount })
            : t('alerts.title')
        }
        hasBadge={unreadCount > 0}
        onPress={() => navigation.navigate('Alerts')}
      />
      <IconButton
        icon={IconSettings}
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
