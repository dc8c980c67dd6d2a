import { Fragment } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayProvider } from '@/components';
import { CurrentUserContext } from '@/hooks/useCurrentUser';
import { useServices } from '@/hooks/useServices';
import { ThemeProvider } from '@/theme';

/** The contexts that every screen needs. expo-router provides the safe area. */
export function AppProviders({ user, children }) {
  const { RootWrapper = Fragment } = useServices();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <CurrentUserContext value={user}>
          <ThemeProvider preference={user?.theme}>
            <OverlayProvider>
              <RootWrapper>{children}</RootWrapper>
            </OverlayProvider>
          </ThemeProvider>
        </CurrentUserContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
