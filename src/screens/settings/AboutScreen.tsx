import IconFileCertificate from '@tabler/icons-react-native/IconFileCertificate';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeroPanel } from '../../components/HeroPanel';
import { ListRow } from '../../components/ListRow';
import { Lotus } from '../../components/Lotus';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { APP_VERSION } from '../../content/about/appVersion';
import type { StackScreenProps } from '../../navigation/routes';
import { colors, tones } from '../../theme';

export function AboutScreen({
  navigation,
}: StackScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.about.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <HeroPanel style={styles.hero}>
        <View>
          <Lotus size={72} color={colors.goldOnGreen} />
        </View>
        <AppText variant="hero" color={colors.white}>
          {t('common.appName')}
        </AppText>
        <AppText color={colors.onGreen} align="center">
          {t('settings.about.meaning')}
        </AppText>
        <Pill
          label={t('settings.about.version', { version: APP_VERSION })}
          tone={tones.onGreen}
          style={styles.version}
        />
      </HeroPanel>
      <Card>
        <ListRow icon={IconStethoscope} title={t('settings.about.notDoctor')} />
        <AppText>{t('common.disclaimer')}</AppText>
        <AppText>{t('settings.about.seeDoctor')}</AppText>
      </Card>
      <Card>
        <ListRow icon={IconLeaf} title={t('settings.about.tradition')} />
        <AppText>{t('settings.about.traditionDetail')}</AppText>
      </Card>
      <Card onPress={() => navigation.navigate('Licences')}>
        <ListRow
          icon={IconFileCertificate}
          title={t('settings.licences.title')}
          subtitle={t('settings.licences.subtitle')}
          hasChevron
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2, paddingVertical: 24 },
  version: { alignSelf: 'center', marginTop: 10 },
});
