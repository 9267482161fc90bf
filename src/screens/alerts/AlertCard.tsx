import IconActivityHeartbeat from '@tabler/icons-react-native/IconActivityHeartbeat';
import IconHeartbeat from '@tabler/icons-react-native/IconHeartbeat';
import IconLungs from '@tabler/icons-react-native/IconLungs';
import IconZzz from '@tabler/icons-react-native/IconZzz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SaveError } from '../../components/SaveError';
import { Column, Row } from '../../components/Stack';
import type { AlertRecord } from '../../domain/alerts/types';
import { toIsoDate } from '../../domain/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useDismissAlertMutation } from '../../store/slices/alertsSlice';
import { useProfileQuery } from '../../store/slices/profileSlice';
import { colors, tones } from '../../theme';
import { ActionPair } from './ActionPair';
import { DepartureList } from './DepartureList';
import { describeAlert } from './describeAlert';

const RULE_STYLES = {
  rhrHigh: { icon: IconHeartbeat, profile: 'cardiac', tone: tones.warning },
  multipleVitals: {
    icon: IconActivityHeartbeat,
    profile: 'recovery',
    tone: tones.warning,
  },
  sleepLow: { icon: IconZzz, profile: 'sleep', tone: tones.warning },
  spo2Low: { icon: IconLungs, profile: 'respiratory', tone: tones.danger },
} as const;

export function AlertCard({ alert }: { alert: AlertRecord }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const navigation = useAppNavigation();
  const { data: user } = useProfileQuery();
  const [dismissAlert, { error }] = useDismissAlertMutation();

  const { id, raisedAt, finding, isDismissed } = alert;
  const { icon, profile, tone: newTone } = RULE_STYLES[finding.rule];
  const tone = isDismissed ? tones.neutral : newTone;
  const text = describeAlert(alert, t, formats, user?.lifeStage);
  const date = toIsoDate(raisedAt);
  const isSpo2 = finding.rule === 'spo2Low';

  return (
    <Card tone={isDismissed ? undefined : tone}>
      <Row>
        <IconTile
          icon={icon}
          tone={isDismissed ? tone : { ...tone, fill: colors.card }}
        />
        <Column gap={0} isFlexible>
          <AppText role="heading" variant="cardTitle">
            {text.title}
          </AppText>
          <AppText variant="caption">
            {/* A back-filled daily alert has a date but no time of day. */}
            {isSpo2 || date === today
              ? formats.formatDateTime(raisedAt, today)
              : formats.formatRelativeDate(date, today)}
          </AppText>
        </Column>
      </Row>
      {text.departures.length > 0 ? (
        <>
          <AppText>{text.figures}</AppText>
          <DepartureList departures={text.departures} tone={tone} />
          <AppText>{text.causes}</AppText>
        </>
      ) : (
        <AppText>{`${text.figures} ${text.causes}`}</AppText>
      )}
      <AppText weight="medium" color={isDismissed ? colors.body : colors.text}>
        {text.action}
      </AppText>
      <SaveError error={error} />
      {!isDismissed && (
        <Column gap={8}>
          {isSpo2 && <CallButton helpline="emergency" />}
          <ActionPair
            primary={{
              label: t(`alerts.open.${profile}`),
              onPress: () => navigation.navigate('ProfileDetail', { profile }),
            }}
            secondary={{
              label: t('alerts.dismiss'),
              onPress: () => dismissAlert(id),
            }}
          />
        </Column>
      )}
    </Card>
  );
}
