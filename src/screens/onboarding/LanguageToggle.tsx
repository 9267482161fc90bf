import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { LANGUAGES } from '../../domain/language';
import { useLanguage } from '../../hooks/useLanguage';
import { useSetLanguageMutation } from '../../store/slices/languageSlice';
import { colors, radii } from '../../theme';

export function LanguageToggle(): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = useLanguage();
  const [setLanguage] = useSetLanguageMutation();
  return (
    <Row role="radiogroup" gap={0} style={styles.toggle}>
      {LANGUAGES.map(language => {
        const isSelected = language === selectedLanguage;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setLanguage(language)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <AppText
              weight="semiBold"
              color={isSelected ? colors.primary : colors.white}
            >
              {t(`common.languages.${language}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: {
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  option: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.white },
});
