import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckMark } from '../../components/CheckMark';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Lotus } from '../../components/Lotus';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import type { StackScreenProps } from '../../navigation/routes';
import { colors, radii, sizes } from '../../theme';
import { LanguageToggle } from './LanguageToggle';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen({
  navigation,
}: StackScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { gutter, bottom } = useScreenPadding();
  const insets = useSafeAreaInsets();
  const [hasAccepted, setHasAccepted] = useState(false);
  const [hasPressedStart, setHasPressedStart] = useState(false);

  function startAssessment(): void {
    setHasPressedStart(true);
    if (hasAccepted) {
      navigation.navigate('Assessment');
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: gutter, paddingBottom: bottom },
        ]}
      >
        <Row justify="space-between" gap={4} isWrapping>
          <Row gap={8}>
            <Lotus size={36} />
            <AppText variant="title" color={colors.white}>
              {t('common.appName')}
            </AppText>
          </Row>
          <LanguageToggle />
        </Row>
        <WelcomeIllustration />
        <Column gap={4}>
          <AppText weight="semiBold" color={colors.goldOnGreen}>
            {t('onboarding.welcome.eyebrow')}
          </AppText>
          <AppText role="heading" variant="hero" color={colors.white}>
            {t('onboarding.welcome.title')}
          </AppText>
          <AppText color={colors.onGreen}>
            {t('onboarding.welcome.message')}
          </AppText>
        </Column>
        <Touchable
          role="checkbox"
          aria-checked={hasAccepted}
          onPress={() => setHasAccepted(!hasAccepted)}
          style={styles.consent}
        >
          <CheckMark isChecked={hasAccepted} variant="gold" />
          <AppText variant="small" color={colors.onGreen}>
            {t('onboarding.welcome.consent')}
          </AppText>
        </Touchable>
        {hasPressedStart && !hasAccepted && (
          <AppText
            role="alert"
            aria-live="polite"
            variant="small"
            color={colors.goldOnGreen}
          >
            {t('onboarding.welcome.consentRequired')}
          </AppText>
        )}
        <Button
          label={t('onboarding.welcome.start')}
          variant="gold"
          onPress={startAssessment}
          style={styles.start}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  content: { flexGrow: 1, gap: sizes.cardGap, paddingTop: 12 },
  consent: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderRadius: radii.button,
    backgroundColor: colors.glass,
  },
  start: { borderRadius: radii.pill },
});
