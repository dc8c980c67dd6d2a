/** The interface languages, each named in itself. */
export const LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'ar', name: 'العربية' },
  { code: 'de', name: 'Deutsch' },
  { code: 'es', name: 'Español' },
  { code: 'fr', name: 'Français' },
  { code: 'hi', name: 'हिन्दी' },
  { code: 'pt', name: 'Português' },
];

export const DEFAULT_LANGUAGE = 'en';

export function isRtlLanguage(language) {
  return language === 'ar';
}
