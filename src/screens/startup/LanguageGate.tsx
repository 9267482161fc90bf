import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageQuery } from '../../store/slices/languageSlice';
import { LaunchScreen } from './LaunchScreen';

/** Applies her language before the first screen, and again when she changes it. */
export function LanguageGate({ children }: { children: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const { data: language, isLoading } = useLanguageQuery();

  useLayoutEffect(() => {
    if (language && language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return isLoading ? <LaunchScreen /> : children;
}
