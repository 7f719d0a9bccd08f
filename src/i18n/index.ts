import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
