import '@/global.css';
import '@/i18n';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { subscribeToDeviceState } from '@/api/subscribeToDeviceState';

import { AppRouter } from './AppRouter';
import { createRuntime } from './createRuntime';
import { RuntimeProvider } from './RuntimeProvider';

/**
 * Starts the app. Every entry point calls this once.
 * @param {import('@/services/createServices').Services} services
 */
export function registerApp(services) {
  SplashScreen.preventAutoHideAsync();
  subscribeToDeviceState();

  const runtime = createRuntime(services);
  runtime.sessionStore.getState().restoreSession();

  registerRootComponent(function App() {
    return (
      <RuntimeProvider runtime={runtime}>
        <AppRouter />
      </RuntimeProvider>
    );
  });
}
