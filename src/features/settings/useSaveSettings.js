import { useErrorToast } from '@/components';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

/** Returns a function that saves a SettingsUpdate and offers Retry in a toast when that fails. */
export function useSaveSettings() {
  const updateSettings = useUpdateSettings();
  const showErrorToast = useErrorToast();

  return async function saveSettings(settings) {
    try {
      await updateSettings.mutateAsync(settings);
    } catch (error) {
      showErrorToast(error, () => saveSettings(settings));
    }
  };
}
