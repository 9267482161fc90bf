import IconDatabaseExclamation from '@tabler/icons-react-native/IconDatabaseExclamation';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Lotus } from '../../components/Lotus';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { StateCard } from '../../components/StateCard';
import { RootNavigator } from '../../navigation/RootNavigator';
import { useLanguageQuery } from '../../store/slices/languageSlice';
import { useOnboardingStageQuery } from '../../store/slices/profileSlice';
import { colors } from '../../theme';

/** Opens the database and applies her language before the first screen. */
export function StartupGate(): ReactNode {
  const { t, i18n } = useTranslation();
  const { data: language, isLoading: isLanguageLoading } = useLanguageQuery();
  const { data: stage, error, refetch } = useOnboardingStageQuery();

  useEffect(() => {
    if (language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  if (isLanguageLoading || (!stage && !error)) {
    return (
      <View style={styles.launch}>
        <Lotus size={96} />
      </View>
    );
  }
  if (stage) {
    return <RootNavigator stage={stage} />;
  }

  const cause = error === 'newerDatabase' ? 'databaseNewer' : 'databaseFailed';
  return (
    <Screen header={<ScreenHeader title={t('common.appName')} />}>
      <Column isFlexible justify="center">
        <StateCard
          icon={IconDatabaseExclamation}
          title={t(`common.${cause}.title`)}
          message={t(`common.${cause}.message`)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.night,
  },
});
