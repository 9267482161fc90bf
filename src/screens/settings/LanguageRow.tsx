import IconLanguage from '@tabler/icons-react-native/IconLanguage';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { SaveError } from '../../components/SaveError';
import { Sheet } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { LANGUAGES, type Language } from '../../domain/language';
import { useLanguage } from '../../hooks/useLanguage';
import { useSetLanguageMutation } from '../../store/slices/languageSlice';
import { tones } from '../../theme';
import { LinkRow } from './SettingsRow';

function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = useLanguage();
  const [setLanguage, { error }] = useSetLanguageMutation();

  async function selectLanguage(language: Language): Promise<void> {
    if (!(await setLanguage(language)).error) {
      onClose();
    }
  }

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <Column role="radiogroup">
        {LANGUAGES.map(language => {
          const isSelected = language === selectedLanguage;
          return (
            <Card
              key={language}
              role="radio"
              aria-checked={isSelected}
              tone={isSelected ? tones.primary : undefined}
              onPress={() => selectLanguage(language)}
            >
              <Row justify="space-between">
                <AppText variant="section">
                  {t(`common.languages.${language}`)}
                </AppText>
                <CheckMark isChecked={isSelected} />
              </Row>
            </Card>
          );
        })}
      </Column>
      <SaveError error={error} />
    </Sheet>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <LinkRow
        icon={IconLanguage}
        title={t('settings.language')}
        subtitle={t(`common.languages.${language}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <LanguageSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
