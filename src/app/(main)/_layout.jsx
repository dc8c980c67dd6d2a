export { MainLayout as default } from '@/features/shell/MainLayout';

// Puts the tabs under a screen that a deep link opens, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
