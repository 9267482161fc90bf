import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Screens reach it through `useTranslation`; services call `getFixedT`. */
export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: 'hi',
  initAsync: false,
  interpolation: { escapeValue: false },
});
