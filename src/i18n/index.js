import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE } from '@/constants/languages';

import { getDeviceLanguage } from './deviceLocale';
import { getFormatters } from './formatters';
import { resources } from './resources';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  // Translations are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('number', (value, language) =>
  getFormatters(language).formatNumber(value),
);
